import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';

import type { Cuisine } from '@/lib/api/schema';
import { CuisineIcon } from '@/lib/components/place/CuisineIcon';
import { Icon, Text, Touchable } from '@/lib/components/ui';

const MIN_WIDTH = 150;

interface CuisineOptionProps {
  /** Null stands for all cuisines. */
  cuisine: Cuisine | null;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CuisineOption({ cuisine, label, isSelected, onPress }: CuisineOptionProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={clsx(
        'max-w-full grow flex-row items-center gap-2 rounded-[14px] border p-2',
        isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-card',
      )}
      style={{ flexBasis: MIN_WIDTH * fontScale }}
      onPress={onPress}
    >
      {cuisine ? (
        <CuisineIcon cuisine={cuisine} size={32} />
      ) : (
        <View className="h-8 w-8 items-center justify-center rounded-full bg-primary">
          <Icon name="earth" color="white" />
        </View>
      )}
      <Text variant="smallStrong" color={isSelected ? 'accent' : 'foreground'} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
