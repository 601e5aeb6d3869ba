import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DiningCardRow } from '@/lib/components/diningCard/DiningCardRow';
import { Icon, IconTile, ListCard, ListRow, Section } from '@/lib/components/ui';
import { formatDietList } from '@/lib/i18n/format';
import { useSavedDiets } from '@/lib/stores/preferencesStore';
import { DIET_ICONS } from '@/lib/theme/icons';

export function SavedDietsSection() {
  const { t } = useTranslation();
  const diets = useSavedDiets();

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
