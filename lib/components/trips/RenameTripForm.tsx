import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner, Button, Dialog } from '@/lib/components/ui';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useTrips } from '@/lib/hooks/useTrips';
import { setTripLabel } from '@/lib/stores/favoritesStore';
import { showToast } from '@/lib/stores/toastStore';
import { findTrip, type NamedTrip, parseTripLabel } from '@/lib/utils/trips';

import { TripLabelField } from './TripLabelField';

/** Renames `trip`. The name of another trip merges it into that one. */
export function RenameTripForm({ trip }: { trip: NamedTrip }) {
  const { t } = useTranslation();
  const otherTrips = useTrips().filter((otherTrip) => otherTrip.label !== trip.label);
  const [text, setText] = useState(trip.label);
  const { label, isValid } = parseTripLabel(text);
  const mergeTarget = findTrip(otherTrips, label);
  const isChanged = label !== trip.label;
  const { closeAfterSave, dialogProps } = useDiscardGuard(isChanged && label !== '');

  function handleSubmit() {
    if (!isValid) return;
    const placeIds = trip.favorites.map(({ placeId }) => placeId);
    if (isChanged) setTripLabel(placeIds, mergeTarget?.label ?? label);
    // Unlike a rename, a merge cannot be reversed by renaming again.
    if (mergeTarget) {
      showToast({
        message: t('trips.rename.merged', { label: mergeTarget.label }),
        action: { label: t('favorites.undo'), onPress: () => setTripLabel(placeIds, trip.label) },
      });
    }
    closeAfterSave();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 px-gutter pb-4 pt-2"
    >
      <TripLabelField
        autoFocus
        selectTextOnFocus
        label={t('trips.rename.fieldLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      {mergeTarget && (
        <Banner
          icon="call-merge"
          tone="accent"
          title={t('trips.rename.mergeTitle', { label: mergeTarget.label })}
          message={t('trips.rename.mergeMessage', { count: trip.favorites.length })}
        />
      )}
      <Button
        label={mergeTarget ? t('trips.rename.merge') : t('trips.rename.save')}
        disabled={!isValid}
        onPress={handleSubmit}
      />
      <Dialog
        title={t('trips.rename.discardTitle')}
        message={t('favorites.trip.discardMessage')}
        confirmLabel={t('favorites.trip.discard')}
        {...dialogProps}
      />
    </ScrollView>
  );
}
