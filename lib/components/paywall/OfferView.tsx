import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Checkout } from '@/lib/hooks/useCheckout';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import type { PlanSelection } from '@/lib/hooks/usePlans';

import { CheckoutBanner } from './CheckoutBanner';
import { CheckoutButton } from './CheckoutButton';
import { ComparisonTable, MIN_TABLE_WIDTH } from './ComparisonTable';
import { PaywallHeader } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';

interface OfferViewProps {
  planSelection: PlanSelection;
  checkout: Checkout;
}

/** The Paywall of a free user. The links scroll with the offer where pinning them leaves no room. */
export function OfferView({ planSelection, checkout }: OfferViewProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText(MIN_TABLE_WIDTH);
  const areLinksPinned = !isCompact && !isLargeText;
  const links = <PaywallLinks checkout={checkout} hasPlans={planSelection.status === 'ready'} />;

  return (
    <>
      <ScrollView contentContainerClassName="gap-3.5 px-gutter">
        <PaywallHeader
          // A notice takes the icon's height, so that it does not cover a plan.
          icon={isCompact || checkout.notice ? undefined : 'crown'}
          title={t('premium.name')}
          message={t('paywall.tagline')}
        />
        <ComparisonTable />
        {!checkout.hasPendingReceipt && (
          <PlanPicker
            planSelection={planSelection}
            disabled={checkout.runningActionType !== null}
          />
        )}
        {!areLinksPinned && links}
      </ScrollView>
      <View className={clsx('gap-2 px-gutter pt-2', areLinksPinned ? 'pb-1.5' : 'pb-3')}>
        {checkout.notice && <CheckoutBanner notice={checkout.notice} />}
        <CheckoutButton planSelection={planSelection} checkout={checkout} />
      </View>
      {areLinksPinned && links}
    </>
  );
}
