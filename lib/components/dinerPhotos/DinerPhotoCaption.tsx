import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DinerPhoto } from '@/lib/api/schema';
import { Icon, Text, Touchable } from '@/lib/components/ui';
import { formatDate } from '@/lib/i18n/format';
import { openPhotoReport } from '@/lib/utils/navigation';

interface DinerPhotoCaptionProps {
  placeId: string;
  photo: DinerPhoto;
}

export function DinerPhotoCaption({ placeId, photo }: DinerPhotoCaptionProps) {
  const { t } = useTranslation();
  const date = formatDate(Date.parse(photo.createdAt));

  return (
    <View className="items-start px-gutter pb-1 pt-3">
      <Text variant="smallStrong" color="white">
        {t(`dinerPhotos.caption.${photo.kind}`, { date })}
      </Text>
      <Text variant="caption" color="white">
        {t(`dinerPhotos.caution.${photo.kind}`)}
      </Text>
      <Touchable
        className="min-h-11 flex-row items-center gap-1.5"
        onPress={() => openPhotoReport(placeId, photo.photoId)}
      >
        <Icon name="flag-outline" size={14} color="white" />
        <Text variant="captionStrong" color="white">
          {t('report.photoTitle')}
        </Text>
      </Touchable>
    </View>
  );
}
