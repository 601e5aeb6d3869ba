import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureGlobal } from 'fast-check';
import { UIManager } from 'react-native';

import { resetStores } from './stores';

jest.mock('zustand', () => jest.requireActual('./stores').zustand);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ default: {} }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's test helper installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// The packaged mock of RectButton drops its children.
jest.mock('react-native-gesture-handler/src/mocks/mocks', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-gesture-handler/src/mocks/mocks'),
  RectButton: jest.requireActual('react-native').Pressable,
}));
jest.mock('expo-crypto', () => {
  const { getRandomValues, hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
    getRandomValues,
    randomUUID,
  };
});
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageTag: 'en-IE', languageCode: 'en', regionCode: 'IE' }];
  return { getLocales, useLocales: jest.fn(getLocales) };
});
// Jest performs no layout, so lists are given room for ten rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// On iOS, react-native-maps has no markers unless the build includes Google's map.
UIManager.hasViewManagerConfig.mockImplementation((name) => name === 'AIRGoogleMap');

configureGlobal({ seed: 1, numRuns: 200 });

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});
