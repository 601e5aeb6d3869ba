import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { BODY_OVERLAP } from './useDetailDimensions';

/** The rounded panel below the photos. */
export function DetailBody({ children }: PropsWithChildren) {
  return (
    <View className="items-center rounded-t-3xl bg-background" style={{ marginTop: -BODY_OVERLAP }}>
      <View className="w-full max-w-content gap-3 px-gutter py-5">{children}</View>
    </View>
  );
}
