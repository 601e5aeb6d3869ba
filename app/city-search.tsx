import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import type { City } from '@/lib/api/schema';
import { CityResults } from '@/lib/components/cities/CityResults';
import { CityShortcuts } from '@/lib/components/cities/CityShortcuts';
import { NavigationBar, Screen, TextField } from '@/lib/components/ui';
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
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen>
        <NavigationBar title={t('cities.title')} />
        <View className="px-gutter pb-4">
          <TextField
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            icon="magnify"
            label={t('cities.fieldLabel')}
            placeholder={t('cities.placeholder')}
            {...citySearch.fieldProps}
          />
        </View>
        {citySearch.hasQuery ? (
          <CityResults {...citySearch} />
        ) : (
          <CityShortcuts
            onSelectCity={handleSelectCity}
            onSelectDeviceArea={handleSelectDeviceArea}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
