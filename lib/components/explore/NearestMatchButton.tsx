import { useTranslation } from 'react-i18next';

import type { NearestMatch } from '@/lib/api/schema';
import { Button } from '@/lib/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { selectMatchArea } from '@/lib/stores/exploreStore';

export function NearestMatchButton({ match }: { match: NearestMatch }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Button
      icon="map-marker-radius"
      size="medium"
      label={t('explore.nearestMatch.action')}
      disabled={!isOnline}
      onPress={() => selectMatchArea(match)}
    />
  );
}
