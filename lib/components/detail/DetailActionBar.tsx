import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '@/lib/api/schema';
import { Button } from '@/lib/components/ui';
import { openDirections } from '@/lib/utils/navigation';

export function DetailActionBar({ place }: { place: Place }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="items-center border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-content px-gutter py-3">
        <Button
          label={t('detail.directions')}
          icon="navigation-variant"
          variant={place.businessStatus === 'operational' ? 'primary' : 'secondary'}
          onPress={() => openDirections(place.placeId)}
        />
      </View>
    </View>
  );
}
