import { SERVER_URL } from '../support/addresses';

/** Cuts or restores the app's connection. The preview's files stay reachable, as on a phone. */
export async function setOnline(page, isOnline) {
  if (isOnline) await page.unroute(`${SERVER_URL}/**`);
  else await page.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.evaluate(
    (type) => window.dispatchEvent(new Event(type)),
    isOnline ? 'online' : 'offline',
  );
}

/** Makes the requests whose path and query match the glob `pattern` fail with `status`. */
export function failRequests(page, pattern, status = 500) {
  return page.route(SERVER_URL + pattern, (route) => route.fulfill({ status }));
}

/** Leaves the requests whose path and query match the glob `pattern` unanswered. */
export function stallRequests(page, pattern) {
  return page.route(SERVER_URL + pattern, () => {});
}

/** Passes the server's JSON for the requests that match `pattern` through `transform`. */
export function transformResponses(page, pattern, transform) {
  return page.route(SERVER_URL + pattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: transform(await response.json()) });
  });
}
