import { useTranslation } from 'react-i18next';

import type { City } from '@/lib/api/schema';
import {
  BottomScrollView,
  Button,
  IconTile,
  ListCard,
  ListRow,
  Section,
} from '@/lib/components/ui';
import { clearRecentCities, useRecentCitiesStore } from '@/lib/stores/recentCitiesStore';
import type { IconName } from '@/lib/theme/icons';
import { getPopularCities } from '@/lib/utils/popularCities';

interface CityShortcutsProps {
  onSelectCity: (city: City) => void;
  onSelectDeviceArea: () => void;
}

/** What City Search offers before anything is typed. */
export function CityShortcuts({ onSelectCity, onSelectDeviceArea }: CityShortcutsProps) {
  const { t } = useTranslation();
  const recentCities = useRecentCitiesStore((state) => state.cities);

  const renderCities = (cities: City[], icon: IconName) => (
    <ListCard>
      {cities.map((city) => (
        <ListRow
          key={`${city.name} ${city.lat}`}
          title={city.name}
          subtitle={city.region}
          leading={<IconTile icon={icon} tone="neutral" />}
          onPress={() => onSelectCity(city)}
        />
      ))}
    </ListCard>
  );

  return (
    <BottomScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-3 px-gutter"
    >
      <ListCard>
        <ListRow
          title={t('cities.useLocation')}
          titleColor="accent"
          leading={<IconTile icon="crosshairs-gps" />}
          onPress={onSelectDeviceArea}
        />
      </ListCard>
      {recentCities.length > 0 && (
        <Section
          title={t('cities.recentTitle')}
          action={
            <Button
              variant="text"
              size="medium"
              label={t('cities.clearRecent')}
              onPress={clearRecentCities}
            />
          }
        >
          {renderCities(recentCities, 'history')}
        </Section>
      )}
      <Section title={t('cities.popularTitle')}>
        {renderCities(getPopularCities(t), 'city-variant-outline')}
      </Section>
    </BottomScrollView>
  );
}
