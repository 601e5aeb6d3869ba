import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/app';
import { findDetailHeading } from '../support/detail';
import { pressMarker, renderMap } from '../support/map';
import { stubPlaceDetail } from '../support/places';
import { pressSubscribe } from '../support/premium';
import { pressSystemBack } from '../support/services';

test("Back closes a pin's card", async () => {
  await renderMap();
  await pressMarker('Maison Zaatar, Lebanese');
  await pressSystemBack();

  expect(screen.queryByTestId('map-selection')).toBeNull();
});

test("Back from a place returns to its pin's card", async () => {
  stubPlaceDetail();
  await renderMap();
  await pressMarker('Maison Zaatar, Lebanese');
  await pressControl(/Maison Zaatar/);
  await findDetailHeading();
  await pressSystemBack();

  expect(await screen.findByTestId('map-selection')).toBeOnTheScreen();
});

test("Back from the Paywall's sign-in returns to the plans", async () => {
  await renderApp({ url: '/paywall' });
  await pressSubscribe();
  await pressSystemBack();

  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
});
