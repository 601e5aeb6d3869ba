import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
import type { IconName } from '@/lib/theme/icons';

import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

/** Fills the free space of a screen that has no content, and scrolls when that is too small. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  const isCompact = useIsCompactScreen();
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-gutter py-3"
    >
      <IconTile icon={icon} tone={tone} size={isCompact ? 'medium' : 'large'} />
      <Text
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        className="mt-3 text-center"
      >
        {title}
      </Text>
      <Text
        variant={isCompact ? 'small' : 'body'}
        color="muted"
        className="mt-1.5 max-w-xs text-center"
      >
        {message}
      </Text>
      <View className={clsx('w-full max-w-sm', isCompact ? 'mt-3 gap-1.5' : 'mt-5 gap-3')}>
        {children}
      </View>
    </ScrollView>
  );
}
