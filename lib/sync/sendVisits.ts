import { castVotes, ratePlace } from '@/lib/api/contributions';
import { getErrorCode, isRefusal } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import { getContributionQuery } from '@/lib/queries/contributionQuery';
import { applyPlaceChange } from '@/lib/queries/placeChanges';
import { queryClient } from '@/lib/queries/queryClient';
import { getSignedInUserId } from '@/lib/stores/accountStore';
import { showToast } from '@/lib/stores/toastStore';
import { applyVisit, type Visit } from '@/lib/utils/visits';

/** Sends queued votes and ratings. A refused visit is dropped with a toast, so none is returned. */
export async function sendVisits(visits: Visit[], signal: AbortSignal): Promise<Visit[]> {
  for (const visit of visits) {
    try {
      await sendVisit(visit, signal);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const reason = getErrorCode(error) === 'place_not_found' ? 'placeNotFound' : 'other';
      showToast({ message: i18n.t(`visit.refused.${reason}`, { name: visit.placeName }) });
    }
  }
  return [];
}

async function sendVisit(visit: Visit, signal: AbortSignal): Promise<void> {
  const { placeId, votes, stars, createdAt } = visit;
  const { queryKey } = getContributionQuery(getSignedInUserId(), placeId);

  if (votes.length > 0) {
    applyPlaceChange(placeId, { dietTags: await castVotes(placeId, { votes, createdAt }, signal) });
  }
  applyPlaceChange(placeId, await ratePlace(placeId, { stars, createdAt }, signal));
  queryClient.setQueryData(queryKey, (contribution) => applyVisit(contribution, visit));
}
