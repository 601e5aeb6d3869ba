// Votes change what every user sees, so each test has a city of its own.
import { pressControl } from '../flows/controls';
import { openExplore } from '../flows/explore';
import {
  fillVisit,
  findByName,
  getPlaceCard,
  getTagRow,
  submitAsNewUser,
  waitForSheetToClose,
} from '../flows/visit';
import { castVotes, fetchTag, findNearestPlace } from '../support/api';
import { expect, test } from '../support/test';

test.describe('in Vienna', () => {
  test.use({ geolocation: { latitude: 48.2082, longitude: 16.3738 } });

  test('a fifth confirmation puts the verified badge on the card', async ({
    page,
    request,
    geolocation,
  }) => {
    const place = await findNearestPlace(request, geolocation);
    await castVotes(request, place, { diet: 'kosher', vote: 'confirm' }, 4);
    await openExplore(page, ['Kosher']);
    const card = getPlaceCard(page, place).first();
    const badge = card.getByLabel('Kosher, verified by diners');
    await expect(badge).toBeHidden();

    await card.click();
    await fillVisit(page, 'Confirm Kosher');
    await submitAsNewUser(page);
    await waitForSheetToClose(page);
    await pressControl(page, 'Back');
    await expect(badge).toBeVisible();
  });
});

test.describe('in Munich', () => {
  test.use({ geolocation: { latitude: 48.1351, longitude: 11.582 } });

  test('a revote moves one confirmation to the rejections', async ({
    page,
    request,
    geolocation,
  }) => {
    const place = await findNearestPlace(request, geolocation);
    await castVotes(request, place, { diet: 'vegan', vote: 'confirm' }, 2);
    await openExplore(page, ['Vegan']);
    await getPlaceCard(page, place).first().click();
    await fillVisit(page, 'Confirm Vegan');
    await submitAsNewUser(page);
    await expect(getTagRow(page, 'Vegan')).toContainText('3 diners · confirmed');

    await fillVisit(page, 'Reject Vegan');
    await pressControl(page, 'Submit');
    await expect(getTagRow(page, 'Vegan')).toContainText('2 diners confirmed · 1 rejected');
    expect(await fetchTag(request, place, 'vegan')).toMatchObject({
      confirmCount: 2,
      rejectCount: 1,
    });
  });
});

test.describe('in Hamburg', () => {
  test.use({ geolocation: { latitude: 53.5511, longitude: 9.9937 } });

  test("a place that other diners dispute leaves a signed-out user's list", async ({
    page,
    request,
    geolocation,
  }) => {
    const isWatching = page
      .waitForEvent('websocket')
      .then((socket) => socket.waitForEvent('framereceived'));
    const { places } = await openExplore(page, ['Halal']);
    await isWatching;

    await castVotes(request, places[0], { diet: 'halal', vote: 'reject' }, 3);
    await expect(page.getByText(`${places.length - 1} places within`)).toBeVisible();
    await expect(getPlaceCard(page, places[0])).toBeHidden();
  });
});

test.describe('in Barcelona', () => {
  test.use({ geolocation: { latitude: 41.3874, longitude: 2.1686 } });

  test("a place found by name and tagged appears in that diet's search", async ({
    page,
    request,
    geolocation,
  }) => {
    const place = await findNearestPlace(request, geolocation);
    await openExplore(page, ['Kosher']);
    await findByName(page, place.name.toUpperCase());
    const result = page.getByTestId('compact-place-card').first();
    await expect(result).toContainText('Not confirmed: Kosher');

    await result.click();
    await fillVisit(page, 'Confirm Kosher');
    await submitAsNewUser(page);
    await waitForSheetToClose(page);
    await pressControl(page, 'Back');
    await expect(result).toContainText('A match for: Kosher');
    await pressControl(page, 'Back');
    await expect(getPlaceCard(page, place)).toBeVisible();
  });
});
