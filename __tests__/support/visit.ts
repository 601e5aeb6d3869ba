import { screen } from '@testing-library/react-native';

import { renderSignedIn } from './account';
import { pressControl } from './app';
import { buildTag } from './builders';
import { PLACE_ENDPOINT, PLACE_LINK } from './detail';
import { stubPlaceDetail } from './places';
import { server } from './server';
import { services } from './services';

export const CONTRIBUTION_ENDPOINT = '/me/contributions/Maison-Zaatar';
export const VOTES_ENDPOINT = `${PLACE_ENDPOINT}/votes`;
export const RATING_ENDPOINT = `${PLACE_ENDPOINT}/rating`;
export const UPLOAD_ENDPOINT = `${PLACE_ENDPOINT}/diner-photos`;

export const VERIFIED_VEGAN_TAG = buildTag('vegan', { state: 'verified', confirmCount: 5 });

export const DINER_PHOTOS = ['menu', 'certificate'].map((kind) => ({
  photoId: `${kind}-id`,
  kind,
  url: `/diner-photos/${kind}-id`,
  createdAt: '2027-01-07T12:00:00Z',
}));

export function buildContribution(overrides = {}) {
  return { votes: [], stars: null, updatedAt: null, ...overrides };
}

export function stubContribution(overrides) {
  server.onGet(CONTRIBUTION_ENDPOINT).reply(200, buildContribution(overrides));
}

export function stubVisitRoutes() {
  stubContribution();
  server.onPost(VOTES_ENDPOINT).reply(200, { dietTags: [VERIFIED_VEGAN_TAG] });
  server.onPost(RATING_ENDPOINT).reply(200, { dinerRating: 4, dinerRatingCount: 1 });
  server.onPost(UPLOAD_ENDPOINT).reply(202, { photoId: 'menu-id' });
}

beforeEach(() => {
  stubPlaceDetail();
  stubVisitRoutes();
});

/** Opens the I Ate Here sheet for a signed-in user. */
export async function renderVisitSheet() {
  await renderSignedIn({ url: PLACE_LINK });
  await pressControl('I ate here');
}

/** Gives four stars, presses each of `choices`, and submits the open sheet. */
export async function submitVisit(...choices) {
  for (const choice of ['4 stars out of 5', ...choices]) await pressControl(choice, 'radio');
  await pressControl('Submit');
}

/** Signs in from a sheet that asks for it. */
export function signInFromSheet() {
  services.identity.requestCredential.mockResolvedValue({ idToken: 'first-user' });
  return pressControl('Sign in with Google');
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}
