import { getControl, pressControl } from './controls';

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
  await page.mouse.move(x + width / 2 - 100, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
