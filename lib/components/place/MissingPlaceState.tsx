import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  NavigationBar,
  OfflineState,
  RequestErrorState,
  Screen,
} from '@/lib/components/ui';
import type { PlaceDetailState } from '@/lib/hooks/usePlaceDetail';

/** The whole screen for a place that cannot be shown. Each screen has its own loading state. */
export function MissingPlaceState({ status, retry }: PlaceDetailState) {
  const { t } = useTranslation();

  return (
    <Screen>
      <NavigationBar />
      {status === 'offline' && <OfflineState message={t('detail.missing.offlineMessage')} />}
      {status === 'error' && (
        <RequestErrorState title={t('detail.missing.errorTitle')} onRetry={retry} />
      )}
      {status === 'notFound' && (
        <EmptyState
          icon="store-off-outline"
          title={t('detail.missing.notFoundTitle')}
          message={t('detail.missing.notFoundMessage')}
        >
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
