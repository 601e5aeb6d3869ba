import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/lib/components/ui';
import { MAX_TRIP_LABEL_LENGTH, parseTripLabel } from '@/lib/utils/trips';

export function TripLabelField(props: ComponentProps<typeof TextField>) {
  const { t } = useTranslation();
  const { isTooLong } = parseTripLabel(props.value);

  return (
    <TextField
      returnKeyType="done"
      placeholder={t('favorites.trip.placeholder')}
      error={isTooLong ? t('common.textTooLong', { maxLength: MAX_TRIP_LABEL_LENGTH }) : undefined}
      {...props}
    />
  );
}
