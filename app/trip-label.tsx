import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChooseTripForm } from '@/lib/components/trips/ChooseTripForm';
import { Sheet, Text } from '@/lib/components/ui';
import { useFavoritesStore } from '@/lib/stores/favoritesStore';
import { findSavedPlace } from '@/lib/stores/savedPlacesStore';
import { isFavorite } from '@/lib/utils/favoriteVersions';

export default function TripLabelSheet() {
  const { t } = useTranslation();
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const version = useFavoritesStore((state) => state.versions[placeId]);

  return (
    <Sheet title={t('favorites.trip.title')} subtitle={findSavedPlace(placeId)?.name}>
      {isFavorite(version) ? (
        <ChooseTripForm favorite={version} />
      ) : (
        <Text color="muted" className="px-gutter pb-8 pt-2">
          {t('favorites.trip.notSaved')}
        </Text>
      )}
    </Sheet>
  );
}
