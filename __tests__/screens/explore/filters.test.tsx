import { screen } from '@testing-library/react-native';

import { getPlaceNames, pressControl, renderApp, restartApp } from '../../support/app';
import { getLastParams, stallRequests, stubSearch } from '../../support/server';

test('diets are sent as one comma-separated parameter', async () => {
  await renderApp({ diets: ['vegan'] });
  await pressControl('Gluten-free', 'checkbox');

  expect(getLastParams('/places/search').diets).toBe('vegan,gluten_free');
});

test('adding a diet removes the earlier cards before the response arrives', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  stallRequests('/places/search');

  await pressControl('Kosher', 'checkbox');
  expect(getPlaceNames()).toEqual([]);
});

test('a changed chip does not outlast a restart', async () => {
  await renderApp({ diets: ['gluten_free'] });
  await pressControl('Gluten-free', 'checkbox');
  await restartApp();

  expect(await screen.findByRole('checkbox', { name: 'Gluten-free' })).toBeChecked();
});

test('Save as my diets makes a changed chip outlast a restart', async () => {
  await renderApp();
  await pressControl('Kosher', 'checkbox');
  await pressControl('Save as my diets');
  await restartApp();

  expect(await screen.findByRole('checkbox', { name: 'Kosher' })).toBeChecked();
});

test('Reset restores the saved diets', async () => {
  await renderApp({ diets: ['vegan'] });
  await pressControl('Vegan', 'checkbox');
  await pressControl('Reset');

  expect(screen.getByRole('checkbox', { name: 'Vegan' })).toBeChecked();
});

test('the save row disappears when the chips equal the saved diets again', async () => {
  await renderApp({ diets: ['vegan'] });
  await pressControl('Halal', 'checkbox');
  await pressControl('Halal', 'checkbox');

  expect(screen.queryByText('Save as my diets')).toBeNull();
});

test('the cuisine sheet lists 23 cuisines and All', async () => {
  await renderApp();
  await pressControl('All cuisines');

  expect(screen.getAllByRole('radio')).toHaveLength(24);
});

test('choosing a cuisine filters the search', async () => {
  await renderApp();
  await pressControl('All cuisines');
  await pressControl('Middle Eastern', 'radio');

  expect(await screen.findByRole('button', { name: 'Middle Eastern' })).toBeOnTheScreen();
  expect(getLastParams('/places/search').cuisine).toBe('middle_eastern');
});

test('the empty state removes a diet', async () => {
  stubSearch({ places: [] });
  await renderApp({ diets: ['kosher', 'vegan'] });
  await screen.findByText('No matching places here');

  await pressControl('Remove Kosher');
  expect(getLastParams('/places/search').diets).toBe('vegan');
});

test('the empty state clears the cuisine', async () => {
  stubSearch({ places: [] });
  await renderApp({ cuisineFilter: 'thai' });

  await pressControl('Show all cuisines');
  expect(getLastParams('/places/search').cuisine).toBeUndefined();
});
