import { screen } from '@testing-library/react-native';

import { signInAs, signOut } from '../support/account';
import { advanceTime, navigateTo, pressControl, restartApp } from '../support/app';
import { PLACE_LINK } from '../support/detail';
import { getRequestBodies, server } from '../support/server';
import { returnToForeground, setOnline } from '../support/services';
import {
  getRadio,
  RATING_ENDPOINT,
  renderVisitSheet,
  signInFromSheet,
  stubVisitRoutes,
  submitVisit,
  VOTES_ENDPOINT,
} from '../support/visit';

const VEGAN_CONFIRMATION = { votes: [{ diet: 'vegan', vote: 'confirm' }] };

async function reconnectDevice() {
  await setOnline(true);
  await advanceTime(100);
}

describe('a visit submitted offline', () => {
  beforeEach(async () => {
    await renderVisitSheet();
    await setOnline(false);
    await submitVisit('Confirm Vegan');
  });

  test('is noted on Detail', () => {
    expect(screen.getByText(/Your answers are saved on this phone/)).toBeOnTheScreen();
  });

  test('survives a restart, and is sent once on reconnect', async () => {
    await restartApp();
    await reconnectDevice();
    await restartApp();

    expect(getRequestBodies(VOTES_ENDPOINT)).toMatchObject([VEGAN_CONFIRMATION]);
    expect(getRequestBodies(RATING_ENDPOINT)).toMatchObject([{ stars: 4 }]);
  });

  test('is repeated with the same timestamp after a kill in mid-request', async () => {
    server.onPost(VOTES_ENDPOINT).reply(() => new Promise(() => {}));
    await reconnectDevice();
    stubVisitRoutes();
    await restartApp();
    await advanceTime(100);

    const [firstBody, ...laterBodies] = getRequestBodies(VOTES_ENDPOINT);
    expect(laterBodies).toEqual([firstBody]);
    expect(getRequestBodies(RATING_ENDPOINT)).toHaveLength(1);
  });

  test('fills the sheet when it is opened again', async () => {
    await pressControl('I ate here');
    expect(getRadio('Confirm Vegan')).toBeChecked();
  });

  test.each([
    ['Reject Vegan', 'reject'],
    ['Skip Vegan', 'confirm'],
  ])('and followed by "%s" sends one vote: %s', async (choice, vote) => {
    await pressControl('I ate here');
    await submitVisit(choice);
    await reconnectDevice();

    expect(getRequestBodies(VOTES_ENDPOINT)).toMatchObject([{ votes: [{ diet: 'vegan', vote }] }]);
  });

  test('is dropped with a toast when the server refuses it', async () => {
    server.onPost(VOTES_ENDPOINT).reply(404, { code: 'place_not_found' });
    await reconnectDevice();
    await returnToForeground();

    expect(screen.getByTestId('toast')).toHaveTextContent(/^Maison Zaatar is no longer available/);
    expect(getRequestBodies(VOTES_ENDPOINT)).toHaveLength(1);
  });

  test('is retried after a server error', async () => {
    server.onPost(VOTES_ENDPOINT).reply(503);
    await reconnectDevice();
    stubVisitRoutes();
    await advanceTime(2_000);

    expect(getRequestBodies(RATING_ENDPOINT)).toHaveLength(1);
  });

  describe('when another account signs in', () => {
    beforeEach(async () => {
      await signOut();
      await reconnectDevice();
      await signInAs('second-user');
    });

    test('waits for its own account', async () => {
      expect(getRequestBodies(VOTES_ENDPOINT)).toEqual([]);

      await signOut();
      await signInAs('first-user');
      expect(getRequestBodies(VOTES_ENDPOINT)).toMatchObject([VEGAN_CONFIRMATION]);
    });

    test("does not fill that account's sheet", async () => {
      await navigateTo(PLACE_LINK);
      await pressControl('I ate here');

      expect(getRadio('Skip Vegan')).toBeChecked();
    });
  });
});

test('a visit that waits for a sign-in keeps its votes when a second one leads to it', async () => {
  await renderVisitSheet();
  server.onPost(VOTES_ENDPOINT).reply(401, { code: 'unauthorized' });
  await submitVisit('Confirm Vegan');
  stubVisitRoutes();
  server.resetHistory();
  await pressControl('I ate here');
  await submitVisit();
  await signInFromSheet();

  expect(getRequestBodies(VOTES_ENDPOINT)).toMatchObject([VEGAN_CONFIRMATION]);
});
