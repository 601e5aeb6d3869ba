import { View } from 'react-native';

import { IconTile, Text } from '@/lib/components/ui';
import type { IconName } from '@/lib/theme/icons';

interface StepRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** False inside a button, which TalkBack would otherwise leave without a name. */
  accessible?: boolean;
}

export function StepRow({ icon, title, subtitle, accessible = true }: StepRowProps) {
  return (
    <View
      accessible={accessible}
      testID="route-step"
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== '' && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
