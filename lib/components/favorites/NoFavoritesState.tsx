import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/lib/components/ui';

export function NoFavoritesState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="heart-outline"
      title={t('favorites.empty.title')}
      message={t('favorites.empty.message')}
    >
      <Button label={t('favorites.empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
