import { useTranslation } from 'react-i18next';

import { Banner, type Tone } from '@/lib/components/ui';
import type { CheckoutNotice } from '@/lib/hooks/useCheckout';
import type { IconName } from '@/lib/theme/icons';

const APPEARANCES: Record<CheckoutNotice, { icon: IconName; tone: Tone }> = {
  alreadyPremium: { icon: 'crown', tone: 'accent' },
  alreadySubscribed: { icon: 'restore', tone: 'accent' },
  cancelled: { icon: 'information-outline', tone: 'neutral' },
  nothingToRestore: { icon: 'information-outline', tone: 'neutral' },
  offline: { icon: 'wifi-off', tone: 'warning' },
  purchaseFailed: { icon: 'alert-circle-outline', tone: 'danger' },
  receiptPending: { icon: 'cloud-sync-outline', tone: 'warning' },
  receiptRefused: { icon: 'alert-circle-outline', tone: 'danger' },
  restoreFailed: { icon: 'alert-circle-outline', tone: 'danger' },
  serverUnavailable: { icon: 'cloud-alert', tone: 'danger' },
};

export function CheckoutBanner({ notice }: { notice: CheckoutNotice }) {
  const { t } = useTranslation();

  return (
    <Banner
      {...APPEARANCES[notice]}
      title={t(`paywall.notices.${notice}.title`)}
      message={t(`paywall.notices.${notice}.message`)}
    />
  );
}
