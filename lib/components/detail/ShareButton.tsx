import { useTranslation } from 'react-i18next';

import type { Place } from '@/lib/api/schema';
import { IconButton } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { showToast } from '@/lib/stores/toastStore';
import { SHARE_ICON } from '@/lib/theme/icons';
import { getPlaceUrl } from '@/lib/utils/sharing';

interface ShareButtonProps {
  place: Place;
  variant: 'plain' | 'overlay';
}

export function ShareButton({ place, variant }: ShareButtonProps) {
  const { t } = useTranslation();
  const { links } = useServices();

  function handlePress() {
    links
      .shareLink({ title: place.name, url: getPlaceUrl(place.placeId) })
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
