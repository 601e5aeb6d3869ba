import { getControl, pressControl } from '../flows/controls';
import { getFavoriteRow } from '../flows/favorites';
import { setOnline } from '../flows/network';
import { planTokyoTrip, TRIP_LABEL } from '../flows/trips';
import { expect, test } from '../support/test';

test('a Tokyo trip planned in Paris opens its places and the dining card offline', async ({
  page,
}) => {
  const places = await planTokyoTrip(page);
  await expect(page).toHaveURL('/favorites');
  await setOnline(page, false);
  await page.reload();
  await expect(getControl(page, TRIP_LABEL, 'heading')).toBeVisible();
  // The reloaded page has missed the first `offline` event.
  await setOnline(page, false);

  for (const { name } of places) {
    await getFavoriteRow(page, name).getByText(name).click();
    await expect(getControl(page, name, 'heading')).toBeVisible();
    await expect(page.getByText(/will load when you reconnect/)).toBeVisible();

    await pressControl(page, 'Show dining card');
    await expect(page.getByText('グルテン（小麦・大麦・ライ麦）は食べられません。')).toBeVisible();
    await expect(page.getByText('I do not eat gluten: no wheat, barley or rye.')).toBeVisible();
    await pressControl(page, 'Back');
    await expect(page.getByTestId('dining-card')).toBeHidden();
    await pressControl(page, 'Back');
  }
});

test("each link of a shared trip leads to its place's page", async ({ page, context, request }) => {
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  const places = await planTokyoTrip(page);
  await pressControl(page, `Share ${TRIP_LABEL}`);
  await pressControl(page, 'Copy text');
  const lines = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');

  for (const { placeId } of places) {
    await expect(await request.get(lines.find((line) => line.endsWith(placeId)))).toBeOK();
  }
});
