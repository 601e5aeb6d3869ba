import { Redirect, Tabs, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTabOptions, useTabBarOptions } from '@/lib/components/app/tabBar';
import { useOnboardingStore } from '@/lib/stores/onboardingStore';

export default function TabsLayout() {
  const { t } = useTranslation();
  const screenOptions = useTabBarOptions();
  const isOnboarded = useOnboardingStore((state) => state.isComplete);
  const navigation = useNavigation();
  // A link that starts the app mounts the tabs beneath its screen. Back then goes to Explore, and
  // onboarding waits for the next ordinary start.
  const [isStartedByLink] = useState(() => !navigation.isFocused());
  if (!isOnboarded && !isStartedByLink) return <Redirect href="/onboarding" />;

  return (
    <Tabs screenOptions={screenOptions}>
      <Tabs.Screen
        name="index"
        options={getTabOptions(t('explore.tab'), 'compass-outline', 'compass')}
      />
      <Tabs.Screen
        name="favorites"
        options={getTabOptions(t('favorites.title'), 'heart-outline', 'heart')}
      />
      <Tabs.Screen
        name="profile"
        options={getTabOptions(t('profile.title'), 'account-outline', 'account')}
      />
    </Tabs>
  );
}
