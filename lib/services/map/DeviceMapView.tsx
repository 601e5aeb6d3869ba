import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type NativeMapView from 'react-native-maps';
import { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { GOOGLE_MAP_STYLES } from '@/lib/theme/mapStyles';
import { useThemeName } from '@/lib/theme/useColors';
import { getEnclosingRegion } from '@/lib/utils/mapRegion';

import { toCoordinates, toLatLng, toRegion } from './coordinates';
import { MapShapes } from './MapShapes';
import { getClusterPlaces, PlaceMarker, renderCluster } from './markers';
import type { MapViewProps } from './types';

/** The library rounds the zoom down, so pins merge at 1 to 2 times this many points. */
const CLUSTER_RADIUS = 28;
const CAMERA_ANIMATION_MS = 350;

/** Google's map, on both platforms: its terms allow Places data on no other. */
export function DeviceMapView({
  camera,
  padding,
  places,
  selectedPlaceId,
  devicePosition,
  routePath,
  circle,
  onPlacePress,
  onClusterPress,
  onBackgroundPress,
  onGestureEnd,
}: MapViewProps) {
  const themeName = useThemeName();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() =>
    toRegion(camera.span ? camera : getEnclosingRegion([camera.center])),
  );

  useEffect(() => {
    if (!isReady) return;
    // Android applies a new padding with a camera move, which cancels an animation of that frame.
    const frameId = requestAnimationFrame(() => {
      const map = mapRef.current;
      const duration = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
      if (camera.span) map?.animateToRegion(toRegion(camera), duration);
      // `animateCamera` replaces a duration of 0 with its default.
      else if (isMotionReduced) map?.setCamera({ center: toLatLng(camera.center) });
      else map?.animateCamera({ center: toLatLng(camera.center) }, { duration });
    });
    return () => cancelAnimationFrame(frameId);
  }, [camera, isReady, isMotionReduced]);

  return (
    <ClusteredMapView
      ref={mapRef}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      customMapStyle={GOOGLE_MAP_STYLES[themeName]}
      initialRegion={initialRegion}
      // Android does not apply a padding at once if it is set before its map exists.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      showsUserLocation={devicePosition !== null}
      showsMyLocationButton={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      radius={CLUSTER_RADIUS}
      // The library's layout animation crashes iOS on zoom, and its spiral crashes Android.
      animationEnabled={false}
      spiralEnabled={false}
      preserveClusterPressBehavior
      renderCluster={renderCluster}
      onClusterPress={(_, leaves) => onClusterPress?.(getClusterPlaces(leaves))}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        // A marker's press bubbles up to the map.
        if (nativeEvent.action !== 'marker-press') onBackgroundPress?.();
      }}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) onGestureEnd?.(toCoordinates(region));
      }}
    >
      {/* Always the first child, because the library finds its markers by index. */}
      <MapShapes circle={circle} routePath={routePath} />
      {places.map((place) => (
        <PlaceMarker
          key={place.placeId}
          place={place}
          isSelected={place.placeId === selectedPlaceId}
          coordinate={toLatLng(place)}
          cluster={place.placeId === selectedPlaceId ? false : undefined}
          onPress={onPlacePress}
        />
      ))}
    </ClusteredMapView>
  );
}

const styles = StyleSheet.create({
  // A right-to-left layout would move each marker's view to the map's right edge.
  map: { ...StyleSheet.absoluteFillObject, direction: 'ltr' },
});
