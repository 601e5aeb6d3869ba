import { act } from '@testing-library/react-native';

/** The sockets that the app has opened in the current test, oldest first. */
export const sockets = [];

beforeEach(() => {
  sockets.length = 0;
  global.WebSocket = class {
    send = jest.fn();
    close = jest.fn();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
  };
});

/** Delivers an `open`, `message` or `close` event to the latest socket. */
export async function emitSocketEvent(type, event = {}) {
  await act(async () => sockets.at(-1)[`on${type}`](event));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function pushMessage(message) {
  return emitSocketEvent('message', { data: JSON.stringify(message) });
}

/** Returns the messages that the app has sent on the latest socket. */
export function getSentMessages() {
  return sockets.at(-1).send.mock.calls.map(([json]) => JSON.parse(json));
}
