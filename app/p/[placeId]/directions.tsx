import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DirectionsView } from '@/lib/components/directions/DirectionsView';
import { MissingPlaceState } from '@/lib/components/place/MissingPlaceState';
import { NavigationBar, Screen, Spinner } from '@/lib/components/ui';
import { usePlaceDetail } from '@/lib/hooks/usePlaceDetail';
import { useServices } from '@/lib/services/services';
import { refreshLocation } from '@/lib/stores/locationStore';

export default function DirectionsScreen() {
  const { t } = useTranslation();
  const { location } = useServices();
  const { placeId, mode } = useLocalSearchParams<{ placeId: string; mode?: string }>();
  const placeDetail = usePlaceDetail(placeId);
  const { place } = placeDetail;

  // The user may have walked on since the search.
  useEffect(() => void refreshLocation(location), [location]);

  if (place) return <DirectionsView place={place} initialMode={mode === 'drive' ? mode : 'walk'} />;
  if (placeDetail.status !== 'loading') return <MissingPlaceState {...placeDetail} />;

  return (
    <Screen>
      <NavigationBar title={t('directions.title')} />
      <View className="flex-1 justify-center">
        <Spinner />
      </View>
    </Screen>
  );
}
