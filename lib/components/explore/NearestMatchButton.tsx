import { useTranslation } from 'react-i18next';

import type { NearestMatch } from '@/lib/api/schema';
import { Button } from '@/lib/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { formatDistance } from '@/lib/i18n/format';
import { selectMatchArea } from '@/lib/stores/exploreStore';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';

/** Returns the sentence that says where `match` is, or undefined without one. */
export function useNearestMatchMessage(match: NearestMatch | null): string | undefined {
  const { t } = useTranslation();
  const units = usePreferencesStore((state) => state.units);
  if (!match) return undefined;

  const distance = formatDistance(match.distanceM, units);
  return match.locality
    ? t('explore.nearestMatch.messageWithLocality', { distance, locality: match.locality })
    : t('explore.nearestMatch.message', { distance });
}

export function NearestMatchButton({ match }: { match: NearestMatch }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Button
      icon="map-marker-radius"
      size="medium"
      label={t('explore.nearestMatch.action')}
      disabled={!isOnline}
      onPress={() => selectMatchArea(match)}
    />
  );
}
