import { fireEvent, screen } from '@testing-library/react-native';

import { pressHeart, renderSignedIn } from '../../support/account';
import { getAccount } from '../../support/accountServer';
import { pressControl } from '../../support/app';
import { buildFavorite } from '../../support/favorites';
import { pushMessage } from '../../support/sockets';

async function openTripSheet(name) {
  const favorites = [
    buildFavorite('Sarrasin'),
    buildFavorite('Feijoada', { tripLabel: 'São Paulo' }),
  ];
  await renderSignedIn({ url: '/favorites', favorites });
  await pressControl(`Choose a trip for ${name}`);
}

function typeLabel(text) {
  fireEvent.changeText(screen.getByLabelText('New trip'), text);
}

function getServerLabel(placeId) {
  return getAccount().favorites.find((favorite) => favorite.placeId === placeId).tripLabel;
}

test('a new trip becomes a group', async () => {
  await openTripSheet('Sarrasin');
  typeLabel('  Paris   in May ');

  await pressControl('Add to new trip');
  expect(screen.getByRole('heading', { name: 'Paris in May' })).toBeOnTheScreen();
  expect(getServerLabel('Sarrasin')).toBe('Paris in May');
});

test('one tap selects an existing trip', async () => {
  await openTripSheet('Sarrasin');
  await pressControl('São Paulo', 'radio');
  expect(getServerLabel('Sarrasin')).toBe('São Paulo');
});

test('No trip clears the label', async () => {
  await openTripSheet('Feijoada');
  await pressControl('No trip', 'radio');
  expect(getServerLabel('Feijoada')).toBeNull();
});

test('a name that differs in case and accents joins the existing trip', async () => {
  await openTripSheet('Sarrasin');
  typeLabel('sao PAULO');

  await pressControl('Add to new trip');
  expect(getServerLabel('Sarrasin')).toBe('São Paulo');
});

test('a name of 40 characters is accepted, however many bytes it has', async () => {
  await openTripSheet('Sarrasin');
  typeLabel('🍜'.repeat(40));

  await pressControl('Add to new trip');
  expect(getServerLabel('Sarrasin')).toBe('🍜'.repeat(40));
});

test('a name of 41 characters gets an error', async () => {
  await openTripSheet('Sarrasin');
  typeLabel('a'.repeat(41));

  expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to new trip' })).toBeDisabled();
});

test('closing the sheet asks before it discards a typed name', async () => {
  await openTripSheet('Sarrasin');
  typeLabel('Lisbon');
  await pressControl('Close');

  await pressControl('Discard');
  expect(screen.queryByText('Choose a trip')).toBeNull();
});

test('the toast after a heart opens the trip sheet', async () => {
  await renderSignedIn();
  await pressHeart();

  await pressControl('Add to trip');
  expect(screen.getByRole('heading', { name: 'Choose a trip' })).toBeOnTheScreen();
});

test('the sheet says when another device removed its favorite', async () => {
  await openTripSheet('Sarrasin');
  getAccount().favorites = [];

  await pushMessage({ type: 'favorites_changed' });
  expect(screen.getByText('This place is no longer in your favorites.')).toBeOnTheScreen();
});
