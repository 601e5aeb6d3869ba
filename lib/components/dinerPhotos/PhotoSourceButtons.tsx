import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, BannerButton, Icon, Spinner, Text, Touchable } from '@/lib/components/ui';
import type { PhotoSource, PickedPhoto } from '@/lib/services/photoPicker';
import { useServices } from '@/lib/services/services';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;

class CameraDeniedError extends Error {}

export function PhotoSourceButtons({ onPick }: { onPick: (photo: PickedPhoto) => void }) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: async (source: PhotoSource) => {
      if (source === 'camera' && !(await photoPicker.requestCameraPermission())) {
        throw new CameraDeniedError('The camera permission is not granted');
      }
      return photoPicker.pickPhoto(source);
    },
    networkMode: 'always',
    onSuccess: (photo) => photo && onPick(photo),
  });

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            aria-label={t(`dinerPhotos.source.${source}`)}
            disabled={isPending}
            className="flex-1 items-center gap-1.5 rounded-[14px] bg-raised px-2 py-4"
            onPress={() => mutate(source)}
          >
            <View className="h-7 justify-center">
              {isPending && variables === source ? (
                <Spinner />
              ) : (
                <Icon name={icon} size={26} color="accent" />
              )}
            </View>
            <Text variant="smallStrong" className="text-center">
              {t(`dinerPhotos.source.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {error instanceof CameraDeniedError ? (
        <Banner
          icon="camera-off-outline"
          title={t('dinerPhotos.cameraDenied')}
          action={
            <BannerButton
              label={t('dinerPhotos.openSettings')}
              onPress={() => photoPicker.openSettings()}
            />
          }
        />
      ) : (
        error && (
          <Banner icon="image-off-outline" title={t(`dinerPhotos.pickFailed.${variables}`)} />
        )
      )}
    </View>
  );
}
