import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/lib/components/ui';

export function DietDisclaimer() {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-2">
      <Icon name="information-outline" size={16} color="muted" />
      <Text variant="caption" color="muted" className="flex-1">
        {t('detail.diets.disclaimer')}
      </Text>
    </View>
  );
}
