import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderSignedIn } from '../support/account';
import { advanceTime, pressControl, renderApp } from '../support/app';
import { PLACE_LINK, renderDetail } from '../support/detail';
import { renderPaywall } from '../support/premium';
import { getRequests, server } from '../support/server';
import { services } from '../support/services';
import { renderVisitSheet } from '../support/visit';

const findButton = (name) => screen.findByRole('button', { name });

/** Delivers two presses before React renders, as a busy JavaScript thread does. */
async function pressTwice(element) {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await advanceTime(0);
}

test('a double tap on Subscribe opens one payment sheet', async () => {
  await renderPaywall();
  await pressTwice(await findButton(/^Subscribe for/));

  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

test('a double tap on a sign-in button opens the provider once', async () => {
  await renderApp({ url: '/profile' });
  await pressTwice(await findButton('Sign in with Google'));

  expect(services.identity.requestCredential).toHaveBeenCalledTimes(1);
});

test('a double tap on Send report sends one report', async () => {
  server.onPost('/reports').reply(204);
  await renderSignedIn({ url: PLACE_LINK });
  await pressControl(/Report a problem/);
  await pressControl(/It has closed/, 'radio');
  await pressTwice(await findButton('Send report'));

  expect(getRequests('/reports')).toHaveLength(1);
});

test('a double tap on Back closes one screen', async () => {
  await renderDetail();
  await pressControl('Directions');
  await pressTwice(await findButton('Back'));

  expect(screen).toHavePathname(PLACE_LINK);
});

test("a double tap on a sheet's backdrop closes only the sheet", async () => {
  await renderVisitSheet();
  await pressTwice(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

  expect(screen).toHavePathname(PLACE_LINK);
});
