import { View } from 'react-native';

import { IconTile, Text } from '@/lib/components/ui';
import type { IconName } from '@/lib/theme/icons';

interface StepRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function StepRow({ icon, title, subtitle }: StepRowProps) {
  return (
    <View accessible testID="route-step" className="flex-row items-center gap-3 px-3.5 py-3">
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
