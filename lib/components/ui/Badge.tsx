import { clsx } from 'clsx';
import { View } from 'react-native';

import type { IconName } from '@/lib/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  /** Replaces `label` for screen readers, where the icon or the tone adds meaning. */
  spokenLabel?: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, spokenLabel, icon, tone = 'neutral' }: BadgeProps) {
  const { background, color } = TONES[tone];

  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1', background)}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} aria-label={spokenLabel} className="shrink">
        {label}
      </Text>
    </View>
  );
}
