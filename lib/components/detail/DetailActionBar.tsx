import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '@/lib/api/schema';
import { Button } from '@/lib/components/ui';
import { openDirections, openPlaceSheet } from '@/lib/utils/navigation';

export function DetailActionBar({ place }: { place: Place }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="items-center border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-content flex-row flex-wrap gap-2 px-gutter py-3">
        <Button
          label={t('visit.open')}
          icon="silverware-fork-knife"
          variant="secondary"
          className="grow"
          onPress={() => openPlaceSheet(place.placeId, 'visit')}
        />
        <Button
          label={t('detail.directions')}
          icon="navigation-variant"
          variant={place.businessStatus === 'operational' ? 'primary' : 'secondary'}
          className="grow"
          onPress={() => openDirections(place.placeId)}
        />
      </View>
    </View>
  );
}
