import { useSignedInUserId } from '@/lib/stores/accountStore';
import { getActivePayloads, useQueueStore } from '@/lib/stores/queueStore';
import type { Visit } from '@/lib/utils/visits';

/** Returns the signed-in user's unsent answers for `placeId`. */
export function useQueuedVisit(placeId: string): Visit | undefined {
  const userId = useSignedInUserId();
  return useQueueStore(() =>
    userId ? getActivePayloads('visit').find((visit) => visit.placeId === placeId) : undefined,
  );
}
