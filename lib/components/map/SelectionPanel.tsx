import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { CompactPlaceCard } from '@/lib/components/place/CompactPlaceCard';
import { IconButton, Text } from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { FLOATING_STYLE } from '@/lib/theme/mapStyles';

interface SelectionPanelProps {
  places: Place[];
  onClose: () => void;
}

/** The mini card of a pin, or the cards of the places that share one site. */
export function SelectionPanel({ places, onClose }: SelectionPanelProps) {
  const { t } = useTranslation();
  const isList = places.length > 1;
  const title = t('map.clusterTitle', { count: places.length });
  useAnnouncement(isList ? title : t('map.selected', { name: places[0]?.name }));

  return (
    <View className="shrink rounded-2xl bg-surface" style={FLOATING_STYLE}>
      {isList && (
        <View className="flex-row items-center gap-3 px-3.5">
          <Text role="heading" variant="bodyStrong" className="flex-1">
            {title}
          </Text>
          <IconButton
            icon="close"
            color="muted"
            label={t('common.close')}
            className="-mx-2.5"
            onPress={onClose}
          />
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        className="grow-0 rounded-2xl"
        contentContainerClassName={isList ? 'gap-2 px-2 pb-2' : undefined}
      >
        {places.map((place) => (
          <CompactPlaceCard key={place.placeId} place={place} />
        ))}
      </ScrollView>
    </View>
  );
}
