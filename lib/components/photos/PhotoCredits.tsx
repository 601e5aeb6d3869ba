import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '@/lib/api/schema';
import { GoogleContentLinks } from '@/lib/components/place/GoogleContentLinks';
import { ExternalLink, Icon, Text } from '@/lib/components/ui';

export function PhotoCredits({ photo }: { photo: Photo }) {
  const { t } = useTranslation();

  return (
    <View className="px-gutter py-1">
      {photo.authors.map(({ name, url }) => (
        <ExternalLink key={name} url={url}>
          <View className="flex-row items-center gap-2">
            <Icon name="account-circle" size={24} color="white" />
            <Text variant="smallStrong" color="white" numberOfLines={2} className="flex-1">
              {t('photos.author', { name })}
            </Text>
          </View>
        </ExternalLink>
      ))}
      <GoogleContentLinks content={photo} color="white" />
    </View>
  );
}
