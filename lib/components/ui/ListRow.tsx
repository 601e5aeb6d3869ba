import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'className'> {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  ...props
}: ListRowProps) {
  return (
    <Touchable className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5" {...props}>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}
