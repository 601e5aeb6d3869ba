import { useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSinglePress } from './useSinglePress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and feedback while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  // NativeWind drops a function passed as `style`, so the pressed state is tracked here.
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const handlePress = useSinglePress(onPress);

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && styles.dimmed, isPressed && !isMotionReduced && styles.scaled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
