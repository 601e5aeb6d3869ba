import { memo } from 'react';
import { Circle, Polyline } from 'react-native-maps';

import { CIRCLE_STROKE_WIDTH, MAP_PALETTES, ROUTE_STROKE_WIDTH } from '@/lib/theme/mapStyles';
import { useThemeName } from '@/lib/theme/useColors';

import { toLatLng } from './coordinates';
import type { MapViewProps } from './types';

export const MapShapes = memo(function MapShapes({
  circle,
  routePath,
}: Pick<MapViewProps, 'circle' | 'routePath'>) {
  const palette = MAP_PALETTES[useThemeName()];

  return (
    <>
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusM}
          fillColor={palette.circleFill}
          strokeColor={palette.circleStroke}
          strokeWidth={CIRCLE_STROKE_WIDTH}
        />
      )}
      {routePath && routePath.length > 1 && (
        <Polyline
          coordinates={routePath.map(toLatLng)}
          strokeColor={palette.route}
          strokeWidth={ROUTE_STROKE_WIDTH}
        />
      )}
    </>
  );
});
