import { View } from 'react-native';

import { GradientTile, Icon, Text } from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
import type { IconName } from '@/lib/theme/icons';

interface PaywallHeaderProps {
  icon?: IconName;
  title: string;
  message: string;
}

export function PaywallHeader({ icon, title, message }: PaywallHeaderProps) {
  const isCompact = useIsCompactScreen();
  useAnnouncement(title);

  return (
    <View className="items-center pt-2.5">
      {icon && (
        <View className="mb-3 mt-1">
          <GradientTile>
            <Icon name={icon} size={38} color="white" />
          </GradientTile>
        </View>
      )}
      {/* The padding keeps a long title clear of the close button. */}
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        className={icon ? 'text-center' : 'px-9 text-center'}
      >
        {title}
      </Text>
      <Text variant={isCompact ? 'small' : 'body'} color="muted" className="mt-0.5 text-center">
        {message}
      </Text>
    </View>
  );
}
