import { buildTag } from '../../__tests__/support/builders';
import { getControl, pressControl } from '../flows/controls';
import { openFirstPlace, scrollToSection } from '../flows/detail';
import { openExplore } from '../flows/explore';
import { setOnline, transformResponses } from '../flows/network';
import {
  choosePhoto,
  drawDocument,
  fillVisit,
  submitAsNewUser,
  waitForUpload,
} from '../flows/visit';
import { approvePhoto } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/test';

const DISHES = ['Hummus · 7', 'Falafel plate · 12', 'Fattoush · 9', 'Baklava · 5'];
const getDateDaysAgo = (dayCount) =>
  new Date(Date.now() - dayCount * 86_400_000).toISOString().slice(0, 10);

async function openPlace(page, diets = ['Vegan', 'Gluten-free']) {
  await openExplore(page, diets);
  await openFirstPlace(page);
}

test('I Ate Here', async ({ page }) => {
  await openPlace(page);
  await pressControl(page, 'I ate here');
  await pressControl(page, 'Submit');
  await captureScreen(page, 'visit-no-rating', 'Choose a rating');
  for (const choice of ['4 stars out of 5', 'Confirm Vegan', 'Reject Gluten-free']) {
    await pressControl(page, choice, 'radio');
  }
  await pressControl(page, /Yes$/, 'checkbox');
  await captureScreen(page, 'visit', 'Very good');
  await pressControl(page, 'Add another diet');
  await getControl(page, 'Add a menu or certificate photo').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'visit-other-diets', 'Which diet');
  await pressControl(page, 'Submit');
  await captureScreen(page, 'visit-sign-in', 'Sign in to submit');
  await pressControl(page, 'Close');
  await captureScreen(page, 'visit-discard', 'Discard your answers?');
});

test('a visit with a photo, offline', async ({ page, browser }) => {
  await openPlace(page, ['Kosher']);
  await fillVisit(page);
  await submitAsNewUser(page);
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await setOnline(page, false);
  await fillVisit(page);
  await pressControl(page, 'Add a menu or certificate photo');
  await choosePhoto(page, await drawDocument(browser, 'Menu', DISHES));
  await expect(getControl(page, 'Certificate', 'radio')).toBeInViewport();
  await captureScreen(page, 'visit-photo', 'Certificate');
  await pressControl(page, 'Submit');
  await captureScreen(page, 'visit-upload-failed', 'Not sent');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard');
  await scrollToSection(page, 'Diets');
  await captureScreen(page, 'detail-queued-visit', 'saved on this phone');
});

test('tag evidence', async ({ page }) => {
  const { places } = await openExplore(page, ['Vegan', 'Gluten-free']);
  const buildDinerTag = (diet, ageDays, overrides) =>
    buildTag(diet, {
      providerSignal: false,
      lastConfirmedAt: getDateDaysAgo(ageDays),
      ...overrides,
    });
  const dietTags = [
    buildDinerTag('halal', 450, { confirmCount: 1 }),
    buildDinerTag('vegan', 3, {
      providerSignal: true,
      state: 'verified',
      confirmCount: 19,
      isDedicated: true,
    }),
    buildDinerTag('gluten_free', 20, { confirmCount: 3, rejectCount: 1, isMixed: true }),
    buildTag('alcohol_free', { state: 'disputed', isMatch: false, rejectCount: 3 }),
    ...['vegetarian', 'pescatarian', 'dairy_free'].map((diet) => buildTag(diet)),
  ];
  await transformResponses(page, `/places/${places[0].placeId}`, (detail) => ({
    ...detail,
    dietTags,
    dinerRating: 4.8,
    dinerRatingCount: 23,
  }));
  await openFirstPlace(page);
  await captureScreen(page, 'detail-ratings', '23 Sumac diners');
  await scrollToSection(page, 'Diets');
  await captureScreen(page, 'detail-evidence', 'Mixed reports');
});

test("diners' photos and reports", async ({ page, browser, request }) => {
  await openPlace(page, ['Halal']);
  await pressControl(page, /Add a photo/);
  await captureScreen(page, 'add-photo', 'Take a photo');
  await choosePhoto(page, await drawDocument(browser, 'Menu', DISHES));
  await captureScreen(page, 'add-photo-chosen', 'Certificate');
  await approvePhoto(request, await waitForUpload(page, () => submitAsNewUser(page, 'Send photo')));
  await page.reload();
  await scrollToSection(page, 'Menus and certificates');
  await scrollToSection(page, 'Diets');
  await captureScreen(page, 'detail-diner-photos', 'Menus and certificates');
  await pressControl(page, /View the menu/);
  await captureScreen(page, 'diner-photos', 'Report this photo');
  await pressControl(page, 'Report this photo');
  await captureScreen(page, 'report-photo', 'Send report');
});

test('reporting a place', async ({ page }) => {
  await openPlace(page);
  await scrollToSection(page, 'Help other diners');
  await captureScreen(page, 'detail-contribute', 'Report a problem');
  await pressControl(page, /Report a problem/);
  await pressControl(page, /Wrong information/, 'radio');
  await pressControl(page, 'Send report');
  await captureScreen(page, 'report-place', 'Tell us which information');
});
