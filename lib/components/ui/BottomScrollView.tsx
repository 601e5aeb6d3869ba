import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const END_PADDING = 16;

/**
 * The last child of a container that pads the bottom inset. Its content scrolls through that inset,
 * under the home indicator, and ends above it.
 */
export function BottomScrollView(props: Omit<ScrollViewProps, 'style' | 'contentContainerStyle'>) {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      style={{ marginBottom: -insets.bottom }}
      contentContainerStyle={{ paddingBottom: insets.bottom + END_PADDING }}
      {...props}
    />
  );
}
