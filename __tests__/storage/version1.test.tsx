// version1.json is the storage of a phone in format version 1. Never edit it: add a migration.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getActiveEntries } from '@/lib/stores/queueStore';

import storedValues from './version1.json';
import { getPlaceNames, launchApp } from '../support/app';
import { ACTIVE_STATUS } from '../support/premium';
import { services, setOnline } from '../support/services';

beforeEach(async () => {
  const rows = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  await AsyncStorage.multiSet(rows);
  await services.tokenStorage.setToken('stored-token');
  await setOnline(false);
});

test('the diets are restored', async () => {
  await launchApp();
  expect(await screen.findByRole('checkbox', { name: 'Vegan' })).toBeChecked();
});

test('the last search is restored', async () => {
  await launchApp();
  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
});

test('a favorite is restored with its trip and its card', async () => {
  await launchApp('/favorites');
  expect(await screen.findByText('Paris in April')).toBeOnTheScreen();
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});

test('the entitlement of the account is restored', async () => {
  await launchApp('/profile');
  expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
});

test('the recent cities are restored', async () => {
  await launchApp('/city-search');
  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

test('a queued change of each kind is restored', async () => {
  await launchApp();
  const kinds = getActiveEntries().map(({ kind }) => kind);
  expect(kinds).toEqual(['favorite', 'favoriteRemoval', 'preferences', 'visit']);
});
