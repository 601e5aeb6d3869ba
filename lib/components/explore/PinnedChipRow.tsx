import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, GUTTER } from '@/lib/components/ui';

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
        <ChipRow hasStartGutter={false} style={styles.otherChips}>
          {otherChips.map(renderChip)}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  otherChips: { flexBasis: MIN_SCROLL_WIDTH, flexGrow: 1, marginEnd: -GUTTER },
});
