import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';

import { getFavoriteChanges, mergeIntoList } from '../support/accountServer';
import { NOW } from '../support/builders';

const EMPTY_LIST = { favorites: [], tombstones: [] };
const HOUR_MS = 3_600_000;

/** Loads a separate instance of the app's stores, queue and sync loop. */
function loadDevice() {
  const device = {};
  jest.isolateModules(() => {
    for (const path of [
      'api/client',
      'stores/favoritesStore',
      'stores/queueStore',
      'stores/syncStore',
      'sync/syncLoop',
    ]) {
      Object.assign(device, jest.requireActual(`@/lib/${path}`));
    }
  });
  device.apiClient.defaults.adapter = (config) =>
    new Promise((resolve, reject) => (device.request = { config, resolve, reject }));
  return device;
}

const devices = [loadDevice(), loadDevice(), loadDevice()];
const flushPromises = () => new Promise(setImmediate);
let serverList;
let sentRequests;
let edits;

function handleRequest(config) {
  serverList = mergeIntoList(serverList, getFavoriteChanges(config));
  return serverList;
}

function takeRequest(device) {
  const { request } = device;
  device.request = undefined;
  if (request) sentRequests.push(request.config);
  return request;
}

const ACTIONS = {
  toggleHeart(device, { placeId }) {
    if (device.findFavorite(placeId)) device.removeFavorite(placeId);
    else device.addFavorite(placeId);
    edits.push(device.getActiveEntries().at(-1).payload);
  },
  setTrip(device, { placeId, tripLabel }) {
    const favorite = device.findFavorite(placeId);
    if (!favorite) return;
    device.updateFavorite({ ...favorite, tripLabel });
    edits.push(device.getActiveEntries().at(-1).payload);
  },
  deliverRequest({ request }) {
    if (request) request.data ??= handleRequest(request.config);
  },
  deliverResponse(device) {
    const request = takeRequest(device);
    request?.resolve({ status: 200, data: request.data ?? handleRequest(request.config) });
  },
  timeOutRequest: (device) => takeRequest(device)?.reject(new Error('timeout')),
  replayRequest(_, { requestIndex }) {
    if (sentRequests.length > 0) handleRequest(sentRequests[requestIndex % sentRequests.length]);
  },
  startSync: (device) => device.requestFullSync(),
};

const stepArbitrary = record({
  action: constantFrom(...Object.keys(ACTIONS)),
  deviceIndex: constantFrom(0, 1, 2),
  placeId: constantFrom('a', 'b'),
  tripLabel: constantFrom(null, 'Paris', 'Tokyo'),
  // Clocks jump both ways, and often agree, which causes ties.
  clockOffsetMs: constantFrom(-HOUR_MS, 0, 1, HOUR_MS),
  requestIndex: integer({ min: 0, max: 99 }),
});

async function runSteps(steps) {
  [serverList, sentRequests, edits] = [EMPTY_LIST, [], []];
  const stopFunctions = devices.map((device) => {
    device.useFavoritesStore.setState({ versions: {} });
    device.useQueueStore.setState({ entries: [] });
    return device.startSyncLoop();
  });

  for (const step of steps) {
    jest.setSystemTime(Date.parse(NOW) + step.clockOffsetMs);
    ACTIONS[step.action](devices[step.deviceIndex], step);
    await flushPromises();
  }

  // The first round empties the queues, and the second fetches what the others sent.
  for (const device of [...devices, ...devices]) {
    device.requestFullSync();
    do {
      ACTIONS.deliverResponse(device);
      await flushPromises();
    } while (device.request);
  }
  stopFunctions.forEach((stopLoop) => stopLoop());
}

test('three devices end with the latest edit of each place, after any order, delay or replay', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });

  await assert(
    asyncProperty(array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
      await runSteps(steps);

      const { favorites, tombstones } = mergeIntoList(EMPTY_LIST, edits);
      const expectedVersions = Object.fromEntries(
        [...favorites, ...tombstones].map((version) => [version.placeId, version]),
      );
      for (const device of devices) {
        expect(device.useFavoritesStore.getState().versions).toEqual(expectedVersions);
      }
    }),
  );
});
