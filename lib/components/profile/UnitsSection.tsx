import { useTranslation } from 'react-i18next';

import { unitsValues } from '@/lib/api/schema';
import { Section, SegmentedControl } from '@/lib/components/ui';
import { updatePreferences, useUnits } from '@/lib/stores/preferencesStore';

export function UnitsSection() {
  const { t } = useTranslation();
  const selectedUnits = useUnits();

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
