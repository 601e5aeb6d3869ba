import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { CheckoutOutcome } from '@/lib/billing/checkout';
import { Button, Text } from '@/lib/components/ui';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
import type { Premium } from '@/lib/hooks/usePremium';
import { formatDate } from '@/lib/i18n/format';
import { goBack } from '@/lib/utils/navigation';

import { ComparisonTable } from './ComparisonTable';
import { PaywallHeader } from './PaywallHeader';

interface PremiumViewProps {
  premium: Premium;
  outcome: CheckoutOutcome | undefined;
}

/** The Paywall of an account that has Premium, whether just bought, restored or held before. */
export function PremiumView({ premium, outcome }: PremiumViewProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const titleKey = outcome === 'purchased' || outcome === 'restored' ? outcome : 'alreadyPremium';

  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center gap-4 px-gutter pb-2">
        <PaywallHeader
          icon={isCompact ? undefined : 'check-bold'}
          title={t(`paywall.unlocked.${titleKey}`)}
          message={t(`premium.status.${premium.status}`, { date: formatDate(premium.endsAt) })}
        />
        {outcome === 'alreadyPremium' && (
          <Text variant="smallStrong" color="success" className="text-center">
            {t('paywall.unlocked.notCharged')}
          </Text>
        )}
        <ComparisonTable />
        <Text variant="caption" color="muted" className="text-center">
          {t('paywall.unlocked.manage')}
        </Text>
      </ScrollView>
      <View className="px-gutter py-3">
        <Button label={t('paywall.unlocked.continue')} onPress={goBack} />
      </View>
    </>
  );
}
