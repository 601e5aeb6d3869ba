import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** Drawn behind the content, from edge to edge. */
  background?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen's content inside the safe area, and at a readable width on tablets. */
export function Screen({ hasTabBar = false, background, children }: ScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }}
    >
      {background}
      <View className="w-full max-w-content flex-1">{children}</View>
    </View>
  );
}
