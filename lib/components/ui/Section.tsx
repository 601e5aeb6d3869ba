import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="subheading" className="shrink">
          {title}
        </Text>
        {/* The margin cancels a text button's padding, so that its label meets the gutter. */}
        <View className="-mx-3 shrink">{action}</View>
      </View>
      {children}
    </View>
  );
}
