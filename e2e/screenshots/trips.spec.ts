import { getControl, pressControl } from '../flows/controls';
import { addToNewTrip } from '../flows/favorites';
import { planTokyoTrip, TRIP_LABEL } from '../flows/trips';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/test';

const LONG_LABEL = 'Golden Week with the whole family';

test('a trip, its map, and a rename that merges', async ({ page }) => {
  const places = await planTokyoTrip(page);
  await expect(page.getByTestId('toast')).toBeHidden();
  await pressControl(page, `Show ${TRIP_LABEL} on the map`);
  await captureScreen(page, 'trip-map', TRIP_LABEL);
  await pressControl(page, 'Back');
  await addToNewTrip(page, places[0].name, LONG_LABEL);
  await captureScreen(page, 'trips', TRIP_LABEL);
  await pressControl(page, `Rename ${LONG_LABEL}`);
  await getControl(page, 'Trip name', 'textbox').fill(TRIP_LABEL);
  await captureScreen(page, 'trip-rename', 'Merge trips');
});
