import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** One line of chips that scrolls past the screen's gutters. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
