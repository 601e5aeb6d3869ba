import { clsx } from 'clsx';
import { type ReactNode, useCallback, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { IconButton } from '@/lib/components/ui';
import { useBackAction } from '@/lib/hooks/useBackAction';
import { getDirection } from '@/lib/i18n';
import type { MapCamera, MapViewProps } from '@/lib/services/map/types';
import { useServices } from '@/lib/services/services';
import { useLocationStore } from '@/lib/stores/locationStore';
import { FLOATING_STYLE } from '@/lib/theme/mapStyles';
import { getClusterRegion } from '@/lib/utils/mapRegion';

import { SelectionPanel } from './SelectionPanel';

/** The height of one control. It is constant, because a change of padding shifts the map. */
const TOP_PADDING = 48;
/** The recenter button and its bottom margin. */
const RECENTER_HEIGHT = 60;

interface PlaceMapProps extends Pick<
  MapViewProps,
  'places' | 'camera' | 'circle' | 'onGestureEnd'
> {
  recenterLabel: string;
  onRecenter: () => void;
  onCameraChange: (camera: MapCamera) => void;
  /** The parent's bottom padding. The map extends into it, and the controls stay above it. */
  bottomInset?: number;
  /** Floats at the top of the map. */
  children?: ReactNode;
  /** Follows `children` while nothing is selected. On a small map it would cover the selected pin. */
  summary?: ReactNode;
}

/** A map of `places` on which a pin opens its card, and a cluster zooms in or lists its places. */
export function PlaceMap({
  places,
  recenterLabel,
  onRecenter,
  onCameraChange,
  bottomInset = 0,
  children,
  summary,
  ...mapProps
}: PlaceMapProps) {
  const { MapView } = useServices();
  const devicePosition = useLocationStore((state) => state.position);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [panelHeight, setPanelHeight] = useState(0);
  const [canFitRecenter, setCanFitRecenter] = useState(true);
  const selectedPlaces = places.filter((place) => selectedIds.includes(place.placeId));
  const [firstPlace] = selectedPlaces;
  const isListOpen = selectedPlaces.length > 1;

  const selectPlace = useCallback((place: Place) => setSelectedIds([place.placeId]), []);
  const clearSelection = () => setSelectedIds([]);
  useBackAction(firstPlace !== undefined, clearSelection);
  // A place that a filter removed must not come back selected.
  if (selectedIds.length > 0 && !firstPlace) clearSelection();

  function handleClusterPress(clusterPlaces: Place[]) {
    const region = getClusterRegion(clusterPlaces);
    setSelectedIds(region ? [] : clusterPlaces.map((place) => place.placeId));
    if (region) onCameraChange(region);
  }

  function handlePanelLayout({ nativeEvent }: LayoutChangeEvent, center: Place) {
    setPanelHeight(nativeEvent.layout.height);
    onCameraChange({ center });
  }

  return (
    <View className="flex-1 overflow-hidden" style={{ marginBottom: -bottomInset }}>
      <MapView
        {...mapProps}
        places={places}
        selectedPlaceId={isListOpen ? undefined : firstPlace?.placeId}
        devicePosition={devicePosition}
        padding={{ top: TOP_PADDING, bottom: bottomInset + (firstPlace ? panelHeight : 0) }}
        onPlacePress={selectPlace}
        onClusterPress={handleClusterPress}
        onBackgroundPress={clearSelection}
      />
      <View
        className="absolute inset-x-0 top-1.5"
        style={[styles.overlay, { bottom: bottomInset }]}
      >
        <View className="shrink" style={styles.overlay}>
          {children}
          {!firstPlace && summary}
        </View>
        <View
          testID="map-free-area"
          className="flex-1 justify-end"
          style={styles.overlay}
          onLayout={({ nativeEvent }) =>
            setCanFitRecenter(nativeEvent.layout.height >= RECENTER_HEIGHT)
          }
        >
          {canFitRecenter && !isListOpen && (
            <IconButton
              icon="crosshairs-gps"
              label={recenterLabel}
              // On the right in both directions, because Google's logo must stay visible on the left.
              className={clsx(
                'm-3.5 rounded-full border border-border bg-card',
                getDirection() === 'rtl' ? 'self-start' : 'self-end',
              )}
              style={FLOATING_STYLE}
              onPress={() => {
                clearSelection();
                onRecenter();
              }}
            />
          )}
        </View>
        {firstPlace && (
          <View
            // Each selection is laid out, and centred in the space that its panel leaves.
            key={selectedIds.join()}
            testID="map-selection"
            className="max-h-[72%] px-3.5 pb-3.5"
            onLayout={(event) => handlePanelLayout(event, firstPlace)}
          >
            <SelectionPanel places={selectedPlaces} onClose={clearSelection} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
});
