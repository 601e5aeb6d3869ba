import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in, and calls `onDismiss` when it is dragged far or fast enough. */
export function useSheetMotion(onDismiss: () => void) {
  const offsetY = useSharedValue(useWindowDimensions().height / 2);

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
        // The route fades out during the delay. A route that prevents its removal slides back.
        offsetY.set(withDelay(400, withTiming(0)));
      } else {
        offsetY.set(withTiming(0));
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { dragGesture, animatedStyle };
}
