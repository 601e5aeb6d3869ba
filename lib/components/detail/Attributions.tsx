import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attribution } from '@/lib/api/schema';
import { GoogleAttribution } from '@/lib/components/place/GoogleAttribution';
import { ExternalLink, Text } from '@/lib/components/ui';

/** Credits Google and the sources that Google names. */
export function Attributions({ attributions = [] }: { attributions?: Attribution[] }) {
  const { t } = useTranslation();

  return (
    <View className="mt-2 items-center">
      <GoogleAttribution />
      {attributions.map(({ name, url }) => (
        <ExternalLink key={name} url={url}>
          <Text variant="caption" color={url ? 'accent' : 'muted'} className="text-center">
            {t('detail.attribution', { name })}
          </Text>
        </ExternalLink>
      ))}
    </View>
  );
}
