import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from './app';
import { stubPlaceDetail } from './places';

export const PLACE_LINK = '/p/Maison-Zaatar';
export const PLACE_ENDPOINT = '/places/Maison-Zaatar';

export function findDetailHeading(name = 'Maison Zaatar') {
  return screen.findByRole('heading', { name });
}

/** Opens Restaurant Detail, fully loaded, for a place with `overrides`. */
export async function renderDetail(overrides = {}, preferences = {}) {
  stubPlaceDetail(overrides);
  await renderApp({ url: PLACE_LINK, ...preferences });
  await findDetailHeading();
  await advanceTime(100);
}

export async function openDetailFromCard() {
  await renderApp();
  await pressControl(/Maison Zaatar/);
  await findDetailHeading();
}
