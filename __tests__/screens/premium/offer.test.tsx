import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/lib/services/billing';

import { pressControl, renderApp } from '../../support/app';
import { createDeferred, PLANS } from '../../support/builders';
import { ACTIVE_STATUS, renderPremium } from '../../support/premium';
import { services, setOnline } from '../../support/services';

const renderOffer = (preferences = {}) => renderApp({ url: '/paywall', ...preferences });
const getSubscribeButton = () => screen.getByRole('button', { name: /^Subscribe/ });

test('nothing can be bought while the plans load', async () => {
  services.billing.getPlans.mockReturnValue(createDeferred().promise);
  await renderOffer();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(getSubscribeButton()).toBeDisabled();
});

test('the yearly plan is preselected', async () => {
  await renderOffer();

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeChecked();
  expect(getSubscribeButton()).toHaveTextContent('Subscribe for $19.99 a year');
});

test("the saving follows the store's prices", async () => {
  const [monthly, yearly] = PLANS;
  services.billing.getPlans.mockResolvedValue([monthly, { ...yearly, priceMicros: 26_910_000 }]);
  await renderOffer();

  expect(await screen.findByText(/^Save/)).toHaveTextContent('Save 25%');
});

test.each([
  ['km', 'Search radius. Free: 3 km. Premium: 10 km.'],
  ['mi', 'Search radius. Free: 1.9 mi. Premium: 6.2 mi.'],
  ['km', 'Photos per place. Free: 2. Premium: Up to 10.'],
  ['km', 'Reviews per place. Free: 2. Premium: Up to 5.'],
])('with %s, the comparison says "%s"', async (units, expectedLabel) => {
  await renderOffer({ units });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['Terms', 'https://sumac.example/terms'],
  ['Privacy', 'https://sumac.example/privacy'],
])('%s opens %s', async (name, expectedUrl) => {
  await renderOffer();
  await pressControl(name, 'link');

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a build without a store says that Premium is not on sale', async () => {
  services.billing = unavailableBilling;
  await renderOffer();

  expect(await screen.findByText("Premium isn't on sale yet")).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});

test('plans that failed to load can be loaded again', async () => {
  services.billing.getPlans.mockRejectedValueOnce(new Error('store unavailable'));
  await renderOffer();
  await screen.findByText("Couldn't load the plans");

  await pressControl('Try again');
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('going offline disables buying and restoring', async () => {
  await renderOffer();
  await screen.findByText('Yearly');
  await setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getSubscribeButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test('a Paywall opened offline loads its plans on reconnect', async () => {
  await setOnline(false);
  await renderOffer();
  await screen.findByText("You're offline");

  await setOnline(true);
  expect(await screen.findByText('Yearly')).toBeOnTheScreen();
});

test('a Premium account sees its status instead of the plans', async () => {
  await renderPremium('/paywall');

  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  expect(screen.getByText(ACTIVE_STATUS)).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});
