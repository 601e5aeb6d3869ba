import { fireEvent, screen } from '@testing-library/react-native';

import { getAccount } from '../../support/accountServer';
import { advanceTime, pressControl, restartApp } from '../../support/app';
import { getRequests } from '../../support/server';
import { setOnline } from '../../support/services';
import { renderTrips } from '../../support/trips';

async function typeName(text) {
  await pressControl('Rename Paris');
  fireEvent.changeText(screen.getByLabelText('Trip name'), text);
}

function getServerLabels() {
  return getAccount()
    .favorites.map(({ tripLabel }) => tripLabel)
    .sort();
}

function countWrites() {
  return getRequests('/me/favorites').filter(({ method }) => method === 'put').length;
}

beforeEach(() => renderTrips());

test('the list shows the new name', async () => {
  await typeName('  Paris   in May ');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Paris in May' })).toBeOnTheScreen();
});

test('every place of the trip is renamed in one request', async () => {
  await typeName('Lyon');
  await pressControl('Save');

  expect(getServerLabels()).toEqual(['Lyon', 'Lyon', 'São Paulo']);
  expect(countWrites()).toBe(1);
});

test('a name can change in case alone', async () => {
  await typeName('PARIS');
  await pressControl('Save');

  expect(getServerLabels()).toEqual(['PARIS', 'PARIS', 'São Paulo']);
});

test('an unchanged name sends nothing', async () => {
  await typeName('Paris ');
  await pressControl('Save');

  expect(countWrites()).toBe(0);
});

test("another trip's name, in any case and without accents, merges the two", async () => {
  await typeName('sao PAULO');
  await pressControl('Merge trips');

  expect(getServerLabels()).toEqual(['São Paulo', 'São Paulo', 'São Paulo']);
});

test('Undo separates merged trips', async () => {
  await typeName('São Paulo');
  await pressControl('Merge trips');
  await pressControl('Undo');

  expect(getServerLabels()).toEqual(['Paris', 'Paris', 'São Paulo']);
});

test.each(['   ', 'a'.repeat(41)])('the name %j cannot be saved', async (text) => {
  await typeName(text);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('closing the sheet asks before it discards a typed name', async () => {
  await typeName('Lyon');
  await pressControl('Close');

  expect(screen.getByText('Discard the new name?')).toBeOnTheScreen();
});

test('an offline rename syncs after a restart', async () => {
  await setOnline(false);
  await typeName('Lyon');
  await pressControl('Save');
  await restartApp();
  await setOnline(true);
  await advanceTime(0);

  expect(getServerLabels()).toEqual(['Lyon', 'Lyon', 'São Paulo']);
});
