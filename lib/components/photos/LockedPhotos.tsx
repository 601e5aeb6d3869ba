import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill, Icon, Text } from '@/lib/components/ui';

/** The page after the last free photo. The server sends only the count of the others. */
export function LockedPhotos({ count }: { count: number }) {
  const { t } = useTranslation();

  return (
    <View className="pointer-events-none flex-1">
      <GradientFill />
      <View className="flex-1 items-center justify-center gap-1 bg-black/40 px-gutter">
        <Icon name="lock" size={32} color="white" />
        <Text variant="subheading" color="white" className="text-center">
          {t('photos.lockedPage', { count })}
        </Text>
      </View>
    </View>
  );
}
