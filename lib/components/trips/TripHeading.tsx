import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { useSavedPlacesStore } from '@/lib/stores/savedPlacesStore';
import { showToast } from '@/lib/stores/toastStore';
import { SHARE_ICON } from '@/lib/theme/icons';
import { formatTripText } from '@/lib/utils/sharing';
import { isNamedTrip, type NamedTrip, type Trip } from '@/lib/utils/trips';

export function TripHeading({ trip }: { trip: Trip }) {
  const { t } = useTranslation();

  return (
    <View className="min-h-11 flex-row items-center gap-2 px-gutter">
      {isNamedTrip(trip) && <Icon name="bag-suitcase" color="accent" />}
      <Text role="heading" variant="subheading" className="flex-1 py-2" testID="trip-heading">
        {trip.label ?? t('favorites.trip.none')}
      </Text>
      {isNamedTrip(trip) && <TripActions trip={trip} />}
    </View>
  );
}

function TripActions({ trip }: { trip: NamedTrip }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { label } = trip;
  const params = { placeId: trip.favorites[0]?.placeId };

  function handleShare() {
    links
      .shareText({ title: label, message: formatTripText(trip, useSavedPlacesStore.getState()) })
      .catch(() => showToast({ message: t('trips.shareFailed') }));
  }

  return (
    <View className="-mx-2.5 flex-row">
      <IconButton
        icon="pencil-outline"
        color="muted"
        label={t('trips.rename.open', { label })}
        onPress={() => router.navigate({ pathname: '/trip-rename', params })}
      />
      <IconButton
        icon="map-outline"
        color="muted"
        label={t('trips.map.open', { label })}
        onPress={() => router.navigate({ pathname: '/trip-map', params })}
      />
      <IconButton
        icon={SHARE_ICON}
        color="muted"
        label={t('trips.share', { label })}
        onPress={handleShare}
      />
    </View>
  );
}
