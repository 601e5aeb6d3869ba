import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo, Review } from '@/lib/api/schema';
import { ExternalLink, Icon, Text, type TextColor } from '@/lib/components/ui';

interface GoogleContentLinksProps {
  content: Photo | Review;
  color: TextColor;
}

/** The links that Google's terms require beside each review and photo. */
export function GoogleContentLinks({ content, color }: GoogleContentLinksProps) {
  const { t } = useTranslation();
  const links = [
    { url: content.googleMapsUrl, icon: 'open-in-new', label: t('links.original') },
    { url: content.flagUrl, icon: 'flag-outline', label: t('links.report') },
  ] as const;

  return (
    <View className="min-h-3.5 flex-row flex-wrap justify-between gap-x-4">
      {links
        .filter(({ url }) => url)
        .map(({ url, icon, label }) => (
          <ExternalLink key={icon} url={url}>
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={14} color={color} />
              <Text variant="captionStrong" color={color} className="shrink">
                {label}
              </Text>
            </View>
          </ExternalLink>
        ))}
    </View>
  );
}
