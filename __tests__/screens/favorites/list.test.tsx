import { fireEvent, screen } from '@testing-library/react-native';

import { getServerPlaceIds, pressHeart, renderSignedIn } from '../../support/account';
import { getAccount } from '../../support/accountServer';
import { advanceTime, pressControl, renderApp } from '../../support/app';
import { buildFavorite } from '../../support/favorites';

const FAVORITE = buildFavorite('Sarrasin', { tripLabel: 'Paris' });

const renderFavorites = () => renderSignedIn({ url: '/favorites', favorites: [FAVORITE] });

test('the empty state leads to Explore', async () => {
  await renderApp({ url: '/favorites' });
  await screen.findByText('Tap the heart to save places');

  await pressControl('Explore restaurants');
  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
});

test('the action behind a swipe removes the favorite', async () => {
  await renderFavorites();

  fireEvent.press(screen.getByTestId('favorite-swipe-action', { includeHiddenElements: true }));
  await advanceTime(0);
  expect(screen.getByText('Removed Sarrasin')).toBeOnTheScreen();
  expect(getServerPlaceIds()).toEqual([]);
});

test('Undo restores a favorite with its trip and its creation time', async () => {
  await renderFavorites();
  await pressHeart('Sarrasin');

  await pressControl('Undo');
  expect(getAccount().favorites).toEqual([{ ...FAVORITE, updatedAt: expect.any(String) }]);
});

test("screen readers skip the swipe action, so a row's name is read first", async () => {
  await renderFavorites();

  expect(screen.queryByText('Remove')).toBeNull();
  expect(screen.getByRole('button', { name: /^Sarrasin/ })).toBeOnTheScreen();
});

test('a row has a named Remove action for screen readers', async () => {
  await renderFavorites();
  const card = screen.getByRole('button', { name: /^Sarrasin/ });
  const action = card.props.accessibilityActions.find(({ label }) => label === 'Remove');

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime(0);
  expect(getServerPlaceIds()).toEqual([]);
});
