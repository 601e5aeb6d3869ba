import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DiningCardView } from '@/lib/components/diningCard/DiningCardView';
import { Button, EmptyState, IconButton, NavigationBar, Screen } from '@/lib/components/ui';
import { useUserDiets } from '@/lib/hooks/useUserDiets';

const openDietSheet = () => router.navigate('/diets');

export default function DiningCardScreen() {
  const { t } = useTranslation();
  const { countryCode } = useLocalSearchParams<{ countryCode?: string }>();
  const diets = useUserDiets();
  const hasDiets = diets.length > 0;

  return (
    <Screen>
      <NavigationBar
        title={t('diningCard.title')}
        action={
          hasDiets && (
            <IconButton
              icon="pencil-outline"
              label={t('diningCard.editDiets')}
              onPress={openDietSheet}
            />
          )
        }
      />
      {hasDiets ? (
        <DiningCardView diets={diets} countryCode={countryCode} />
      ) : (
        <EmptyState
          icon="card-text-outline"
          title={t('diningCard.empty.title')}
          message={t('diningCard.empty.message')}
        >
          <Button label={t('diningCard.empty.action')} onPress={openDietSheet} />
        </EmptyState>
      )}
    </Screen>
  );
}
