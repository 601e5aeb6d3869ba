import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Diet } from '@/lib/api/schema';
import { DietGrid } from '@/lib/components/diets/DietGrid';
import { Button, Sheet } from '@/lib/components/ui';
import { updatePreferences, useSavedDiets } from '@/lib/stores/preferencesStore';
import { goBack } from '@/lib/utils/navigation';

/** Diets change only on Save, so that a stray tap cannot alter them on every device. */
export default function DietsSheet() {
  const { t } = useTranslation();
  const savedDiets = useSavedDiets();
  const [draftDiets, setDraftDiets] = useState<Diet[] | null>(null);

  function handleSave() {
    if (draftDiets) updatePreferences({ diets: draftDiets });
    goBack();
  }

  return (
    <Sheet title={t('profile.diets.title')} subtitle={t('onboarding.message')}>
      <ScrollView contentContainerClassName="px-gutter py-2">
        <DietGrid diets={draftDiets ?? savedDiets} onChange={setDraftDiets} />
      </ScrollView>
      <View className="px-gutter py-3">
        <Button label={t('profile.diets.save')} onPress={handleSave} />
      </View>
    </Sheet>
  );
}
