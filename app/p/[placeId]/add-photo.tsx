import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PhotoForm } from '@/lib/components/dinerPhotos/PhotoForm';
import { PlaceSheet } from '@/lib/components/forms/PlaceSheet';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { usePhotoUpload } from '@/lib/hooks/usePhotoUpload';

export default function AddPhotoSheet() {
  const { t } = useTranslation();
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const upload = usePhotoUpload(placeId);
  const exit = useFormExit(upload.photo !== null);

  return (
    <PlaceSheet
      title={t('dinerPhotos.sheetTitle')}
      renderForm={() => <PhotoForm upload={upload} exit={exit} />}
    />
  );
}
