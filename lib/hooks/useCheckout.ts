import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useState } from 'react';

import { getErrorCode } from '@/lib/api/errors';
import { type CheckoutAction, type CheckoutOutcome, runCheckout } from '@/lib/billing/checkout';
import { refreshEntitlement } from '@/lib/queries/entitlementQuery';
import { useServices } from '@/lib/services/services';
import { getSignedInUserId } from '@/lib/stores/accountStore';
import { useHasPendingReceipt } from '@/lib/stores/subscriptionsStore';

import { useIsOnline } from './useIsOnline';

export type CheckoutNotice =
  | Exclude<CheckoutOutcome, 'purchased' | 'restored'>
  | 'offline'
  | 'receiptPending'
  | 'receiptRefused'
  | 'serverUnavailable'
  | 'purchaseFailed'
  | 'restoreFailed';

export interface Checkout {
  /** Runs `action`, or makes it the `deferredAction` when nobody is signed in. */
  startAction: (action: CheckoutAction) => void;
  /** The action that waits for sign-in. */
  deferredAction: CheckoutAction | null;
  cancelDeferredAction: () => void;
  runningActionType: CheckoutAction['type'] | null;
  outcome: CheckoutOutcome | undefined;
  hasPendingReceipt: boolean;
  /** Why an account that is still on the free tier has no Premium. */
  notice: CheckoutNotice | undefined;
}

function getFailureNotice(error: Error, action: CheckoutAction): CheckoutNotice {
  if (getErrorCode(error) === 'invalid_receipt') return 'receiptRefused';
  if (isAxiosError(error)) return 'serverUnavailable';
  return action.type === 'restore' ? 'restoreFailed' : 'purchaseFailed';
}

export function useCheckout(): Checkout {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const hasPendingReceipt = useHasPendingReceipt();
  const [deferredAction, setDeferredAction] = useState<CheckoutAction | null>(null);
  const mutation = useMutation({
    mutationFn: (action: CheckoutAction) => runCheckout(action, billing),
    // The default would pause offline, and open the payment sheet whenever the device reconnects.
    networkMode: 'always',
    onSettled: refreshEntitlement,
  });

  function startAction(action: CheckoutAction): void {
    const isSignedIn = getSignedInUserId() !== null;
    setDeferredAction(isSignedIn ? null : action);
    if (isSignedIn) mutation.mutate(action);
  }

  function getNotice(): CheckoutNotice | undefined {
    if (mutation.isPending) return undefined;
    if (hasPendingReceipt) return 'receiptPending';
    if (!isOnline) return 'offline';
    if (mutation.isError) return getFailureNotice(mutation.error, mutation.variables);
    // The server has answered the receipt of these two outcomes, and granted nothing.
    if (mutation.data === 'purchased') return 'receiptRefused';
    if (mutation.data === 'restored') return 'nothingToRestore';
    return mutation.data;
  }

  return {
    startAction,
    deferredAction,
    cancelDeferredAction: () => setDeferredAction(null),
    runningActionType: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data,
    hasPendingReceipt,
    notice: getNotice(),
  };
}
