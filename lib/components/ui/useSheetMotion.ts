import { usePreventRemoveContext, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 96;
/** A released sheet counts as being where its velocity takes it in this time. */
const PROJECTION_SECONDS = 0.12;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in, and calls `onDismiss` when it is dragged far or fast enough. */
export function useSheetMotion(onDismiss: () => void) {
  const { height } = useWindowDimensions();
  const { preventedRoutes } = usePreventRemoveContext();
  const isGuarded = preventedRoutes[useRoute().key]?.preventRemove;
  const offsetY = useSharedValue(height / 2);

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      const isDismissed =
        isReleased && translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE;
      // A sheet that asks before closing stays in view behind its question.
      offsetY.set(withTiming(isDismissed && !isGuarded ? height : 0, SLIDE_TIMING));
      if (isDismissed) scheduleOnRN(onDismiss);
    });

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { dragGesture, animatedStyle };
}
