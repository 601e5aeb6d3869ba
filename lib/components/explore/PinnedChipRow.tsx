import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/lib/components/ui';

const GUTTER = 20;
/** With less room than this beside the selected chips, the others take a line of their own. */
const MIN_SCROLL_WIDTH = 116;

export type ChipProps = ComponentProps<typeof Chip>;

const renderChip = (chip: ChipProps) => <Chip key={chip.label} {...chip} />;

/** Selected chips come first and wrap, so that all of them stay visible. Only the others scroll. */
export function PinnedChipRow({ chips }: { chips: ChipProps[] }) {
  const selectedChips = chips.filter((chip) => chip.isSelected);
  const otherChips = chips.filter((chip) => !chip.isSelected);
  if (selectedChips.length === 0) return <ChipRow>{otherChips.map(renderChip)}</ChipRow>;

  return (
    <View className="flex-row flex-wrap gap-x-2 px-gutter">
      {selectedChips.map(renderChip)}
      {otherChips.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {otherChips.map(renderChip)}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexBasis: MIN_SCROLL_WIDTH, flexGrow: 1, marginEnd: -GUTTER },
  scrollContent: { flexGrow: 1, gap: 8, paddingEnd: GUTTER },
});
