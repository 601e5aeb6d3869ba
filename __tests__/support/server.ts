import MockAdapter from 'axios-mock-adapter';

import { apiClient, setServerUrl } from '@/lib/api/client';

import { buildRoute, buildSearchResult } from './builders';

export const SERVER_URL = 'https://sumac.example';

setServerUrl(SERVER_URL);

/** Answers the app's HTTP requests. A later handler for a route replaces the earlier one. */
export const server = new MockAdapter(apiClient, { onNoMatch: 'throwException' });

export function stubSearch(overrides = {}) {
  server.onGet('/places/search').reply(200, buildSearchResult(overrides));
}

/** Sets the route of each travel mode. Null stands for no route. */
export function stubRoutes({
  walk = buildRoute(),
  drive = buildRoute({ durationSeconds: 120 }),
} = {}) {
  server.onGet('/directions').reply(({ params }) => [200, { route: { walk, drive }[params.mode] }]);
}

/** Leaves the GET requests for `url` unanswered. */
export function stallRequests(url) {
  server.onGet(url).reply(() => new Promise(() => {}));
}

export function getRequests(url) {
  return server.history.filter((request) => request.url === url);
}

export function getRequestBodies(url) {
  return getRequests(url).map(({ data }) => JSON.parse(data));
}

export function getLastParams(url) {
  return getRequests(url).at(-1)?.params;
}

beforeEach(() => {
  server.reset();
  stubSearch();
  stubRoutes();
});
