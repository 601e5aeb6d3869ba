import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/app';
import {
  findDetailHeading,
  openDetailFromCard,
  PLACE_ENDPOINT,
  PLACE_LINK,
  renderDetail,
} from '../../support/detail';
import { buildReview, stubPlaceDetail } from '../../support/places';
import { getRequests, server, stallRequests, stubSearch } from '../../support/server';
import { setOnline } from '../../support/services';

const NOT_FOUND_TEXT = 'This place is no longer available';

describe('opened from a card', () => {
  test("the card's data shows while the rest loads", async () => {
    stallRequests(PLACE_ENDPOINT);
    await openDetailFromCard();

    expect(screen.getByTestId('detail-diet-tag')).toHaveTextContent(/Vegan/);
    expect(await screen.findByText('4 min')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test("a failed request keeps the card's data and the disclaimer", async () => {
    server.onGet(PLACE_ENDPOINT).timeout();
    await openDetailFromCard();

    await screen.findByText("Couldn't load all details");
    expect(screen.getByTestId('detail-diet-tag')).toHaveTextContent(/Vegan/);
    expect(screen.getByText(/guidance, not certification/)).toBeOnTheScreen();
  });

  test('Try again loads the part that failed', async () => {
    server.onGet(PLACE_ENDPOINT).reply(500);
    await openDetailFromCard();
    stubPlaceDetail({ reviews: [buildReview()] });

    await pressControl('Try again');
    expect(await screen.findByText('Lovely mezze.')).toBeOnTheScreen();
  });

  test('offline, the rest loads on reconnection', async () => {
    stubPlaceDetail({ reviews: [buildReview()] });
    await renderApp();
    await screen.findByText('Maison Zaatar');
    await setOnline(false);
    await pressControl(/Maison Zaatar/);
    await screen.findByText(/will load when you reconnect/);

    await setOnline(true);
    expect(await screen.findByText('Lovely mezze.')).toBeOnTheScreen();
  });

  test("a retired place replaces the card's data", async () => {
    server.onGet(PLACE_ENDPOINT).reply(404, { code: 'place_not_found' });
    await renderApp();
    await pressControl(/Maison Zaatar/);

    await screen.findByText(NOT_FOUND_TEXT);
    expect(screen.queryByText('Maison Zaatar')).toBeNull();
  });

  test('opening the place again makes no second request', async () => {
    stubPlaceDetail();
    await openDetailFromCard();
    await pressControl('Back');
    await pressControl(/Maison Zaatar/);

    await findDetailHeading();
    expect(getRequests(PLACE_ENDPOINT)).toHaveLength(1);
  });
});

describe('opened from a link, with no card', () => {
  beforeEach(() => stubSearch({ places: [] }));

  test('Back works while the place loads', async () => {
    stallRequests(PLACE_ENDPOINT);
    await renderApp({ url: PLACE_LINK });
    await screen.findByRole('progressbar');

    await pressControl('Back');
    expect(screen).toHavePathname('/');
  });

  test('an unknown place offers the way to Explore', async () => {
    server.onGet(PLACE_ENDPOINT).reply(404, { code: 'place_not_found' });
    await renderApp({ url: PLACE_LINK });
    await screen.findByText(NOT_FOUND_TEXT);

    await pressControl('Explore restaurants');
    expect(screen).toHavePathname('/');
  });

  test.each(['a%20b', '..%2Fhealthz', 'caf%C3%A9'])(
    'the malformed id %s is no longer available, without a request',
    async (placeId) => {
      await renderApp({ url: `/p/${placeId}` });

      await screen.findByText(NOT_FOUND_TEXT);
      expect(server.history.filter(({ url }) => url !== '/places/search')).toEqual([]);
    },
  );

  test.each([
    [503, { code: 'provider_unavailable' }],
    [404, '<html>A proxy error page</html>'],
  ])('a %i without place_not_found can be retried', async (status, body) => {
    server.onGet(PLACE_ENDPOINT).reply(status, body);
    await renderApp({ url: PLACE_LINK });
    await screen.findByText("Couldn't load this place");
    stubPlaceDetail();

    await pressControl('Try again');
    expect(await findDetailHeading()).toBeOnTheScreen();
  });

  test('offline, the place opens on reconnection', async () => {
    stubPlaceDetail();
    await setOnline(false);
    await renderApp({ url: PLACE_LINK });
    await screen.findByText('Reconnect to see this place.');

    await setOnline(true);
    expect(await findDetailHeading()).toBeOnTheScreen();
  });
});

test('loaded details stay when the connection drops, with a caution', async () => {
  await renderDetail({ reviews: [buildReview()] });
  await setOnline(false);

  expect(screen.getByText('These details may be out of date.')).toBeOnTheScreen();
  expect(screen.getByText('Lovely mezze.')).toBeOnTheScreen();
});
