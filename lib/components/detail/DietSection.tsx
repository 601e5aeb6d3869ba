import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { DietDisclaimer } from '@/lib/components/place/DietDisclaimer';
import { ListCard, NoteCard, Section } from '@/lib/components/ui';
import { useUserDiets } from '@/lib/hooks/useUserDiets';
import { listDisplayedTags } from '@/lib/utils/dietTags';

import { DietTagRow } from './DietTagRow';

export function DietSection({ place }: { place: Place }) {
  const { t } = useTranslation();
  const userDiets = useUserDiets();
  const tags = listDisplayedTags(place.dietTags, userDiets);

  return (
    <Section title={t('detail.diets.title')}>
      <View className="gap-2.5">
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
