import { useTranslation } from 'react-i18next';

import type { City } from '@/lib/api/schema';
import { CityResults } from '@/lib/components/cities/CityResults';
import { CityShortcuts } from '@/lib/components/cities/CityShortcuts';
import { SearchScreen } from '@/lib/components/ui';
import { useCitySearch } from '@/lib/hooks/useCitySearch';
import { useServices } from '@/lib/services/services';
import { selectCity, selectDeviceArea } from '@/lib/stores/exploreStore';
import { requestLocation } from '@/lib/stores/locationStore';
import { goBack } from '@/lib/utils/navigation';

export default function CitySearchScreen() {
  const { t } = useTranslation();
  const { location } = useServices();
  const citySearch = useCitySearch(handleSelectCity);

  function handleSelectCity(city: City) {
    selectCity(city);
    goBack();
  }

  function handleSelectDeviceArea() {
    selectDeviceArea();
    void requestLocation(location);
    goBack();
  }

  return (
    <SearchScreen
      title={t('cities.title')}
      label={t('cities.fieldLabel')}
      placeholder={t('cities.placeholder')}
      {...citySearch.fieldProps}
    >
      {citySearch.hasQuery ? (
        <CityResults {...citySearch} />
      ) : (
        <CityShortcuts
          onSelectCity={handleSelectCity}
          onSelectDeviceArea={handleSelectDeviceArea}
        />
      )}
    </SearchScreen>
  );
}
