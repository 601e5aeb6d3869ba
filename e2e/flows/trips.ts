import { openTab } from './account';
import { pressControl } from './controls';
import { openExplore, waitForSearch } from './explore';
import { addToNewTrip, pressHeart } from './favorites';

export const TRIP_LABEL = 'Tokyo in April';

/** Saves three places in Tokyo to `TRIP_LABEL`, ends on Favorites, and returns those places. */
export async function planTokyoTrip(page) {
  await openExplore(page, ['Vegan', 'Gluten-free']);
  await pressControl(page, /Change search area/);
  const result = await waitForSearch(page, () => pressControl(page, /^Tokyo/));
  const places = result.places.slice(0, 3);
  for (const { name } of places) await pressHeart(page, name);

  await openTab(page, 'Favorites');
  await addToNewTrip(page, places[0].name, TRIP_LABEL);
  for (const { name } of places.slice(1)) {
    await pressControl(page, `Choose a trip for ${name}`);
    await pressControl(page, TRIP_LABEL, 'radio');
  }
  return places;
}
