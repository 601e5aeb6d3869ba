import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { GradientFill } from './GradientFill';

/** The app icon's rounded square, around a white symbol. */
export function GradientTile({ children }: PropsWithChildren) {
  return (
    <View aria-hidden className="h-[68px] w-[68px] overflow-hidden rounded-[20px]">
      <GradientFill />
      <View className="flex-1 items-center justify-center">{children}</View>
    </View>
  );
}
