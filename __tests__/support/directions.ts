import { renderApp } from './app';
import { buildRoute } from './builders';
import { fireMapEvent } from './map';
import { stubPlaceDetail } from './places';

export const DIRECTIONS_URL = '/p/Maison-Zaatar/directions';

export const PREMIUM_ROUTE = buildRoute({
  stepCount: 2,
  steps: [
    { instruction: 'Head along Rue Vieille', maneuver: 'DEPART', distanceM: 160 },
    { instruction: 'Turn right onto Rue des Tilleuls', maneuver: 'TURN_RIGHT', distanceM: 150 },
  ],
});

/** Launches the app on Directions to a place with `placeOverrides`. */
export async function renderDirections(placeOverrides = {}, options = {}) {
  stubPlaceDetail(placeOverrides);
  await renderApp({ url: DIRECTIONS_URL, ...options });
  await fireMapEvent('mapReady');
}
