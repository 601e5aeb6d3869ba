import { Redirect, useLocalSearchParams } from 'expo-router';

import { DinerPhotoCaption } from '@/lib/components/dinerPhotos/DinerPhotoCaption';
import { PhotoViewer } from '@/lib/components/photos/PhotoViewer';
import { usePlaceDetail } from '@/lib/hooks/usePlaceDetail';
import { getPlacePath } from '@/lib/utils/navigation';

export default function DinerPhotosScreen() {
  const { placeId, index } = useLocalSearchParams<{ placeId: string; index?: string }>();
  const photos = usePlaceDetail(placeId).detail?.dinerPhotos;
  if (!photos?.length) return <Redirect href={getPlacePath(placeId)} />;

  return (
    <PhotoViewer
      photos={photos}
      initialIndex={Number(index)}
      renderCaption={(photo) => <DinerPhotoCaption placeId={placeId} photo={photo} />}
    />
  );
}
