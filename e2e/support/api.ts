// Sets up data through the server's API. `request` is Playwright's fixture of that name.
import { hash, randomUUID } from 'node:crypto';

import { SERVER_URL } from './addresses';
import { expect } from './test';

const TEST_MODERATOR = { email: 'moderator@sumac.example', password: 'sumac-moderator' };

function sendRequest(request, method, path, options) {
  return request.fetch(SERVER_URL + path, { method, failOnStatusCode: true, ...options });
}

async function fetchJson(...parameters) {
  return (await sendRequest(...parameters)).json();
}

/** Returns the place nearest to `geolocation`, whatever its diets. */
export async function findNearestPlace(request, { latitude, longitude }) {
  const params = { centerLat: latitude, centerLng: longitude };
  const { places } = await fetchJson(request, 'GET', '/places/search', { params });
  return places[0];
}

export async function fetchTag(request, { placeId }, diet) {
  const { dietTags } = await fetchJson(request, 'GET', `/places/${placeId}`);
  return dietTags.find((tag) => tag.diet === diet);
}

async function createSessionToken(request, subject) {
  const nonce = randomUUID();
  const { idToken } = await fetchJson(request, 'POST', '/dev/identity-tokens', {
    data: { provider: 'google', subject, nonceHash: hash('sha256', nonce) },
  });
  const session = await fetchJson(request, 'POST', '/auth/google', { data: { idToken, nonce } });
  return session.sessionToken;
}

/** Casts `vote` as each of `userCount` new users. */
export async function castVotes(request, { placeId }, vote, userCount) {
  for (let index = 0; index < userCount; index++) {
    await sendRequest(request, 'POST', `/places/${placeId}/votes`, {
      data: { votes: [vote] },
      headers: { Authorization: `Bearer ${await createSessionToken(request, randomUUID())}` },
    });
  }
}

/** Approves a photo as the test moderator, once the server has processed it. */
export async function approvePhoto(request, photoId) {
  await sendRequest(request, 'POST', '/moderation/sign-in', { form: TEST_MODERATOR });
  await expect(async () => {
    const response = await sendRequest(request, 'POST', `/moderation/approve-photo/${photoId}`);
    expect(response.url()).toContain('result=approve-photo');
  }).toPass();
}
