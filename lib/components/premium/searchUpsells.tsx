import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchResult } from '@/lib/api/schema';
import { Button } from '@/lib/components/ui';
import { formatDistance } from '@/lib/i18n/format';
import { useUnits } from '@/lib/stores/preferencesStore';
import { openPaywall } from '@/lib/utils/navigation';
import { canWidenSearch, TIER_LIMITS } from '@/lib/utils/tiers';

import { PaywallRow } from './PaywallRow';

function usePremiumRadius(): string {
  const units = useUnits();
  return formatDistance(TIER_LIMITS.premium.radiusM, units);
}

interface WiderRadiusButtonProps {
  search: SearchResult;
  className?: string;
}

/** Offers Premium's radius after a free search that found nothing. `nearestMatch` takes priority. */
export function WiderRadiusButton({ search, className }: WiderRadiusButtonProps) {
  const { t } = useTranslation();
  const radius = usePremiumRadius();
  if (!canWidenSearch(search)) return null;

  return (
    <Button
      variant={search.nearestMatch ? 'text' : 'primary'}
      icon="lock"
      size="medium"
      label={t('premium.widerRadius', { radius })}
      className={className}
      onPress={openPaywall}
    />
  );
}

/** Ends a free list that has reached its limit. */
export function FullListFooter({ search }: { search: SearchResult }) {
  const { t } = useTranslation();
  const radius = usePremiumRadius();
  const { resultCount } = TIER_LIMITS.premium;
  if (search.places.length < search.limit || search.limit >= resultCount) return null;

  return (
    <View className="px-gutter pb-5">
      <PaywallRow
        title={t('premium.fullList.title', { resultCount: search.limit })}
        subtitle={t('premium.fullList.message', { resultCount, radius })}
      />
    </View>
  );
}
