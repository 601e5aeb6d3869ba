import { screen } from '@testing-library/react-native';

import { pressHeart } from '../support/account';
import {
  advanceTime,
  getPlaceNames,
  navigateTo,
  pressControl,
  renderApp,
  restartApp,
} from '../support/app';
import { buildPlace, buildTag, createDeferred } from '../support/builders';
import { PLACE_ENDPOINT, renderDetail } from '../support/detail';
import { getMarkerTitles, MAP_PLACES, renderMap } from '../support/map';
import { buildPlaceDetail, stubPlaceDetail } from '../support/places';
import { server, stubSearch } from '../support/server';
import { setOnline } from '../support/services';
import { emitSocketEvent, getSentMessages, pushMessage } from '../support/sockets';
import { VERIFIED_VEGAN_TAG } from '../support/visit';

const DISPUTED_VEGAN_TAG = buildTag('vegan', { state: 'disputed', isMatch: false, rejectCount: 3 });

function pushTag(tag) {
  return pushMessage({
    type: 'place_changed',
    placeId: 'Maison-Zaatar',
    dietTags: [tag],
    dinerRating: null,
    dinerRatingCount: 0,
  });
}

async function reopenSocket() {
  await emitSocketEvent('close', { code: 1006 });
  await advanceTime(1_000);
  await emitSocketEvent('open');
}

test('a signed-out socket watches the results and sends no token', async () => {
  await renderMap();
  await emitSocketEvent('open');

  expect(getSentMessages()).toEqual([
    { type: 'watch_places', placeIds: ['Komorebi', 'Maison-Zaatar', 'Trattoria-Verde'] },
  ]);
});

test('a new search replaces the watched places', async () => {
  await renderApp();
  await emitSocketEvent('open');
  stubSearch({ places: [buildPlace({ name: 'Sarrasin' })] });
  await pressControl('Vegan', 'checkbox');
  await screen.findByText('Sarrasin');
  await advanceTime(1_000);

  expect(getSentMessages().at(-1).placeIds).toEqual(['Sarrasin']);
});

describe('in a vegan search', () => {
  beforeEach(async () => {
    stubSearch({ places: MAP_PLACES });
    await renderApp({ diets: ['vegan'] });
    await screen.findByText('Maison Zaatar');
  });

  test('a card gains its verified badge', async () => {
    await pushTag(VERIFIED_VEGAN_TAG);
    expect(screen.getByLabelText('Vegan, verified by diners')).toBeOnTheScreen();
  });

  test('a card marks a tag that becomes dedicated', async () => {
    await pushTag(buildTag('vegan', { isDedicated: true }));
    expect(screen.getByText('Fully Vegan')).toBeOnTheScreen();
  });

  test('a disputed place leaves the list', async () => {
    await pushTag(DISPUTED_VEGAN_TAG);
    expect(getPlaceNames()).toEqual(['Komorebi', 'Trattoria Verde']);
  });

  test('a place leaves the list when only its Detail reports the dispute', async () => {
    stubPlaceDetail({ dietTags: [DISPUTED_VEGAN_TAG] });
    await pressControl(/Maison Zaatar/);
    await screen.findByText('Disputed');
    await pressControl('Back');

    expect(getPlaceNames()).toEqual(['Komorebi', 'Trattoria Verde']);
  });

  test('a disputed place stays out of the last results after a restart', async () => {
    await pushTag(DISPUTED_VEGAN_TAG);
    await setOnline(false);
    await restartApp();

    expect(getPlaceNames()).toEqual(['Komorebi', 'Trattoria Verde']);
  });

  test('a saved card keeps the change offline, after a restart', async () => {
    await pressHeart();
    await pushTag(VERIFIED_VEGAN_TAG);
    await setOnline(false);
    await restartApp();
    await navigateTo('/favorites');

    expect(screen.getByLabelText('Vegan, verified by diners')).toBeOnTheScreen();
  });

  test('a Detail that failed to load shows the change too', async () => {
    server.onGet(PLACE_ENDPOINT).reply(503);
    await pressControl(/Maison Zaatar/);
    await screen.findByText(/Couldn't load all details/);
    await pushTag(DISPUTED_VEGAN_TAG);

    expect(await screen.findByText('Disputed')).toBeOnTheScreen();
  });

  test('a response that was requested before a change does not undo it', async () => {
    const response = createDeferred();
    server.onGet(PLACE_ENDPOINT).reply(() => response.promise);
    await pressControl(/Maison Zaatar/);
    stubPlaceDetail({ dietTags: [DISPUTED_VEGAN_TAG] });
    await pushTag(DISPUTED_VEGAN_TAG);

    response.resolve([200, buildPlaceDetail()]);
    await advanceTime(100);
    expect(screen.getByText('Disputed')).toBeOnTheScreen();
  });
});

test('a disputed place leaves the map', async () => {
  await renderMap(MAP_PLACES, { diets: ['vegan'] });
  await pushTag(DISPUTED_VEGAN_TAG);

  expect(getMarkerTitles()).toEqual([
    expect.stringContaining('Komorebi'),
    expect.stringContaining('Trattoria Verde'),
  ]);
});

test('a place stays listed when the disputed diet is not selected', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  await pushTag(DISPUTED_VEGAN_TAG);

  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});

test("an open Detail warns once the user's diet is disputed", async () => {
  await renderDetail({}, { diets: ['vegan'] });
  await pushTag(DISPUTED_VEGAN_TAG);

  expect(screen.getByText('Not a match for: Vegan')).toBeOnTheScreen();
});

test.each([
  ['a reconnect', reopenSocket],
  ['a notice of lost messages', () => pushMessage({ type: 'resync' })],
])('a missed change shows after %s', async (_, triggerRefresh) => {
  await renderDetail();
  await emitSocketEvent('open');
  stubPlaceDetail({ dietTags: [VERIFIED_VEGAN_TAG] });

  await triggerRefresh();
  expect(await screen.findByText('Verified by diners')).toBeOnTheScreen();
});
