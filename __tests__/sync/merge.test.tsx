import { screen } from '@testing-library/react-native';

import {
  getHeart,
  getServerPlaceIds,
  pressHeart,
  renderSignedIn,
  signInAs,
} from '../support/account';
import { getAccount } from '../support/accountServer';
import {
  advanceTime,
  getPlaceNames,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
} from '../support/app';
import { buildFavorite, LAST_WEEK } from '../support/favorites';
import { setOnline } from '../support/services';

function setServerDiets(diets, dietsUpdatedAt = LAST_WEEK) {
  Object.assign(getAccount().preferences, { diets, dietsUpdatedAt });
}

test("signing in merges the phone's favorites with the account's", async () => {
  getAccount().favorites = [buildFavorite('Sarrasin')];
  await renderApp();
  await pressHeart();
  await signInAs();

  await navigateTo('/favorites');
  expect(getPlaceNames()).toEqual(['Maison Zaatar', 'Sarrasin']);
  expect(getServerPlaceIds()).toEqual(['Sarrasin', 'Maison-Zaatar']);
});

describe('a favorite that another phone deleted while this one was offline', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-14T09:00:00Z'));
    await renderSignedIn({ favorites: [buildFavorite('Maison Zaatar')] });
    await setOnline(false);
    const tombstones = [{ placeId: 'Maison-Zaatar', updatedAt: '2027-01-14T10:00:00Z' }];
    Object.assign(getAccount(), { favorites: [], tombstones });
    jest.setSystemTime(new Date('2027-01-14T11:00:00Z'));
    await setOnline(true);
    await advanceTime(0);
  });

  test('is gone on both after a sync', () => {
    expect(getHeart()).not.toBeChecked();
    expect(getServerPlaceIds()).toEqual([]);
  });

  test.each([
    ['right', '2027-01-14T12:00:00Z'],
    ['years behind', '2020-01-01T00:00:00Z'],
  ])('is restored by a new heart when the clock is %s', async (_, now) => {
    jest.setSystemTime(new Date(now));
    await pressHeart();

    expect(getHeart()).toBeChecked();
    expect(getServerPlaceIds()).toEqual(['Maison-Zaatar']);
  });
});

test('a favorite stamped by a clock far ahead can be removed', async () => {
  const favorite = buildFavorite('Maison Zaatar', { updatedAt: '2099-01-01T00:00:00Z' });
  await renderSignedIn({ favorites: [favorite] });

  await pressHeart();
  expect(getServerPlaceIds()).toEqual([]);
});

test("diets chosen later on the phone replace the account's", async () => {
  setServerDiets(['halal']);
  await renderApp({ diets: ['vegan'] });

  await signInAs();
  expect(getAccount().preferences.diets).toEqual(['vegan']);
});

test("onboarding with no diet takes the account's diets", async () => {
  setServerDiets(['gluten_free']);
  await launchApp();
  await pressControl('Continue');
  await signInAs();

  await navigateTo('/');
  expect(screen.getByRole('checkbox', { name: 'Gluten-free' })).toBeChecked();
  expect(getAccount().preferences.diets).toEqual(['gluten_free']);
});

test("a later change of units and cuisine keeps the account's diets", async () => {
  setServerDiets(['gluten_free']);
  await renderApp({ units: 'mi', cuisineFilter: 'thai' });

  await signInAs();
  expect(getAccount().preferences).toMatchObject({
    diets: ['gluten_free'],
    units: 'mi',
    cuisineFilter: 'thai',
  });
});
