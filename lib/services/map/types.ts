import type { Coordinates, Place } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/utils/mapRegion';

/** A region to fit, or a point to centre on at the current zoom. */
export type MapCamera = MapRegion | { center: Coordinates; span?: undefined };

export interface MapCircle {
  center: Coordinates;
  radiusM: number;
}

export interface MapViewProps {
  /** The map moves each time that this is another object. The user may move it in between. */
  camera: MapCamera;
  /** The heights that other content covers. The camera and Google's logo stay between them. */
  padding: { top: number; bottom: number };
  places: Place[];
  /** This place's pin is larger, and never part of a cluster. */
  selectedPlaceId?: string;
  devicePosition: Coordinates | null;
  routePath?: Coordinates[];
  circle?: MapCircle;
  /** Every pin re-renders when this function changes. */
  onPlacePress?: (place: Place) => void;
  onClusterPress?: (places: Place[]) => void;
  onBackgroundPress?: () => void;
  /** Called when the map stops after a pan or zoom by the user, and not after a `camera` move. */
  onGestureEnd?: (center: Coordinates) => void;
}
