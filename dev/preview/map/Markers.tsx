import type { Place } from '@/lib/api/schema';
import { ClusterPin, getClusterLabel, getPinLabel, PlacePin } from '@/lib/components/map/pins';
import type { MapViewProps } from '@/lib/services/map/types';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { type Point, projectPoint, type Viewport } from './viewport';

const CLUSTER_RADIUS = 40;

interface Cluster extends Point {
  places: [Place, ...Place[]];
  isSelected: boolean;
}

type MarkersProps = MapViewProps & { viewport: Viewport };

function clusterPlaces({ places, selectedPlaceId, viewport }: MarkersProps): Cluster[] {
  const clusters: Cluster[] = [];
  for (const place of places) {
    const { x, y } = projectPoint(place, viewport);
    const isSelected = place.placeId === selectedPlaceId;
    const neighbor = clusters.find(
      (other) => !other.isSelected && Math.hypot(other.x - x, other.y - y) < CLUSTER_RADIUS,
    );
    if (neighbor && !isSelected) neighbor.places.push(place);
    else clusters.push({ x, y, places: [place], isSelected });
  }
  return clusters;
}

export function Markers(props: MarkersProps) {
  const { t } = useTranslation();

  return clusterPlaces(props).map(({ x, y, places, isSelected }) => {
    const [place] = places;
    const isCluster = places.length > 1;
    const transform = [{ translateX: x }, { translateY: y }];

    return (
      <View key={place.placeId} style={[styles.anchor, { transform, zIndex: Number(isSelected) }]}>
        <Pressable
          role="button"
          testID="map-marker"
          aria-label={isCluster ? getClusterLabel(places.length, t) : getPinLabel(place, t)}
          style={styles.marker}
          onPress={() => (isCluster ? props.onClusterPress?.(places) : props.onPlacePress?.(place))}
        >
          {isCluster ? (
            <ClusterPin placeCount={places.length} />
          ) : (
            <PlacePin cuisine={place.cuisine} isSelected={isSelected} />
          )}
        </Pressable>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { borderRadius: '50%' },
});
