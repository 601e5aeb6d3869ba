import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { Card, Touchable } from '@/lib/components/ui';
import { openPlace } from '@/lib/utils/navigation';

interface PlaceCardFrameProps {
  place: Place;
  testID: string;
  children: ReactNode;
}

/**
 * A card that opens Restaurant Detail. Screen readers treat the button as one element, so any other
 * control on the card must be its sibling.
 */
export function PlaceCardFrame({ place, testID, children }: PlaceCardFrameProps) {
  return (
    <View testID={testID}>
      <Touchable onPress={() => openPlace(place.placeId)}>
        <Card>{children}</Card>
      </Touchable>
    </View>
  );
}
