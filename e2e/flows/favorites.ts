import { getControl, getDirectionSign, pressControl } from './controls';
import { SERVER_URL } from '../support/addresses';

export function pressHeart(page, name) {
  return pressControl(page, `Save ${name}`, 'checkbox');
}

export function getFavoriteRow(page, name) {
  return page.getByTestId('favorite-row').filter({ hasText: name });
}

export async function addToNewTrip(page, name, tripLabel) {
  await pressControl(page, `Choose a trip for ${name}`);
  await getControl(page, 'New trip', 'textbox').fill(tripLabel);
  await pressControl(page, 'Add to new trip');
}

export async function swipeRow(page, name) {
  const row = getFavoriteRow(page, name);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 100 * (await getDirectionSign(page)), y + height / 2, {
    steps: 10,
  });
  await page.mouse.up();
}

/** Saves `count` copies of `place` to the signed-in account, as another device would. */
export async function addAccountFavorites(page, count, place) {
  await page.route(`${SERVER_URL}/places/lookup`, (route) => {
    const { placeIds } = route.request().postDataJSON();
    const cards = placeIds.map((placeId) => ({ ...place, placeId, name: placeId }));
    return route.fulfill({ json: { places: cards, retiredPlaceIds: [] } });
  });

  const token = await page.evaluate(() => localStorage.getItem('dev.sessionToken'));
  const favorites = Array.from({ length: count }, (_, index) => ({
    placeId: `place-${index}`,
    updatedAt: new Date(Date.UTC(2027, 0) - index),
  }));
  await page.request.put(`${SERVER_URL}/me/favorites`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { favorites },
  });
}
