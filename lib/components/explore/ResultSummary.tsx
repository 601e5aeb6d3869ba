import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchResult } from '@/lib/api/schema';
import { GoogleAttribution } from '@/lib/components/place/GoogleAttribution';
import { Text } from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { formatDistance } from '@/lib/i18n/format';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';

export function ResultSummary({ search }: { search: SearchResult }) {
  const { t } = useTranslation();
  const units = usePreferencesStore((state) => state.units);
  const summary = t('explore.summary', {
    count: search.places.length,
    radius: formatDistance(search.radiusM, units),
  });
  useAnnouncement(summary);

  return (
    <View className="flex-row justify-between gap-3 px-gutter pb-2.5 pt-1.5">
      <Text variant="caption" color="muted" className="shrink">
        {summary}
      </Text>
      <GoogleAttribution className="shrink-0" />
    </View>
  );
}
