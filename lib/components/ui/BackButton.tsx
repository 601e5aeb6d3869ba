import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/utils/navigation';

import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant?: 'plain' | 'overlay' }) {
  const { t } = useTranslation();
  return (
    <IconButton icon="chevron-left" label={t('common.back')} variant={variant} onPress={goBack} />
  );
}
