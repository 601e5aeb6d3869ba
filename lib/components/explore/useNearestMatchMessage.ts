import { useTranslation } from 'react-i18next';

import type { NearestMatch } from '@/lib/api/schema';
import { formatDistance } from '@/lib/i18n/format';
import { useUnits } from '@/lib/stores/preferencesStore';

/** Returns the sentence that says where `match` is, or undefined without one. */
export function useNearestMatchMessage(match: NearestMatch | null): string | undefined {
  const { t } = useTranslation();
  const units = useUnits();
  if (!match) return undefined;

  const distance = formatDistance(match.distanceM, units);
  return match.locality
    ? t('explore.nearestMatch.messageWithLocality', { distance, locality: match.locality })
    : t('explore.nearestMatch.message', { distance });
}
