import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/app';
import { services } from '../../support/services';
import { renderTrips } from '../../support/trips';

async function shareTrip(lookupOverrides) {
  await renderTrips(lookupOverrides);
  await pressControl('Share Paris');
  return services.links.shareText.mock.lastCall[0].message;
}

test('the text holds names, addresses and links, and no diets', async () => {
  expect((await shareTrip()).split('\n\n')).toEqual([
    'Paris',
    'Maison Zaatar\n18 Rue des Tilleuls, Paris\nhttps://sumac.example/p/Maison-Zaatar',
    'Komorebi\n18 Rue des Tilleuls, Paris\nhttps://sumac.example/p/Komorebi',
  ]);
});

test('a retired place is left out', async () => {
  expect(await shareTrip({ retiredPlaceIds: ['Komorebi'] })).not.toContain('Komorebi');
});

test('a place that has not downloaded is shared as its link', async () => {
  const message = await shareTrip({ pendingPlaceIds: ['Komorebi'] });
  expect(message.split('\n\n')).toContain('https://sumac.example/p/Komorebi');
});

test('a failure of the share sheet is reported', async () => {
  services.links.shareText.mockRejectedValue(new Error('no activity handles the intent'));
  await shareTrip();

  expect(screen.getByText(/Couldn't share this trip/)).toBeOnTheScreen();
});
