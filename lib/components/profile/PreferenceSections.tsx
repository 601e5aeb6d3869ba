import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { unitsValues } from '@/lib/api/schema';
import { DiningCardRow } from '@/lib/components/diningCard/entryPoints';
import { Icon, IconTile, ListCard, ListRow, Section, SegmentedControl } from '@/lib/components/ui';
import { formatDietList } from '@/lib/i18n/format';
import { updatePreferences, usePreferencesStore } from '@/lib/stores/preferencesStore';
import { DIET_ICONS } from '@/lib/theme/icons';

export function DietSection() {
  const { t } = useTranslation();
  const diets = usePreferencesStore((state) => state.diets);

  return (
    <Section title={t('profile.diets.title')}>
      <ListCard>
        <ListRow
          title={formatDietList(diets) || t('profile.diets.none')}
          subtitle={diets.length > 0 ? t('profile.diets.hint') : t('profile.diets.noneHint')}
          leading={<IconTile icon={diets[0] ? DIET_ICONS[diets[0]] : 'silverware-fork-knife'} />}
          trailing={<Icon name="pencil-outline" color="muted" />}
          onPress={() => router.navigate('/diets')}
        />
        <DiningCardRow />
      </ListCard>
    </Section>
  );
}

export function UnitsSection() {
  const { t } = useTranslation();
  const selectedUnits = usePreferencesStore((state) => state.units);

  return (
    <Section title={t('profile.units.title')}>
      <SegmentedControl
        label={t('profile.units.title')}
        segments={unitsValues.map((value) => ({ value, label: t(`profile.units.${value}`) }))}
        value={selectedUnits}
        onChange={(units) => updatePreferences({ units })}
      />
    </Section>
  );
}
