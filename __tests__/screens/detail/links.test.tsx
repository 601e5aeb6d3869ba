import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchApp, pressControl, renderApp, restartApp } from '../../support/app';
import { findDetailHeading, PLACE_LINK, renderDetail } from '../../support/detail';
import { stubPlaceDetail } from '../../support/places';
import { getLastParams } from '../../support/server';
import { services } from '../../support/services';

test("Share sends the place's link, and nothing about the user", async () => {
  await renderDetail({}, { diets: ['vegan'] });
  await pressControl('Share');

  expect(services.links.shareLink).toHaveBeenCalledWith({
    title: 'Maison Zaatar',
    url: 'https://sumac.example/p/Maison-Zaatar',
  });
});

test('a share sheet that fails to open is reported', async () => {
  services.links.shareLink.mockRejectedValue(new Error('no activity handles the intent'));
  await renderDetail();
  await pressControl('Share');

  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn't share/);
});

test.each([
  ['before', () => launchApp(PLACE_LINK)],
  ['after', () => renderApp({ url: PLACE_LINK })],
])(
  '%s onboarding, a link starts the app on the place and Back goes to Explore',
  async (_, startApp) => {
    stubPlaceDetail();
    await startApp();
    await findDetailHeading();

    await pressControl('Back');
    expect(await screen.findByRole('button', { name: /Change search area/ })).toBeOnTheScreen();
  },
);

test('onboarding that a link deferred shows at the next ordinary start', async () => {
  stubPlaceDetail();
  await launchApp(PLACE_LINK);
  await findDetailHeading();
  await pressControl('Back');
  await restartApp();

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('onboarding that a link deferred keeps the diets that were saved since', async () => {
  stubPlaceDetail();
  await launchApp(PLACE_LINK);
  await findDetailHeading();
  await pressControl('Back');
  await pressControl('Gluten-free', 'checkbox');
  await pressControl('Save as my diets');
  await restartApp();
  await pressControl('Vegan', 'checkbox');
  await pressControl('Continue');

  expect(getLastParams('/places/search').diets).toBe('vegan,gluten_free');
});

test('a link that arrives over another place opens its own place', async () => {
  await renderDetail();
  stubPlaceDetail({ name: 'Le Potager' });
  act(() => router.navigate('/p/Le-Potager?utm_source=chat'));

  expect(await findDetailHeading('Le Potager')).toBeOnTheScreen();
});
