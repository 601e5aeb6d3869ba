import { View } from 'react-native';

import { Icon, Text, type TextColor } from '@/lib/components/ui';
import type { IconName } from '@/lib/theme/icons';

interface FactProps {
  icon: IconName;
  value?: string;
  valueColor?: TextColor;
  caption: string;
}

export function Fact({ icon, value, valueColor, caption }: FactProps) {
  return (
    <View className="min-h-11 max-w-full flex-row items-center gap-2">
      <Icon name={icon} color="muted" />
      <View className="shrink">
        {value ? (
          <Text variant="smallStrong" color={valueColor}>
            {value}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
