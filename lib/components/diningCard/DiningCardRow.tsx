import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow } from '@/lib/components/ui';

export function DiningCardRow() {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t('diningCard.title')}
      subtitle={t('diningCard.hint')}
      leading={<IconTile icon="card-text-outline" />}
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() => router.navigate('/dining-card')}
    />
  );
}
