import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/app';
import { buildPlace } from '../support/builders';
import { stubSearch } from '../support/server';

test('Try again recovers from a render error that a malformed response caused', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  stubSearch({ places: [buildPlace({ dietTags: null })] });
  await renderApp();
  await screen.findByText('Something went wrong');
  stubSearch();

  await pressControl('Try again');
  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an unknown link offers the way to Explore', async () => {
  await renderApp({ url: '/unknown/path' });
  await pressControl('Explore restaurants');

  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
});
