import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/lib/components/ui';
import { queryClient } from '@/lib/queries/queryClient';
import { setLastSearch } from '@/lib/stores/lastSearchStore';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  async function handleRetry() {
    // A cached response may have caused the error, and would cause it again.
    queryClient.clear();
    setLastSearch(null);
    await retry();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={handleRetry} />
      </EmptyState>
    </Screen>
  );
}
