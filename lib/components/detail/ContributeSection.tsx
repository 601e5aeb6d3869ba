import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Section } from '@/lib/components/ui';
import { openPlaceSheet } from '@/lib/utils/navigation';

export function ContributeSection({ placeId }: { placeId: string }) {
  const { t } = useTranslation();

  return (
    <Section title={t('detail.contribute.title')}>
      <ListCard>
        <ListRow
          title={t('dinerPhotos.sheetTitle')}
          subtitle={t('detail.contribute.photoHint')}
          leading={<IconTile icon="camera-plus-outline" />}
          onPress={() => openPlaceSheet(placeId, 'add-photo')}
        />
        <ListRow
          title={t('report.placeTitle')}
          subtitle={t('detail.contribute.reportHint')}
          leading={<IconTile icon="flag-outline" />}
          onPress={() => openPlaceSheet(placeId, 'report')}
        />
      </ListCard>
    </Section>
  );
}
