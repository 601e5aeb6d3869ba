import { useTranslation } from 'react-i18next';

import { PlaceSheet } from '@/lib/components/forms/PlaceSheet';
import { VisitForm } from '@/lib/components/visit/VisitForm';

/** The I Ate Here sheet. */
export default function VisitSheet() {
  const { t } = useTranslation();
  return (
    <PlaceSheet title={t('visit.title')} renderForm={(place) => <VisitForm place={place} />} />
  );
}
