// The account routes of server/openapi.yaml, in memory. It shares no code with the app's merge.
import { handleEntitlement, handlePurchase } from './billingServer';
import { buildPlace, NOW } from './builders';
import { server } from './server';

export const EPOCH = '1970-01-01T00:00:00Z';
const FAVORITE_LIMIT = 2_000;

const isTombstone = (version) => !('createdAt' in version);
const getRank = (version) => [
  Date.parse(version.updatedAt),
  isTombstone(version),
  version.tripLabel ?? '',
  version.createdAt,
];

function pickLatestVersion(first, second) {
  const [firstRank, secondRank] = [getRank(first), getRank(second)];
  const index = firstRank.findIndex((value, rankIndex) => value !== secondRank[rankIndex]);
  return secondRank[index] > firstRank[index] ? second : first;
}

/** Returns the favorite `list` with `changes` merged in. */
export function mergeIntoList(list, changes) {
  const latestVersions = new Map();
  for (const version of [...list.favorites, ...list.tombstones, ...changes]) {
    latestVersions.set(
      version.placeId,
      pickLatestVersion(latestVersions.get(version.placeId) ?? version, version),
    );
  }
  const versions = [...latestVersions.values()];
  return {
    favorites: versions.filter((version) => !isTombstone(version)),
    tombstones: versions.filter(isTombstone),
  };
}

export function getFavoriteChanges({ method, data, params }) {
  if (method === 'get') return [];
  return method === 'put' ? JSON.parse(data).favorites : [params];
}

let accounts;
let sessions;
let lastId;

/** Returns the server's data of the user whose identity token is `subject`. */
export function getAccount(subject = 'first-user') {
  accounts[subject] ??= {
    id: `user-${++lastId}`,
    subject,
    favorites: [],
    tombstones: [],
    preferences: {
      diets: [],
      dietsUpdatedAt: EPOCH,
      cuisineFilter: null,
      units: 'km',
      updatedAt: EPOCH,
    },
  };
  return accounts[subject];
}

export const getSessionTokens = () => [...sessions.keys()];
export const revokeSessions = () => sessions.clear();

function issueSession(account) {
  const sessionToken = `token-${++lastId}`;
  sessions.set(sessionToken, account);
  return [200, { sessionToken, expiresAt: NOW, user: { id: account.id } }];
}

function handleFavorites(account, request) {
  const list = mergeIntoList(account, getFavoriteChanges(request));
  if (list.favorites.length > FAVORITE_LIMIT) return [409, { code: 'favorite_limit_reached' }];
  Object.assign(account, list);
  return [200, list];
}

function handlePreferences({ preferences }, { data = '{}' }) {
  const { diets, dietsUpdatedAt, ...settings } = JSON.parse(data);
  if (Date.parse(dietsUpdatedAt) > Date.parse(preferences.dietsUpdatedAt)) {
    Object.assign(preferences, { diets, dietsUpdatedAt });
  }
  if (Date.parse(settings.updatedAt) > Date.parse(preferences.updatedAt)) {
    Object.assign(preferences, settings);
  }
  return [200, { ...preferences }];
}

/** Returns the server's answer to a request that needs a session. */
export function handleAccountRequest(request) {
  const account = sessions.get(request.headers.Authorization?.replace?.('Bearer ', ''));
  if (!account) return [401, { code: 'unauthorized' }];
  if (request.url === '/me/favorites') return handleFavorites(account, request);
  if (request.url === '/me/preferences') return handlePreferences(account, request);
  if (request.url === '/me/entitlement') return handleEntitlement(account);
  if (request.url === '/me/purchases') return handlePurchase(account, request);
  if (request.method === 'post') return issueSession(account);
  if (request.url === '/me') delete accounts[account.subject];
  revokeSessions();
  return [204];
}

export function stubAccountRoutes() {
  for (const url of ['/auth/apple', '/auth/google']) {
    server.onPost(url).reply(({ data }) => issueSession(getAccount(JSON.parse(data).idToken)));
  }
  for (const url of ['/me', '/me/favorites', '/me/preferences', '/auth/session']) {
    for (const method of ['onGet', 'onPut', 'onPost', 'onDelete']) {
      server[method](url).reply(handleAccountRequest);
    }
  }
  server.onGet('/me/entitlement').reply(handleAccountRequest);
  server.onPost('/me/purchases').reply(handleAccountRequest);
  server.onPost('/places/lookup').reply(({ data }) => {
    const places = JSON.parse(data).placeIds.map((id) =>
      buildPlace({ name: id.replaceAll('-', ' ') }),
    );
    return [200, { places, retiredPlaceIds: [], pendingPlaceIds: [] }];
  });
}

beforeEach(() => {
  accounts = {};
  sessions = new Map();
  lastId = 0;
  stubAccountRoutes();
});
