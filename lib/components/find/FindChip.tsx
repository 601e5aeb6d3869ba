import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/lib/components/ui';

export function FindChip({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();

  return (
    <Chip
      variant="outlined"
      icon="magnify"
      label={t('find.chip')}
      aria-label={t('find.spokenChip')}
      disabled={disabled}
      onPress={() => router.navigate('/find')}
    />
  );
}
