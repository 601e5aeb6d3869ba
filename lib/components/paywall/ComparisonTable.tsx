import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Card, Icon, Text } from '@/lib/components/ui';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { formatDistance } from '@/lib/i18n/format';
import { useUnits } from '@/lib/stores/preferencesStore';
import { MAX_DAILY_DETAIL_OPENS, TIER_LIMITS } from '@/lib/utils/tiers';

/** What the three columns need at the default text size. */
export const MIN_TABLE_WIDTH = 320;

export function ComparisonTable() {
  const { t } = useTranslation();
  const units = useUnits();
  const { free, premium } = TIER_LIMITS;
  const formatExact = (value: number) => t('paywall.table.exact', { value });
  const formatMaximum = (value: number) => t('paywall.table.maximum', { value });
  const rows = [
    [
      t('paywall.table.radius'),
      formatDistance(free.radiusM, units),
      formatDistance(premium.radiusM, units),
    ],
    [t('paywall.table.results'), formatExact(free.resultCount), formatMaximum(premium.resultCount)],
    [t('paywall.table.photos'), formatExact(free.photoCount), formatMaximum(premium.photoCount)],
    [t('paywall.table.reviews'), formatExact(free.reviewCount), formatMaximum(premium.reviewCount)],
    [
      t('paywall.table.detailOpens'),
      formatExact(MAX_DAILY_DETAIL_OPENS),
      t('paywall.table.unlimited'),
    ],
  ];

  return (
    <Card>
      <Row
        aria-hidden
        className="min-h-10 border-b border-border"
        label=""
        free={t('paywall.table.free')}
        premium={t('paywall.table.premium')}
      />
      {rows.map(([label, freeValue, premiumValue]) => (
        <Row
          key={label}
          aria-label={t('paywall.table.spokenRow', {
            label,
            free: freeValue,
            premium: premiumValue,
          })}
          label={label}
          free={freeValue}
          premium={premiumValue}
        />
      ))}
      <Row
        aria-label={t('paywall.table.spokenDirections')}
        label={t('paywall.table.directions')}
        free={<Icon name="minus" size={16} color="muted" />}
        premium={<Icon name="check" color="accent" />}
      />
    </Card>
  );
}

interface RowProps extends ViewProps {
  label: ReactNode;
  free: ReactNode;
  premium: ReactNode;
}

function Row({ label, free, premium, className, ...props }: RowProps) {
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText(MIN_TABLE_WIDTH);

  return (
    <View accessible className={clsx(isLargeText ? 'flex-col' : 'flex-row', className)} {...props}>
      <View
        className={clsx('justify-center py-1.5', isLargeText ? 'w-full' : 'w-1/2')}
        style={{ paddingStart: 14 }}
      >
        <Text variant="small">{label}</Text>
      </View>
      <View className={clsx('flex-row', !isLargeText && 'flex-1')}>
        <View className={clsx('flex-[4] justify-center', isCompact ? 'min-h-8' : 'min-h-[38px]')}>
          <Text variant="small" color="muted" className="text-center">
            {free}
          </Text>
        </View>
        <View className="flex-[5] justify-center bg-accent-tint px-0.5">
          <Text variant="smallStrong" color="accent" className="text-center">
            {premium}
          </Text>
        </View>
      </View>
    </View>
  );
}
