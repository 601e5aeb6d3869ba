import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { PRIMARY_GRADIENT } from '@/lib/theme/colors';

/** Fills its parent with the primary gradient. The parent clips it with `overflow-hidden`. */
export function GradientFill() {
  return (
    <LinearGradient
      colors={PRIMARY_GRADIENT}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
