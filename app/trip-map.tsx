import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TripMap } from '@/lib/components/trips/TripMap';
import { Button, EmptyState, NavigationBar, Screen } from '@/lib/components/ui';
import { useTrip } from '@/lib/hooks/useTrips';
import { goBack } from '@/lib/utils/navigation';

export default function TripMapScreen() {
  const { t } = useTranslation();
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const trip = useTrip(placeId);

  return (
    <Screen>
      <NavigationBar title={trip?.label ?? t('trips.map.title')} />
      {trip ? (
        <TripMap trip={trip} />
      ) : (
        <EmptyState
          icon="bag-suitcase-outline"
          title={t('trips.missing.title')}
          message={t('trips.missing.message')}
        >
          <Button label={t('common.close')} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
