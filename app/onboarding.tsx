import { Image } from 'expo-image';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Diet } from '@/lib/api/schema';
import { DietGrid } from '@/lib/components/diets/DietGrid';
import { Button, GlowBackground, GradientTile, Screen, Text } from '@/lib/components/ui';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
import { useServices } from '@/lib/services/services';
import { requestLocation } from '@/lib/stores/locationStore';
import { completeOnboarding, useOnboardingStore } from '@/lib/stores/onboardingStore';
import { updatePreferences, useSavedDiets } from '@/lib/stores/preferencesStore';
import { hasSameDiets } from '@/lib/utils/diets';

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { location } = useServices();
  const isComplete = useOnboardingStore((state) => state.isComplete);
  // A link defers onboarding, so the user may have saved diets already.
  const savedDiets = useSavedDiets();
  const [draftDiets, setDraftDiets] = useState<Diet[] | null>(null);
  const isCompact = useIsCompactScreen();
  if (isComplete) return <Redirect href="/" />;

  function handleContinue() {
    if (draftDiets && !hasSameDiets(draftDiets, savedDiets)) {
      updatePreferences({ diets: draftDiets });
    }
    void requestLocation(location);
    completeOnboarding();
  }

  return (
    <Screen background={<GlowBackground />}>
      <ScrollView contentContainerClassName="px-gutter">
        {!isCompact && (
          <View className="mt-9">
            <GradientTile>
              <Image
                source={require('@/assets/images/mark.svg')}
                style={{ width: 46, height: 46 }}
              />
            </GradientTile>
          </View>
        )}
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          className={isCompact ? 'mt-3' : 'mt-5'}
        >
          {/* One line leaves room for all eight diets on a short phone. */}
          {isCompact ? t('onboarding.title').replace('\n', ' ') : t('onboarding.title')}
        </Text>
        <Text
          variant={isCompact ? 'small' : 'body'}
          color="muted"
          className={isCompact ? 'mb-4 mt-1' : 'mb-5 mt-2'}
        >
          {t('onboarding.message')}
        </Text>
        <DietGrid diets={draftDiets ?? savedDiets} onChange={setDraftDiets} />
      </ScrollView>
      <View className="gap-3 px-gutter py-3">
        <Text variant="caption" color="muted" className="text-center">
          {t('onboarding.locationNotice')}
        </Text>
        <Button label={t('onboarding.continue')} onPress={handleContinue} />
      </View>
    </Screen>
  );
}
