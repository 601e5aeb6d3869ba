import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface RequestErrorStateProps {
  /** Says what could not be loaded. */
  title: string;
  onRetry: () => void;
}

export function RequestErrorState({ title, onRetry }: RequestErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState icon="cloud-alert" tone="danger" title={title} message={t('common.requestFailed')}>
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
