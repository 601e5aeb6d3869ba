import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Favorite } from '@/lib/api/schema';
import { Button, Chip, Dialog, TextField } from '@/lib/components/ui';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { updateFavorite, useFavorites } from '@/lib/stores/favoritesStore';
import { collapseWhitespace, countCharacters } from '@/lib/utils/text';
import { getTripKey, groupByTrip, MAX_TRIP_LABEL_LENGTH } from '@/lib/utils/trips';

/** Moves `favorite` to an existing trip, to a new one, or out of its trip. */
export function TripForm({ favorite }: { favorite: Favorite }) {
  const { t } = useTranslation();
  const favorites = useFavorites();
  const labels = useMemo(
    () => groupByTrip(favorites).flatMap((trip) => trip.label ?? []),
    [favorites],
  );
  const [text, setText] = useState('');
  const newLabel = collapseWhitespace(text);
  const isTooLong = countCharacters(newLabel) > MAX_TRIP_LABEL_LENGTH;
  const isValid = newLabel !== '' && !isTooLong;
  const { closeAfterSave, dialogProps } = useDiscardGuard(newLabel !== '');

  function selectTrip(tripLabel: string | null) {
    if (tripLabel !== favorite.tripLabel) updateFavorite({ ...favorite, tripLabel });
    closeAfterSave();
  }

  function handleSubmit() {
    const existingLabel = labels.find((label) => getTripKey(label) === getTripKey(newLabel));
    if (isValid) selectTrip(existingLabel ?? newLabel);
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
      <TextField
        autoFocus={labels.length === 0}
        returnKeyType="done"
        label={t('favorites.trip.fieldLabel')}
        placeholder={t('favorites.trip.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        error={
          isTooLong ? t('common.textTooLong', { maxLength: MAX_TRIP_LABEL_LENGTH }) : undefined
        }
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
