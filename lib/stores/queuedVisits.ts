import { getNextTimestamp } from '@/lib/utils/timestamps';
import { mergeVotes, type Visit } from '@/lib/utils/visits';

import { getSignedInUserId, useSignedInUserId } from './accountStore';
import { enqueueChange, type QueueEntry, useQueueStore } from './queueStore';

const getQueueKey = (placeId: string) => `visit:${placeId}`;

function findVisit(entries: QueueEntry[], userId: string | null, placeId: string) {
  return entries.find(
    (entry): entry is QueueEntry<'visit'> =>
      entry.userId === userId && entry.key === getQueueKey(placeId),
  )?.payload;
}

/** Returns the signed-in user's unsent answers for `placeId`. */
export function useQueuedVisit(placeId: string): Visit | undefined {
  const userId = useSignedInUserId();
  return useQueueStore(({ entries }) => findVisit(entries, userId, placeId));
}

/** Queues `visit` in place of an unsent one for its place, whose votes on other diets it keeps. */
export function enqueueVisit(visit: Visit): void {
  const { entries } = useQueueStore.getState();
  const queuedVisit = findVisit(entries, getSignedInUserId(), visit.placeId);
  const payload = {
    ...visit,
    votes: mergeVotes(queuedVisit?.votes ?? [], visit.votes),
    createdAt: getNextTimestamp(Date.parse(visit.createdAt), queuedVisit?.createdAt),
  };
  enqueueChange({ kind: 'visit', key: getQueueKey(visit.placeId), payload });
}
