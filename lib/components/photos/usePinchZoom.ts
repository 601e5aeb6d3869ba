import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 4;

/** Magnifies a window-sized view around two fingers, and restores it when they lift. */
export function usePinchZoom() {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  /** Where the pinch started, relative to the view's centre. */
  const origin = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set({ x: focalX - width / 2, y: focalY - height / 2 }))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: origin.get().x * (1 - scale.get()) },
      { translateY: origin.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { pinchGesture, animatedStyle };
}
