import { View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { Icon } from '@/lib/components/ui';
import { CUISINE_STYLES } from '@/lib/theme/cuisineStyles';

interface CuisineIconProps {
  cuisine: Place['cuisine'];
  size: number;
}

/** A disc in the cuisine's colour, holding its icon. */
export function CuisineIcon({ cuisine, size }: CuisineIconProps) {
  const { color, icon } = CUISINE_STYLES[cuisine];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color="white" />
    </View>
  );
}
