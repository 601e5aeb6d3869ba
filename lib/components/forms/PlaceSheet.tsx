import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Place } from '@/lib/api/schema';
import { Sheet } from '@/lib/components/ui';
import { usePlaceDetail } from '@/lib/hooks/usePlaceDetail';
import { getPlacePath } from '@/lib/utils/navigation';

interface PlaceSheetProps {
  title: string;
  renderForm: (place: Place) => ReactNode;
}

/** A sheet about the place of the current route. */
export function PlaceSheet({ title, renderForm }: PlaceSheetProps) {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  // Read once, so that no change to the cache can alter the form or close it on a draft.
  const [place] = useState(usePlaceDetail(placeId).place);
  // Only a link gets here before Restaurant Detail has the place.
  if (!place) return <Redirect href={getPlacePath(placeId)} />;

  return (
    <Sheet title={title} subtitle={place.name}>
      {renderForm(place)}
    </Sheet>
  );
}
