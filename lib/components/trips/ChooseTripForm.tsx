import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Favorite } from '@/lib/api/schema';
import { Button, Chip, Dialog } from '@/lib/components/ui';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useTrips } from '@/lib/hooks/useTrips';
import { setTripLabel } from '@/lib/stores/favoritesStore';
import { findTrip, getTripKey, parseTripLabel } from '@/lib/utils/trips';

import { TripLabelField } from './TripLabelField';

/** Moves `favorite` to an existing trip, to a new one, or out of its trip. */
export function ChooseTripForm({ favorite }: { favorite: Favorite }) {
  const { t } = useTranslation();
  const trips = useTrips();
  const labels = trips.map((trip) => trip.label);
  const [text, setText] = useState('');
  const { label: newLabel, isValid } = parseTripLabel(text);
  const { closeAfterSave, dialogProps } = useDiscardGuard(newLabel !== '');

  function selectTrip(tripLabel: string | null) {
    if (tripLabel !== favorite.tripLabel) setTripLabel([favorite.placeId], tripLabel);
    closeAfterSave();
  }

  function handleSubmit() {
    if (isValid) selectTrip(findTrip(trips, newLabel)?.label ?? newLabel);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 px-gutter pb-4 pt-2"
    >
      {labels.length > 0 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {[...labels, null].map((label) => (
            <Chip
              key={getTripKey(label)}
              role="radio"
              variant="outlined"
              label={label ?? t('favorites.trip.none')}
              icon={label === null ? undefined : 'bag-suitcase'}
              isSelected={getTripKey(label) === getTripKey(favorite.tripLabel)}
              onPress={() => selectTrip(label)}
            />
          ))}
        </View>
      )}
      <TripLabelField
        autoFocus={labels.length === 0}
        label={t('favorites.trip.fieldLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('favorites.trip.create')} disabled={!isValid} onPress={handleSubmit} />
      <Dialog
        title={t('favorites.trip.discardTitle')}
        message={t('favorites.trip.discardMessage')}
        confirmLabel={t('favorites.trip.discard')}
        {...dialogProps}
      />
    </ScrollView>
  );
}
