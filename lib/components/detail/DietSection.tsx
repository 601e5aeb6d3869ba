import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { DietDisclaimer } from '@/lib/components/place/DietDisclaimer';
import { Banner, ListCard, NoteCard, Section } from '@/lib/components/ui';
import { useUserDiets } from '@/lib/hooks/useUserDiets';
import { formatDietList } from '@/lib/i18n/format';
import { matchesDiet } from '@/lib/utils/diets';
import { listDisplayedTags } from '@/lib/utils/dietTags';

import { DietTagRow } from './DietTagRow';

export function DietSection({ place }: { place: Place }) {
  const { t } = useTranslation();
  const userDiets = useUserDiets();
  const tags = listDisplayedTags(place.dietTags, userDiets);
  // A link or a favorite can open a place that the user's search would leave out.
  const unmatchedDiets = userDiets.filter((diet) => !matchesDiet(place, diet));

  return (
    <Section title={t('detail.diets.title')}>
      <View className="gap-2.5">
        {unmatchedDiets.length > 0 && (
          <Banner
            icon="alert-outline"
            title={t('detail.diets.mismatchTitle')}
            message={t('detail.diets.mismatchMessage', { diets: formatDietList(unmatchedDiets) })}
          />
        )}
        {tags.length === 0 ? (
          <NoteCard icon="tag-outline" message={t('detail.diets.empty')} />
        ) : (
          <ListCard>
            {tags.map((tag) => (
              <DietTagRow key={tag.diet} tag={tag} />
            ))}
          </ListCard>
        )}
        <DietDisclaimer />
      </View>
    </Section>
  );
}
