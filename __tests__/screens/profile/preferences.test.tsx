import { screen } from '@testing-library/react-native';

import { navigateTo, pressControl, renderApp } from '../../support/app';
import { getLastParams, SERVER_URL } from '../../support/server';
import { services } from '../../support/services';

beforeEach(() => renderApp({ url: '/profile', diets: ['vegan'] }));

test.each([
  ['Save', 'halal,vegan'],
  ['Close', 'vegan'],
])('after %s in the diet sheet, searches are for %s', async (buttonName, expectedDiets) => {
  await pressControl(/^Vegan/);
  await pressControl('Halal', 'checkbox');
  await pressControl(buttonName);

  await navigateTo('/');
  expect(getLastParams('/places/search').diets).toBe(expectedDiets);
});

test('the chosen units apply to distances', async () => {
  await pressControl('Miles', 'radio');

  await navigateTo('/');
  expect(await screen.findByText(/790 ft/)).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', '/privacy'],
  ['Terms of use', '/terms'],
])("%s opens the server's page", async (name, path) => {
  await pressControl(name, 'link');
  expect(services.links.openUrl).toHaveBeenCalledWith(SERVER_URL + path);
});
