import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveServerUrl } from '@/lib/api/client';
import { Button, ExternalLink, Text } from '@/lib/components/ui';
import type { Checkout } from '@/lib/hooks/useCheckout';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface PaywallLinksProps {
  checkout: Checkout;
  hasPlans: boolean;
}

/** What the stores require beside an offer: restore, the renewal terms and the legal pages. */
export function PaywallLinks({ checkout, hasPlans }: PaywallLinksProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runningActionType, startAction } = checkout;

  return (
    <View>
      <Button
        variant="text"
        size="medium"
        label={t('paywall.restore')}
        disabled={!isOnline || runningActionType !== null}
        isLoading={runningActionType === 'restore'}
        onPress={() => startAction({ type: 'restore' })}
      />
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        {hasPlans && (
          <Text variant="caption" color="muted" className="text-center">
            {t('paywall.renewal')}
          </Text>
        )}
        {LEGAL_PAGES.map((page) => (
          <ExternalLink key={page} url={resolveServerUrl(`/${page}`)}>
            <Text variant="caption" color="muted" className="text-center underline">
              {t(`paywall.${page}`)}
            </Text>
          </ExternalLink>
        ))}
      </View>
    </View>
  );
}
