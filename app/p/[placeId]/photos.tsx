import { Redirect, useLocalSearchParams } from 'expo-router';

import { PhotoCredits } from '@/lib/components/photos/PhotoCredits';
import { PhotoViewer } from '@/lib/components/photos/PhotoViewer';
import { usePlaceDetail } from '@/lib/hooks/usePlaceDetail';
import { getPlacePath } from '@/lib/utils/navigation';

export default function PhotosScreen() {
  const { placeId, index } = useLocalSearchParams<{ placeId: string; index?: string }>();
  const { detail } = usePlaceDetail(placeId);
  // Only a link gets here before Restaurant Detail has loaded the photos.
  if (!detail?.photos.length) return <Redirect href={getPlacePath(placeId)} />;

  return (
    <PhotoViewer
      photos={detail.photos}
      lockedCount={detail.lockedPhotoCount}
      initialIndex={Number(index)}
      renderCaption={(photo) => <PhotoCredits photo={photo} />}
    />
  );
}
