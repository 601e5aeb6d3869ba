import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { DeviceMapView } from '@/lib/services/map/DeviceMapView';

import { PARIS, PLANS } from './builders';
import { SERVER_URL } from './server';

let isOnline;
let connectivityListener;
let backListener;

/** The device services of the current test. Change a mock before or after `renderApp`. */
export const services = {};

beforeEach(() => {
  let storedToken = null;
  isOnline = true;
  AppState.addEventListener.mockClear();
  Object.assign(services, {
    serverUrl: SERVER_URL,
    backButton: {
      interceptPresses(listener) {
        backListener = listener;
        return () => (backListener = undefined);
      },
    },
    billing: {
      getPlans: jest.fn().mockResolvedValue(PLANS),
      purchase: jest.fn(),
      restore: jest.fn().mockResolvedValue(null),
      currentEntitlement: jest.fn().mockResolvedValue(null),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListener = listener;
        listener(isOnline);
        return () => (connectivityListener = undefined);
      },
    },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    identity: { requestCredential: jest.fn() },
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (token) => (storedToken = token),
      deleteToken: async () => (storedToken = null),
    },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    localization: { applyLanguage: jest.fn() },
    location: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(undefined),
      getPosition: jest.fn().mockResolvedValue(PARIS),
      openSettings: jest.fn(),
    },
    photoPicker: {
      requestCameraPermission: jest.fn().mockResolvedValue(true),
      pickPhoto: jest.fn().mockResolvedValue({ uri: 'file:///menu.jpg', file: 'menu.jpg' }),
      openSettings: jest.fn(),
    },
    screenReader: { isEnabled: jest.fn().mockResolvedValue(false), announceMessage: jest.fn() },
    MapView: DeviceMapView,
  });
});

export async function setOnline(value) {
  isOnline = value;
  await act(async () => connectivityListener?.(value));
}

/** Sends the app to the background and brings it back. */
export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    });
  }
}

/** Presses Android's Back button. */
export function pressSystemBack() {
  return act(async () => (backListener ?? router.back)());
}
