import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { PhotoField } from '@/lib/components/dinerPhotos/PhotoField';
import { PhotoForm } from '@/lib/components/dinerPhotos/PhotoForm';
import { SheetForm } from '@/lib/components/forms/SheetForm';
import { DietDisclaimer } from '@/lib/components/place/DietDisclaimer';
import { Banner } from '@/lib/components/ui';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { usePhotoUpload } from '@/lib/hooks/usePhotoUpload';
import { useVisitDraft } from '@/lib/hooks/useVisitDraft';
import { useServices } from '@/lib/services/services';

import { OtherDiets } from './OtherDiets';
import { StarInput } from './StarInput';
import { VoteRow } from './VoteRow';

export function VisitForm({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const draft = useVisitDraft(place);
  const upload = usePhotoUpload(place.placeId);
  const scrollRef = useRef<ScrollView>(null);
  const [isValidated, setIsValidated] = useState(false);
  const [isQueued, setIsQueued] = useState(false);
  const exit = useFormExit(upload.photo !== null || (draft.isDirty && !isQueued));

  function validateForm() {
    setIsValidated(true);
    if (draft.stars === null) scrollRef.current?.scrollTo({ y: 0 });
    return draft.stars;
  }

  // The answers are queued before the upload starts, so that its failure cannot lose them.
  function handleSubmit(stars: number) {
    draft.submitDraft(stars);
    if (!upload.photo) return exit.closeWithToast(isOnline ? t('visit.sent') : t('visit.queued'));
    setIsQueued(true);
    upload.startUpload(upload.photo, {
      onSuccess: () => exit.closeWithToast(t('dinerPhotos.sent')),
    });
  }

  if (isQueued) {
    return (
      <PhotoForm upload={upload} exit={exit}>
        <Banner icon="check-circle" tone="success" title={t('visit.saved')} />
      </PhotoForm>
    );
  }

  return (
    <SheetForm
      name="visit"
      exit={exit}
      scrollRef={scrollRef}
      validateForm={validateForm}
      onSubmit={handleSubmit}
    >
      <StarInput
        stars={draft.stars}
        hasError={isValidated && draft.stars === null}
        onChange={(stars) => {
          void haptics.playImpact();
          draft.setStars(stars);
        }}
      />
      {draft.rows.map((row) => (
        <VoteRow
          key={row.diet}
          {...row}
          onChange={(vote) => {
            void haptics.playImpact();
            draft.setVote(row.diet, vote);
          }}
        />
      ))}
      <OtherDiets listedDiets={draft.rows.map(({ diet }) => diet)} onAdd={draft.addDiet} />
      <PhotoField isOptional upload={upload} onReveal={() => scrollRef.current?.scrollToEnd()} />
      <DietDisclaimer />
    </SheetForm>
  );
}
