import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { getDirection } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';

export const GUTTER = 20;

interface ChipRowProps extends Pick<ViewProps, 'style' | 'children'> {
  hasStartGutter?: boolean;
  /** The colour behind the row. */
  fadeColor?: 'background' | 'card';
}

/** One line of chips that scrolls past the gutters. It fades in the end gutter, to show that. */
export function ChipRow({
  hasStartGutter = true,
  fadeColor = 'background',
  style,
  children,
}: ChipRowProps) {
  const color = useColors()[fadeColor];
  const endX = getDirection() === 'rtl' ? 0 : 1;

  return (
    <View style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.content, hasStartGutter && { paddingStart: GUTTER }]}
      >
        {children}
      </ScrollView>
      <LinearGradient
        colors={[`${color}00`, color]}
        start={{ x: 1 - endX, y: 0 }}
        end={{ x: endX, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingEnd: GUTTER },
  fade: { position: 'absolute', top: 0, bottom: 0, end: 0, width: GUTTER, pointerEvents: 'none' },
});
