import { openExplore } from './explore';
import { transformResponses } from './network';

const STEPS = [
  { maneuver: 'DEPART', instruction: 'Head north on Rue du Renard', distanceM: 120 },
  { maneuver: 'TURN_RIGHT', instruction: 'Turn right onto Rue de la Verrerie', distanceM: 260 },
  { maneuver: 'TURN_SLIGHT_LEFT', instruction: 'Slight left onto Rue des Archives', distanceM: 90 },
  {
    maneuver: 'TURN_LEFT',
    instruction: 'Turn left onto Rue Rambuteau\nDestination will be on the right',
    distanceM: 40,
  },
];

/** Opens Directions to the fourth nearest vegan place, and returns that place. */
export async function openDirections(page) {
  const { places } = await openExplore(page, ['Vegan']);
  await page.goto(`/p/${places[3].placeId}/directions`);
  return places[3];
}

/** Adds steps to each route, as the server does for a Premium user. */
export function stubRouteSteps(page) {
  return transformResponses(page, '/directions?*', ({ route }) => ({
    route: { ...route, steps: STEPS, stepCount: STEPS.length },
  }));
}
