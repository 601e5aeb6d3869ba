import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function OfflineState({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="wifi-off" tone="warning" title={t('common.offline')} message={message} />
  );
}
