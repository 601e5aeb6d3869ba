import { getControl, pressControl } from '../flows/controls';
import {
  choosePhoto,
  drawDocument,
  fillVisit,
  submitAsNewUser,
  waitForUpload,
} from '../flows/visit';
import { approvePhoto, findNearestPlace } from '../support/api';
import { expect, test } from '../support/test';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

test.use({ geolocation: { latitude: 45.4642, longitude: 9.19 } });

test.beforeEach(async ({ page, request, geolocation }) => {
  const { placeId } = await findNearestPlace(request, geolocation);
  await page.goto(`/p/${placeId}`);
});

test('a photo sent with a visit appears on Detail once it is approved', async ({
  page,
  browser,
  request,
}) => {
  await fillVisit(page);
  await pressControl(page, 'Add a menu or certificate photo');
  await choosePhoto(page, await drawDocument(browser, 'Menu', ['Falafel']));
  const photoId = await waitForUpload(page, () => submitAsNewUser(page));
  await expect(page.getByTestId('toast')).toContainText("once it's approved");
  await page.reload();
  await expect(getControl(page, 'Help other diners', 'heading')).toBeVisible();
  await expect(getControl(page, /View the menu/)).toBeHidden();

  await approvePhoto(request, photoId);
  await page.reload();
  await pressControl(page, /View the menu/);
  await expect(getControl(page, 'Photos', 'slider').locator('img')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});

for (const [description, buffer, expectedText] of [
  ['a text file with the name of a photo', Buffer.from('Not a photo'), "isn't a JPEG or PNG"],
  ['an oversized file', Buffer.alloc(2 * MAX_PHOTO_BYTES), 'over 10 MB'],
]) {
  test(`${description} gets a clear error`, async ({ page }) => {
    await pressControl(page, /Add a photo/);
    await choosePhoto(page, buffer);
    await submitAsNewUser(page, 'Send photo');

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test('the server accepts a report without a note', async ({ page }) => {
  await pressControl(page, /Report a problem/);
  await pressControl(page, /It has closed/, 'radio');
  await submitAsNewUser(page, 'Send report');

  await expect(page.getByTestId('toast')).toContainText('Our moderators will take a look');
});
