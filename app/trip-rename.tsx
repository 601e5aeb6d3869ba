import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RenameTripForm } from '@/lib/components/trips/RenameTripForm';
import { Sheet, Text } from '@/lib/components/ui';
import { useTrip } from '@/lib/hooks/useTrips';

export default function TripRenameSheet() {
  const { t } = useTranslation();
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const trip = useTrip(placeId);

  return (
    <Sheet title={t('trips.rename.title')}>
      {trip ? (
        <RenameTripForm trip={trip} />
      ) : (
        <Text color="muted" className="px-gutter pb-8 pt-2">
          {t('trips.missing.title')}
        </Text>
      )}
    </Sheet>
  );
}
