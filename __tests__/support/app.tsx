import './sockets';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { queryClient } from '@/lib/queries/queryClient';
import { ServicesContext } from '@/lib/services/services';
import { completeOnboarding } from '@/lib/stores/onboardingStore';
import { updatePreferences } from '@/lib/stores/preferencesStore';

import { NOW } from './builders';
import { services } from './services';
import { resetStores } from './stores';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  queryClient.clear();
});

afterEach(() => advanceTime(0));

function ServicesProvider({ children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at `url`, on whatever the device has stored. */
export async function launchApp(url = '/') {
  const now = Date.now();
  renderRouter('./app', { initialUrl: url, wrapper: ServicesProvider });
  // renderRouter installs new fake timers, which start at the real time.
  jest.setSystemTime(now);
  await advanceTime(0);
}

/** Launches the app for a user who has completed onboarding with `preferences`. */
export function renderApp({ url = '/', ...preferences } = {}) {
  completeOnboarding();
  if (Object.keys(preferences).length > 0) updatePreferences(preferences);
  return launchApp(url);
}

/** Ends the app's process: memory is lost and storage is kept. */
export async function killApp() {
  await advanceTime(0);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  queryClient.clear();
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
}

/** Restarts the app at `url`, with the clock at `instant`. */
export async function restartApp(url = '/', instant = Date.now()) {
  await killApp();
  jest.setSystemTime(instant);
  await launchApp(url);
  await advanceTime(0);
}

/** Returns every row of the device's unencrypted storage, as one string. */
export async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export async function navigateTo(path) {
  await act(async () => router.navigate(path));
  await advanceTime(0);
}

/** Presses the control with the accessible `name`, once it is on screen. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function getPlaceNames() {
  return screen.queryAllByTestId('place-name').map((element) => element.props.children);
}
