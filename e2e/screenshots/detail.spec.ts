import { buildTag } from '../../__tests__/support/builders';
import { pressControl } from '../flows/controls';
import { openFirstPlace, scrollToSection } from '../flows/detail';
import { openExplore } from '../flows/explore';
import { failRequests, setOnline, stallRequests, transformResponses } from '../flows/network';
import { captureScreen } from '../support/capture';
import { localizePart } from '../support/language';
import { expect, FULLY_VISIBLE, test } from '../support/test';

const DIRECTIONS = '/directions?*';

/** Opens Explore, and returns the endpoint of its first place. */
async function findPlaceEndpoint(page, diets = ['Vegan', 'Gluten-free']) {
  const { places } = await openExplore(page, diets);
  return `/places/${places[0].placeId}`;
}

async function openPlaceWith(page, overrides, diets) {
  const endpoint = await findPlaceEndpoint(page, diets);
  await transformResponses(page, endpoint, (detail) => ({ ...detail, ...overrides }));
  await page.goto(endpoint.replace('/places/', '/p/'));
}

test('detail', async ({ page }) => {
  await findPlaceEndpoint(page);
  await openFirstPlace(page);
  await captureScreen(page, 'detail', 'drive');
  await scrollToSection(page, 'Diets');
  await captureScreen(page, 'detail-diets', 'Diets');
  await scrollToSection(page, 'What diners say');
  await captureScreen(page, 'detail-reviews', 'What diners say');
  await scrollToSection(page, 'Opening hours');
  await captureScreen(page, 'detail-hours', 'Opening hours');
});

test('photo viewer', async ({ page }) => {
  await failRequests(page, `${await findPlaceEndpoint(page)}/photos/1?*`);
  await openFirstPlace(page);
  await pressControl(page, /View photos/);
  await captureScreen(page, 'photos', 'Photo by');
  await pressControl(page, 'Next photo');
  const errorSlide = page.getByText(localizePart("Couldn't load this photo")).locator('..');
  await expect(errorSlide).toBeInViewport(FULLY_VISIBLE);
  await captureScreen(page, 'photos-error', "Couldn't load this photo");
});

test('a distant place with a long name that does not fit the user', async ({ page }) => {
  const dietTags = [
    buildTag('halal', { state: 'verified', confirmCount: 19, rejectCount: 1 }),
    buildTag('vegan', { state: 'disputed', isMatch: false, rejectCount: 4 }),
  ];
  const name = 'The Extraordinarily Long-Named Neighborhood Kitchen';
  await openPlaceWith(page, { name, dietTags, lat: 35.68, lng: 139.77 });
  await captureScreen(page, 'detail-distant', "Times shown when you're nearby");
  await scrollToSection(page, 'Diets');
  await captureScreen(page, 'detail-mismatch', 'Disputed');
});

test('missing data', async ({ page }) => {
  await transformResponses(page, DIRECTIONS, () => ({ route: null }));
  const missingData = {
    address: '',
    rating: null,
    hoursValidUntil: null,
    dietTags: [],
    photos: [],
    reviews: [],
    weeklyHours: [],
    lockedReviewCount: 0,
    summary: undefined,
    priceLevel: undefined,
    phoneNumber: undefined,
    websiteUrl: undefined,
  };
  await openPlaceWith(page, missingData, []);
  await captureScreen(page, 'detail-missing-data', 'No route available');
});

test('closed for good', async ({ page }) => {
  await openPlaceWith(page, { businessStatus: 'closed_permanently' });
  await captureScreen(page, 'detail-closed', 'Permanently closed');
});

test('loading from a card, then offline', async ({ page }) => {
  await stallRequests(page, await findPlaceEndpoint(page, ['Kosher']));
  await stallRequests(page, DIRECTIONS);
  await openFirstPlace(page);
  await captureScreen(page, 'detail-loading', 'Diets');
  await setOnline(page, false);
  await captureScreen(page, 'detail-offline', 'Offline');
});

test('failed parts', async ({ page }) => {
  await failRequests(page, await findPlaceEndpoint(page, ['Kosher']));
  await failRequests(page, DIRECTIONS);
  await openFirstPlace(page);
  await captureScreen(page, 'detail-partial-error', 'Try again');
});

test('links that show no place', async ({ page }) => {
  await stallRequests(page, '/places/pending');
  await page.goto('/p/pending');
  await captureScreen(page, 'link-loading', /./);
  await failRequests(page, '/places/unavailable', 503);
  await page.goto('/p/unavailable');
  await captureScreen(page, 'link-error', 'Try again');
  await page.goto('/p/unknown');
  await captureScreen(page, 'link-not-found', 'This place is no longer available');
});
