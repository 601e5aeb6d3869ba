import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PremiumEntry } from '@/lib/components/premium/PremiumEntry';
import { AboutSection } from '@/lib/components/profile/AboutSection';
import { AccountActions } from '@/lib/components/profile/AccountActions';
import { AccountCard } from '@/lib/components/profile/AccountCard';
import { SavedDietsSection } from '@/lib/components/profile/SavedDietsSection';
import { UnitsSection } from '@/lib/components/profile/UnitsSection';
import { Screen, Text } from '@/lib/components/ui';

export default function ProfileScreen() {
  const { t } = useTranslation();

  return (
    <Screen hasTabBar>
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-6 pt-3">
        <Text role="heading" variant="title">
          {t('profile.title')}
        </Text>
        <AccountCard />
        <PremiumEntry />
        <SavedDietsSection />
        <UnitsSection />
        <AboutSection />
        <AccountActions />
      </ScrollView>
    </Screen>
  );
}
