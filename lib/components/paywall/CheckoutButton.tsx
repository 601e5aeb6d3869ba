import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/ui';
import type { Checkout } from '@/lib/hooks/useCheckout';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import type { PlanSelection } from '@/lib/hooks/usePlans';
import { goBack } from '@/lib/utils/navigation';

interface CheckoutButtonProps {
  planSelection: PlanSelection;
  checkout: Checkout;
}

/** The Paywall's main action. It sells nothing while a receipt waits for its upload. */
export function CheckoutButton({ planSelection, checkout }: CheckoutButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, selectedPlan, retry } = planSelection;
  const { runningActionType, hasPendingReceipt, startAction } = checkout;
  const isDisabled = !isOnline || runningActionType === 'restore';

  if (runningActionType === 'purchase') return <Button isLoading label={t('paywall.purchasing')} />;
  if (hasPendingReceipt) {
    return (
      <Button
        label={t('paywall.activate')}
        disabled={isDisabled}
        isLoading={runningActionType === 'activate'}
        onPress={() => startAction({ type: 'activate' })}
      />
    );
  }
  if (status === 'error')
    return <Button icon="refresh" label={t('common.retry')} onPress={retry} />;
  if (status === 'empty') return <Button label={t('paywall.continueFree')} onPress={goBack} />;
  if (!selectedPlan) return <Button disabled label={t('paywall.subscribe')} />;

  const { id, period, displayPrice } = selectedPlan;
  return (
    <Button
      label={t(`paywall.plans.${period}.subscribe`, { price: displayPrice })}
      disabled={isDisabled}
      onPress={() => startAction({ type: 'purchase', planId: id })}
    />
  );
}
