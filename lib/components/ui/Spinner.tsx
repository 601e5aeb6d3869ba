import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/useColors';

export function Spinner({ color = 'accent' }: { color?: ColorToken }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
