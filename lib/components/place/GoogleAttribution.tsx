import { useTranslation } from 'react-i18next';

import { Text } from '@/lib/components/ui';

/** Google's terms require this credit wherever its data is shown away from its map. */
export function GoogleAttribution({ className }: { className?: string }) {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="muted" className={className}>
      {t('common.googleMaps')}
    </Text>
  );
}
