import type { Coordinates } from '@/lib/api/schema';
import type { MapViewProps } from '@/lib/services/map/types';
import { CIRCLE_STROKE_WIDTH, MAP_PALETTES, ROUTE_STROKE_WIDTH } from '@/lib/theme/mapStyles';
import { useThemeName } from '@/lib/theme/useColors';

import { getPixelsPerMeter, projectPoint, type Viewport } from './viewport';

const DEVICE_COLOR = '#3B82F6';

/** The searched circle, the route and the device's position. */
export function Shapes({
  circle,
  routePath,
  devicePosition,
  viewport,
}: MapViewProps & { viewport: Viewport }) {
  const palette = MAP_PALETTES[useThemeName()];

  function formatPoint(coordinates: Coordinates): string {
    const { x, y } = projectPoint(coordinates, viewport);
    return `${x},${y}`;
  }

  return (
    <>
      {circle && (
        <circle
          transform={`translate(${formatPoint(circle.center)})`}
          r={circle.radiusM * getPixelsPerMeter(circle.center.lat, viewport)}
          fill={palette.circleFill}
          stroke={palette.circleStroke}
          strokeWidth={CIRCLE_STROKE_WIDTH}
        />
      )}
      {routePath && (
        <polyline
          data-testid="map-route"
          points={routePath.map(formatPoint).join(' ')}
          fill="none"
          stroke={palette.route}
          strokeWidth={ROUTE_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      )}
      {devicePosition && (
        <g transform={`translate(${formatPoint(devicePosition)})`} fill={DEVICE_COLOR}>
          <circle r={22} opacity={0.2} />
          <circle r={7.5} stroke="white" strokeWidth={3} />
        </g>
      )}
    </>
  );
}
