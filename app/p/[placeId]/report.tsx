import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlaceSheet } from '@/lib/components/forms/PlaceSheet';
import { ReportForm } from '@/lib/components/report/ReportForm';

export default function ReportSheet() {
  const { t } = useTranslation();
  const { photoId } = useLocalSearchParams<{ photoId?: string }>();

  return (
    <PlaceSheet
      title={photoId ? t('report.photoTitle') : t('report.placeTitle')}
      renderForm={({ placeId }) => <ReportForm placeId={placeId} photoId={photoId} />}
    />
  );
}
