import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/lib/components/ui';
import type { IconName } from '@/lib/theme/icons';

const TAB_BAR_HEIGHT = 56;
/** The bar has a fixed height, so its labels grow less than other text. */
const MAX_LABEL_SCALE = 1.2;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
}

export function getTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} size={26} color={focused ? 'accent' : 'muted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="captionStrong"
        color={focused ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </Text>
    ),
  };
}
