import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { resolveServerUrl } from '@/lib/api/client';
import type { Place } from '@/lib/api/schema';
import { IconButton } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { showToast } from '@/lib/stores/toastStore';
import { getPlacePath } from '@/lib/utils/navigation';

const SHARE_ICON = Platform.OS === 'android' ? 'share-variant' : 'export-variant';

interface ShareButtonProps {
  place: Place;
  variant: 'plain' | 'overlay';
}

export function ShareButton({ place, variant }: ShareButtonProps) {
  const { t } = useTranslation();
  const { links } = useServices();

  function handlePress() {
    links
      .shareLink({ title: place.name, url: resolveServerUrl(getPlacePath(place.placeId)) })
      .catch(() => showToast({ message: t('links.shareFailed') }));
  }

  return (
    <IconButton
      icon={SHARE_ICON}
      label={t('links.share')}
      variant={variant}
      onPress={handlePress}
    />
  );
}
