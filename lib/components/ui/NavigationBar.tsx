import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_HEADER_SCALE } from '@/lib/theme/typography';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  action?: ReactNode;
}

export function NavigationBar({ title, action }: NavigationBarProps) {
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <BackButton />
      {title ? (
        <Text
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={MAX_HEADER_SCALE}
          numberOfLines={2}
          className="flex-1 text-center"
        >
          {title}
        </Text>
      ) : null}
      <View className="min-w-11">{action}</View>
    </View>
  );
}
