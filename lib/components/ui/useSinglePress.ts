import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

/**
 * Returns `onPress`, limited to one call per turn of the event loop. A busy JavaScript thread
 * receives both presses of a double tap before the first has disabled or unmounted its control.
 */
export function useSinglePress(onPress: PressableProps['onPress']) {
  const isLockedRef = useRef(false);

  return (event: GestureResponderEvent) => {
    if (isLockedRef.current) return;
    onPress?.(event);
    isLockedRef.current = true;
    // Set after `onPress`, so that it follows the timer with which a mutation reports `isPending`.
    setTimeout(() => (isLockedRef.current = false), 0);
  };
}
