import { screen } from '@testing-library/react-native';

import { recordDetailOpen } from '@/lib/stores/detailOpensStore';

import { signOut } from '../../support/account';
import { advanceTime, navigateTo, pressControl, renderApp, restartApp } from '../../support/app';
import { findDetailHeading, PLACE_ENDPOINT, PLACE_LINK, renderDetail } from '../../support/detail';
import { stubPlaceDetail } from '../../support/places';
import { renderPremium } from '../../support/premium';
import { getRequests, server } from '../../support/server';

const LIMIT_TITLE = "That's 100 places today";
const OTHER_PLACE_LINK = '/p/Sarrasin';

function recordOpens(openCount) {
  for (let index = 0; index < openCount; index++) recordDetailOpen(`place-${index}`, 'free');
}

function renderOverLimit() {
  recordOpens(100);
  return renderApp({ url: PLACE_LINK });
}

beforeEach(() => {
  stubPlaceDetail();
  stubPlaceDetail({ name: 'Sarrasin' });
});

describe('with one open left', () => {
  beforeEach(() => recordOpens(99));

  test('one place opens and the next does not, even after a restart', async () => {
    await renderDetail();
    await restartApp(OTHER_PLACE_LINK);

    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
  });

  test('the place that used it opens again', async () => {
    await renderDetail();
    await restartApp(PLACE_LINK);

    expect(await findDetailHeading()).toBeOnTheScreen();
  });

  test('reopening a place does not use it', async () => {
    stubPlaceDetail({ name: 'place 0' });
    await renderApp({ url: '/p/place-0' });
    await findDetailHeading('place 0');

    await navigateTo(PLACE_LINK);
    expect(await findDetailHeading()).toBeOnTheScreen();
  });

  test('a failed load does not use it', async () => {
    server.onGet(PLACE_ENDPOINT).reply(503);
    await renderApp({ url: PLACE_LINK });
    await screen.findByText('Try again');

    await navigateTo(OTHER_PLACE_LINK);
    expect(await findDetailHeading('Sarrasin')).toBeOnTheScreen();
  });

  test('a place opened with Premium does not use it', async () => {
    await renderPremium(PLACE_LINK);
    await findDetailHeading();
    await signOut();

    await navigateTo(OTHER_PLACE_LINK);
    expect(await findDetailHeading('Sarrasin')).toBeOnTheScreen();
  });
});

test('a place over the limit is not requested', async () => {
  await renderOverLimit();
  expect(getRequests(PLACE_ENDPOINT)).toEqual([]);
});

test.each([
  ['an ordinary day', '2027-01-14T19:00:00+01:00', 'in 5 h'],
  ['the day that clocks go forward', '2027-03-28T01:30:00+01:00', 'in 21 h 30 min'],
])('on %s, the limit says when it resets', async (_, now, expectedDuration) => {
  jest.setSystemTime(new Date(now));
  await renderOverLimit();

  expect(screen.getByText(`Resets at midnight, ${expectedDuration}`)).toBeOnTheScreen();
});

test('the limit lifts exactly at local midnight', async () => {
  jest.setSystemTime(new Date('2027-01-14T23:59:59.999+01:00'));
  await renderOverLimit();
  expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.queryByText(LIMIT_TITLE)).toBeNull();
  expect(await findDetailHeading()).toBeOnTheScreen();
});

test('the limit leads to the Paywall', async () => {
  await renderOverLimit();
  await pressControl('Remove the limit');

  expect(screen).toHavePathname('/paywall');
});

test('Premium has no limit', async () => {
  recordOpens(100);
  await renderPremium(PLACE_LINK);

  expect(await findDetailHeading()).toBeOnTheScreen();
});
