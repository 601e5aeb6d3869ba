import { queryOptions, skipToken } from '@tanstack/react-query';

import { getContribution } from '@/lib/api/contributions';

/** The query is disabled while `userId` is null. */
export function getContributionQuery(userId: string | null, placeId: string) {
  return queryOptions({
    queryKey: ['contribution', userId, placeId],
    queryFn: userId ? ({ signal }) => getContribution(placeId, signal) : skipToken,
    // Another device may have answered since.
    staleTime: 0,
  });
}
