import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, restartApp } from '../support/app';
import { createDeferred } from '../support/builders';
import { getLastParams } from '../support/server';
import { services } from '../support/services';

test('Continue opens Explore with the chosen diets active', async () => {
  await launchApp();
  await pressControl('Vegan', 'checkbox');
  await pressControl('Gluten-free', 'checkbox');
  await pressControl('Continue');

  await screen.findByText('Maison Zaatar');
  expect(screen.getByRole('checkbox', { name: 'Vegan' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Gluten-free' })).toBeChecked();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('choosing no diet searches without a diet filter', async () => {
  await launchApp();
  await pressControl('Continue');

  await screen.findByText('Maison Zaatar');
  expect(getLastParams('/places/search').diets).toBeUndefined();
});

test('location permission is requested by Continue, not at launch', async () => {
  await launchApp();
  await screen.findByRole('button', { name: 'Continue' });
  expect(services.location.requestPermission).not.toHaveBeenCalled();

  await pressControl('Continue');
  expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
});

test('Explore shows skeletons while the permission prompt is open', async () => {
  services.location.hasPermission.mockResolvedValue(false);
  services.location.requestPermission.mockReturnValue(createDeferred().promise);
  await launchApp();
  await pressControl('Continue');

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('a later start skips onboarding', async () => {
  await launchApp();
  await pressControl('Halal', 'checkbox');
  await pressControl('Continue');
  await restartApp();

  expect(await screen.findByRole('checkbox', { name: 'Halal' })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
