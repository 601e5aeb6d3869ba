import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import type { IconName } from '@/lib/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ReactNode;
  className?: string;
}

/** An inline notice, announced to screen readers when it appears. */
export function Banner({ icon, title, message, tone = 'warning', action, className }: BannerProps) {
  const { background, color } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(title);

  return (
    <View className={clsx('flex-row items-center gap-3 rounded-xl px-3', background, className)}>
      <Icon name={icon} color={color} />
      <View className="flex-1 py-2.5">
        <Text variant="smallStrong" color={color}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {isLargeText && action}
      </View>
      {!isLargeText && action}
    </View>
  );
}
