import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DinerPhoto, Place } from '@/lib/api/schema';
import { DinerPhotoStrip } from '@/lib/components/dinerPhotos/DinerPhotoStrip';
import { DiningCardButton } from '@/lib/components/diningCard/DiningCardButton';
import { DietDisclaimer } from '@/lib/components/place/DietDisclaimer';
import { NoteCard, Section } from '@/lib/components/ui';
import { QueuedVisitNote } from '@/lib/components/visit/QueuedVisitNote';
import { useUserDiets } from '@/lib/hooks/useUserDiets';
import { listDisplayedTags } from '@/lib/utils/dietTags';

import { DietTagList } from './DietTagList';

interface DietSectionProps {
  place: Place;
  dinerPhotos: DinerPhoto[];
}

export function DietSection({ place, dinerPhotos }: DietSectionProps) {
  const { t } = useTranslation();
  const userDiets = useUserDiets();
  const tags = listDisplayedTags(place.dietTags, userDiets);

  return (
    <Section
      title={t('detail.diets.title')}
      action={<DiningCardButton countryCode={place.countryCode} />}
    >
      <View className="gap-2.5">
        {tags.length === 0 ? (
          <NoteCard icon="tag-outline" message={t('detail.diets.empty')} />
        ) : (
          <DietTagList tags={tags} userDiets={userDiets} />
        )}
        <QueuedVisitNote placeId={place.placeId} />
        <DietDisclaimer />
        {dinerPhotos.length > 0 && <DinerPhotoStrip placeId={place.placeId} photos={dinerPhotos} />}
      </View>
    </Section>
  );
}
