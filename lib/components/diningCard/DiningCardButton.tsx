import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/ui';

export function DiningCardButton({ countryCode }: { countryCode: string }) {
  const { t } = useTranslation();

  return (
    <Button
      variant="text"
      size="medium"
      label={t('diningCard.open')}
      onPress={() => router.navigate({ pathname: '/dining-card', params: { countryCode } })}
    />
  );
}
