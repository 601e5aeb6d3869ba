import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS presents modal routes above the root view, so what covers them needs its own layer there. */
export function WindowOverlay({ children }: PropsWithChildren) {
  if (Platform.OS !== 'ios') return children;

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
