import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceDetail } from '@/lib/api/schema';
import { Button } from '@/lib/components/ui';
import { useOpenUrl } from '@/lib/hooks/useOpenUrl';

const BUTTON_PROPS = {
  variant: 'secondary',
  size: 'medium',
  className: 'min-w-[45%] grow',
} as const;

const getCallUrl = (phoneNumber: string) => `tel:${phoneNumber.replace(/[^+\d]/g, '')}`;

/** The ways to ask the restaurant, as the disclaimer above them advises. */
export function ContactButtons({ detail: { phoneNumber, websiteUrl } }: { detail: PlaceDetail }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  if (!phoneNumber && !websiteUrl) return null;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {phoneNumber ? (
        <Button
          {...BUTTON_PROPS}
          icon="phone-outline"
          label={t('links.call')}
          onPress={() => openUrl(getCallUrl(phoneNumber), t('links.callFailed', { phoneNumber }))}
        />
      ) : null}
      {websiteUrl ? (
        <Button
          {...BUTTON_PROPS}
          icon="web"
          label={t('links.website')}
          onPress={() => openUrl(websiteUrl)}
        />
      ) : null}
    </View>
  );
}
