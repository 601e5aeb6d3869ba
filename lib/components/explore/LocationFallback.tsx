import { useTranslation } from 'react-i18next';

import { CityChips } from '@/lib/components/cities/CityChips';
import { LocationFailureState } from '@/lib/components/location/LocationFailureState';
import type { LocationFailure } from '@/lib/stores/locationStore';
import { isSameCity, useRecentCitiesStore } from '@/lib/stores/recentCitiesStore';
import { getPopularCities } from '@/lib/utils/popularCities';

export function LocationFallback({ failure }: { failure: LocationFailure }) {
  const { t } = useTranslation();
  const popularCities = getPopularCities(t);
  const recentCities = useRecentCitiesStore((state) => state.cities).filter(
    (city) => !popularCities.some((popularCity) => isSameCity(popularCity, city)),
  );

  return (
    <LocationFailureState failure={failure} message={t('explore.locationMessage')}>
      <CityChips title={t('cities.recentTitle')} cities={recentCities} />
      <CityChips title={t('cities.popularTitle')} cities={popularCities} />
    </LocationFailureState>
  );
}
