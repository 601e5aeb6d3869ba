import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessibilityActionProps } from '@/lib/components/place/PlaceCardFrame';
import { Card, Icon, IconButton, Text } from '@/lib/components/ui';

interface UnavailablePlaceCardProps extends AccessibilityActionProps {
  name: string;
  /** False while the card has only not been downloaded yet. */
  isRetired: boolean;
  onRemove: () => void;
}

/** The row of a favorite that has no card to show. */
export function UnavailablePlaceCard({
  name,
  isRetired,
  onRemove,
  ...actionProps
}: UnavailablePlaceCardProps) {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center">
      <View accessible className="flex-1 flex-row items-center gap-3 p-2.5" {...actionProps}>
        <View className="h-20 w-20 items-center justify-center rounded-xl bg-raised">
          <Icon
            name={isRetired ? 'store-off-outline' : 'cloud-download-outline'}
            size={32}
            color="muted"
          />
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2} testID="place-name">
            {name}
          </Text>
          <Text variant="small" color={isRetired ? 'danger' : 'muted'}>
            {isRetired ? t('favorites.retired') : t('favorites.notDownloaded')}
          </Text>
        </View>
      </View>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('favorites.removePlace', { name })}
        onPress={onRemove}
      />
    </Card>
  );
}
