import { useTranslation } from 'react-i18next';

import type { PlaceDetail } from '@/lib/api/schema';
import { Card, Icon, IconTile, ListRow, Section } from '@/lib/components/ui';
import { useOpenUrl } from '@/lib/hooks/useOpenUrl';

export function LocationSection({ detail: { address, googleMapsUrl } }: { detail: PlaceDetail }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  if (!googleMapsUrl) return null;

  return (
    <Section title={t('detail.location')}>
      <Card>
        <ListRow
          title={t('links.googleMaps')}
          subtitle={address}
          leading={<IconTile icon="map-marker-outline" />}
          trailing={<Icon name="open-in-new" color="muted" />}
          onPress={() => openUrl(googleMapsUrl)}
        />
      </Card>
    </Section>
  );
}
