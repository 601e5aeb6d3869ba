import { Redirect, Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getTabOptions, useTabBarOptions } from '@/lib/components/app/tabBar';
import { useOnboardingStore } from '@/lib/stores/onboardingStore';

export default function TabsLayout() {
  const { t } = useTranslation();
  const screenOptions = useTabBarOptions();
  const isOnboarded = useOnboardingStore((state) => state.isComplete);
  if (!isOnboarded) return <Redirect href="/onboarding" />;

  return (
    <Tabs screenOptions={screenOptions}>
      <Tabs.Screen
        name="index"
        options={getTabOptions(t('explore.tab'), 'compass-outline', 'compass')}
      />
    </Tabs>
  );
}
