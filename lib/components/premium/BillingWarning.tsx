import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/ui';
import { useTier } from '@/lib/hooks/usePremium';
import { useHasPendingReceipt } from '@/lib/stores/subscriptionsStore';

/** Tells a subscriber that deleting the account does not end the store's billing. */
export function BillingWarning() {
  const { t } = useTranslation();
  const tier = useTier();
  const hasPendingReceipt = useHasPendingReceipt();
  if (tier === 'free' && !hasPendingReceipt) return null;

  return (
    <Banner
      icon="credit-card-outline"
      title={t('premium.billingWarning.title')}
      message={t('premium.billingWarning.message')}
    />
  );
}
