import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, restartApp } from '../support/app';
import { PARIS } from '../support/builders';
import { getLastParams, getRequests, server } from '../support/server';
import { setOnline } from '../support/services';

const LISBON = { cityId: 'lisbon', name: 'Lisbon', region: 'Portugal' };

async function typeCity(text) {
  fireEvent.changeText(await screen.findByLabelText('City'), text);
  await advanceTime(300);
}

function stubNoSuggestions() {
  server.onGet('/cities/suggestions').reply(200, { suggestions: [] });
}

beforeEach(async () => {
  server.onGet('/cities/suggestions').reply(200, { suggestions: [LISBON] });
  server.onGet('/cities/lisbon').reply(200, { lat: 38.72, lng: -9.14 });
  await renderApp();
  await pressControl(/Change search area/);
});

test('choosing a suggestion searches there', async () => {
  await typeCity('Lis');
  await pressControl(/Lisbon/);

  await screen.findByRole('button', { name: 'Change search area, now Lisbon' });
  expect(getLastParams('/places/search')).toMatchObject({ centerLat: 38.72, centerLng: -9.14 });
});

test('the search key chooses the first suggestion', async () => {
  await typeCity('Lisbon');
  fireEvent(screen.getByLabelText('City'), 'submitEditing');

  expect(
    await screen.findByRole('button', { name: 'Change search area, now Lisbon' }),
  ).toBeOnTheScreen();
});

test('the lookup reuses the autocomplete session of the keystrokes', async () => {
  await typeCity('Lis');
  await pressControl(/Lisbon/);

  const { autocompleteSession } = getLastParams('/cities/suggestions');
  expect(autocompleteSession).toHaveLength(36);
  expect(getLastParams('/cities/lisbon')).toEqual({ autocompleteSession });
});

test.each([
  ['  São   Paulo ', 'São Paulo'],
  ['東京', '東京'],
  ['𠮷'.repeat(80), '𠮷'.repeat(80)],
])('the text %p is sent as %p', async (text, expectedQuery) => {
  await typeCity(text);
  await waitFor(() => expect(getLastParams('/cities/suggestions').query).toBe(expectedQuery));
});

test('one character sends no request', async () => {
  await typeCity(' L ');
  expect(getRequests('/cities/suggestions')).toEqual([]);
});

test('81 characters show the limit beside the field', async () => {
  await typeCity('a'.repeat(81));
  expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
});

test('a name without suggestions falls back to the geocoder', async () => {
  stubNoSuggestions();
  server.onGet('/geocode').reply(200, { city: { name: 'Bali', region: '', lat: -8, lng: 115 } });
  await typeCity('Bali');

  expect(await screen.findByRole('button', { name: 'Bali' })).toBeOnTheScreen();
});

test('a name that the geocoder does not know shows City not found', async () => {
  stubNoSuggestions();
  server.onGet('/geocode').reply(200, { city: null });
  await typeCity('zzzzqq');

  expect(await screen.findByText('City not found')).toBeOnTheScreen();
});

test('a failed request is an error, not City not found', async () => {
  stubNoSuggestions();
  server.onGet('/geocode').reply(503);
  await typeCity('Lisbon');

  expect(await screen.findByText("Couldn't search for cities")).toBeOnTheScreen();
  expect(screen.queryByText('City not found')).toBeNull();
});

test('a failed lookup of a suggestion says so and keeps the text', async () => {
  server.onGet('/cities/lisbon').networkError();
  await typeCity('Lis');
  await pressControl(/Lisbon/);

  expect(await screen.findByText(/Couldn't open that city/)).toBeOnTheScreen();
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Lis');
});

test('typing without a connection shows the offline state', async () => {
  await setOnline(false);
  await typeCity('Lisbon');

  expect(screen.getByText('Reconnect to search for a city.')).toBeOnTheScreen();
});

test('a chosen city is listed as recent after a restart', async () => {
  await typeCity('Lis');
  await pressControl(/Lisbon/);
  await restartApp('/city-search');

  expect(await screen.findByRole('button', { name: /Lisbon/ })).toBeOnTheScreen();
});

test('a city chosen twice is listed once as recent', async () => {
  for (let count = 0; count < 2; count++) {
    await typeCity('Lis');
    await pressControl(/Lisbon/);
    await pressControl(/Change search area/);
  }

  expect(screen.getAllByRole('button', { name: /Lisbon/ })).toHaveLength(1);
});

test('Clear removes the recent cities', async () => {
  await pressControl(/Dubai/);
  await pressControl(/Change search area/);
  await pressControl('Clear');

  expect(screen.queryByText('Recent')).toBeNull();
});

test('Use my location returns the search to the device', async () => {
  await pressControl(/Dubai/);
  await pressControl(/Change search area/);
  await pressControl('Use my location');

  expect(getLastParams('/places/search').centerLat).toBe(PARIS.lat);
});
