import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { Card, Touchable } from '@/lib/components/ui';
import { useWatchedPlaces } from '@/lib/stores/watchedPlacesStore';
import { openPlace } from '@/lib/utils/navigation';

/** A touch that becomes a scroll within this time shows no press feedback. */
const PRESS_DELAY_MS = 80;

export type AccessibilityActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** What a list row adds to its card. */
export interface RowProps extends AccessibilityActionProps {
  isPressIgnored?: boolean;
}

interface PlaceCardFrameProps extends RowProps {
  place: Place;
  testID: string;
  /** Positioned over the card. */
  controls: ReactNode;
  children: ReactNode;
}

/**
 * A card that opens Restaurant Detail. Screen readers treat the button as one element, so the card's
 * other controls are its siblings.
 */
export function PlaceCardFrame({
  place,
  testID,
  controls,
  children,
  isPressIgnored,
  ...actionProps
}: PlaceCardFrameProps) {
  useWatchedPlaces([place]);

  return (
    <View testID={testID}>
      <Touchable
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={() => !isPressIgnored && openPlace(place.placeId)}
        {...actionProps}
      >
        <Card>{children}</Card>
      </Touchable>
      {controls}
    </View>
  );
}
