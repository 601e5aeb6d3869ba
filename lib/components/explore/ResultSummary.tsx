import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoogleAttribution } from '@/lib/components/place/GoogleAttribution';
import { Text } from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
import { formatDistance } from '@/lib/i18n/format';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { useUnits } from '@/lib/stores/preferencesStore';

/** The flags whose one-word label needs an explanation. */
const EXPLAINED_FLAGS = ['verifiedOnly', 'dedicatedOnly'] as const;

export function ResultSummary({ search }: { search: CompletedSearch }) {
  const { t } = useTranslation();
  const units = useUnits();
  const isCompact = useIsCompactScreen();
  const summary = t(isCompact ? 'explore.map.summary' : 'explore.summary', {
    count: search.places.length,
    radius: formatDistance(search.radiusM, units),
  });
  useAnnouncement(summary);

  return (
    <View className="gap-0.5 px-gutter pb-2.5 pt-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted" className="shrink">
          {summary}
        </Text>
        <GoogleAttribution className="shrink-0" />
      </View>
      {EXPLAINED_FLAGS.filter((flag) => search.filter[flag]).map((flag) => (
        <Text key={flag} variant="caption" color="muted">
          {t(`explore.flags.${flag}.explanation`)}
        </Text>
      ))}
    </View>
  );
}
