import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, type LatLng, type MapMarkerProps, Marker } from 'react-native-maps';

import type { Place } from '@/lib/api/schema';
import { ClusterPin, getClusterLabel, getPinLabel, PlacePin } from '@/lib/components/map/pins';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_MS = 500;
const Z_INDEXES = { place: 1, cluster: 2, selectedPlace: 3 };

/**
 * Google's map draws a marker's view as a bitmap, and redraws it on every frame while it tracks
 * changes. Tracking stops once the view is drawn, so a marker needs another key to change its look.
 */
function BitmapMarker({ children, ...props }: MapMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker testID="map-marker" anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} {...props}>
      {children}
      {/* Screen readers speak only `title`. This replaces the bubble that would display it. */}
      <Callout tooltip>
        <View collapsable={false} className="h-px w-px" />
      </Callout>
    </Marker>
  );
}

interface PlaceMarkerProps {
  place: Place;
  isSelected: boolean;
  onPress?: (place: Place) => void;
  /** The clustering map reads `coordinate` and `cluster` from its direct children. */
  coordinate: LatLng;
  /** Keeps the pin out of clusters. `true` would make the library drop it from a cluster's leaves. */
  cluster?: false;
}

export const PlaceMarker = memo(
  function PlaceMarker({ place, isSelected, coordinate, onPress }: PlaceMarkerProps) {
    const { t } = useTranslation();

    return (
      <BitmapMarker
        key={`${place.cuisine}:${isSelected}`}
        coordinate={coordinate}
        title={getPinLabel(place, t)}
        zIndex={isSelected ? Z_INDEXES.selectedPlace : Z_INDEXES.place}
        onPress={() => onPress?.(place)}
      >
        <PlacePin cuisine={place.cuisine} isSelected={isSelected} />
      </BitmapMarker>
    );
  },
  (previous, next) =>
    previous.place === next.place &&
    previous.isSelected === next.isSelected &&
    previous.onPress === next.onPress,
);

/** What the clustering map passes to `renderCluster`. */
interface Cluster {
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
  onPress: () => void;
}

function ClusterMarker({ geometry, properties, onPress }: Cluster) {
  const { t } = useTranslation();
  const [longitude, latitude] = geometry.coordinates;

  return (
    <BitmapMarker
      coordinate={{ latitude, longitude }}
      title={getClusterLabel(properties.point_count, t)}
      zIndex={Z_INDEXES.cluster}
      onPress={onPress}
    >
      <ClusterPin placeCount={properties.point_count} />
    </BitmapMarker>
  );
}

export function renderCluster(cluster: Cluster) {
  // The library renumbers every cluster when one pin changes, so its id would remount them all.
  const key = [...cluster.geometry.coordinates, cluster.properties.point_count].join();
  return <ClusterMarker key={key} {...cluster} />;
}

/** Each leaf of a cluster is a GeoJSON feature that holds the props of its `PlaceMarker`. */
export function getClusterPlaces(leaves: unknown[] = []): Place[] {
  return (leaves as { properties: PlaceMarkerProps }[]).map((leaf) => leaf.properties.place);
}
