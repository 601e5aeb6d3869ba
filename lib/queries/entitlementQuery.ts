// This query only schedules the sync. The entitlement lives in its store, which survives a restart.
import { queryOptions, skipToken } from '@tanstack/react-query';

import { getErrorCode } from '@/lib/api/errors';
import { syncEntitlement } from '@/lib/billing/receipts';
import { i18n } from '@/lib/i18n';
import type { Billing } from '@/lib/services/billing';
import { showToast } from '@/lib/stores/toastStore';

import { queryClient } from './queryClient';

const ENTITLEMENT_QUERY_KEY = ['entitlement'] as const;

async function syncInBackground(userId: string, billing: Billing, signal: AbortSignal) {
  try {
    await syncEntitlement(userId, billing, signal);
  } catch (error) {
    if (getErrorCode(error) !== 'invalid_receipt') throw error;
    showToast({ message: i18n.t('premium.receiptRefused') });
  }
  return null;
}

/** The query is disabled while `userId` is null. */
export function getEntitlementQuery(userId: string | null, billing: Billing) {
  return queryOptions({
    queryKey: [...ENTITLEMENT_QUERY_KEY, userId],
    queryFn: userId ? ({ signal }) => syncInBackground(userId, billing, signal) : skipToken,
    // An invalidation restarts a request in flight only if the query has data.
    initialData: null,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Syncs the entitlement now. A sync in flight is aborted, because its answer may be outdated. */
export function refreshEntitlement(): void {
  void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
}
