import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompactPlaceCard } from '@/lib/components/place/CompactPlaceCard';
import type { AccessibilityActionProps } from '@/lib/components/place/PlaceCardFrame';
import { IconButton } from '@/lib/components/ui';
import { useSavedPlacesStore } from '@/lib/stores/savedPlacesStore';

import { openTripSheet, removePlace } from './favoriteActions';
import { SwipeToRemove } from './SwipeToRemove';
import { UnavailablePlaceCard } from './UnavailablePlaceCard';

export const FavoriteRow = memo(function FavoriteRow({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const savedPlace = useSavedPlacesStore((state) => state[placeId]);
  const name = savedPlace?.place?.name ?? t('favorites.unnamedPlace');
  const removeLabel = t('favorites.remove');
  const handleRemove = () => removePlace(placeId, name);
  const actionProps: AccessibilityActionProps = {
    // VoiceOver speaks an action's name, and TalkBack its label.
    accessibilityActions: [{ name: removeLabel, label: removeLabel }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === removeLabel) handleRemove();
    },
  };

  return (
    <View testID="favorite-row" className="px-gutter pb-2.5">
      <SwipeToRemove itemKey={placeId} onRemove={handleRemove}>
        {(isSwiped) =>
          savedPlace?.place && !savedPlace.isRetired ? (
            <CompactPlaceCard
              place={savedPlace.place}
              isPressIgnored={isSwiped}
              action={
                <IconButton
                  icon="bag-suitcase-outline"
                  color="accent"
                  label={t('favorites.chooseTripFor', { name })}
                  onPress={() => openTripSheet(placeId)}
                />
              }
              {...actionProps}
            />
          ) : (
            <UnavailablePlaceCard
              name={name}
              isRetired={savedPlace?.isRetired ?? false}
              onRemove={handleRemove}
              {...actionProps}
            />
          )
        }
      </SwipeToRemove>
    </View>
  );
});
