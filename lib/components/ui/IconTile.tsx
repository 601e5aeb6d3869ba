import { clsx } from 'clsx';
import { View } from 'react-native';

import type { IconName } from '@/lib/theme/icons';

import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

const SIZES = {
  medium: { classes: 'h-10 w-10 rounded-xl', iconSize: 21 },
  large: { classes: 'h-20 w-20 rounded-3xl', iconSize: 40 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps) {
  const { background, color } = TONES[tone];

  return (
    <View className={clsx('items-center justify-center', SIZES[size].classes, background)}>
      <Icon name={icon} size={SIZES[size].iconSize} color={color} />
    </View>
  );
}
