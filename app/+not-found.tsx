import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/lib/components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
