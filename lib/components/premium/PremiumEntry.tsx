import { useTranslation } from 'react-i18next';

import { usePremium } from '@/lib/hooks/usePremium';
import { formatDate } from '@/lib/i18n/format';
import { useHasPendingReceipt } from '@/lib/stores/subscriptionsStore';

import { PaywallRow } from './PaywallRow';

/** Profile's row: the status of Premium, or the way to get it. */
export function PremiumEntry() {
  const { t } = useTranslation();
  const premium = usePremium();
  const hasPendingReceipt = useHasPendingReceipt();
  if (!premium && !hasPendingReceipt) {
    return <PaywallRow icon="crown" title={t('premium.upgrade')} subtitle={t('premium.summary')} />;
  }

  const status = premium
    ? t(`premium.status.${premium.status}`, { date: formatDate(premium.endsAt) })
    : t('premium.status.pending');
  return <PaywallRow icon="crown" title={t('premium.name')} subtitle={status} />;
}
