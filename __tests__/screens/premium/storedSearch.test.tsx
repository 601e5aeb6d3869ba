// This test needs a file of its own: the cache's write throttle is module state, which stalls once
// an earlier test has moved the clock.
import { screen } from '@testing-library/react-native';

import { advanceTime, getPlaceNames } from '../../support/app';
import { EXPIRES_AT, GRACE_ENDS_AT } from '../../support/billingServer';
import { buildPlaces, renderPremium, restartApp } from '../../support/premium';
import { stubSearch } from '../../support/server';
import { services, setOnline } from '../../support/services';

test('a stored Premium search shrinks to the free radius when the grace period ends', async () => {
  jest.setSystemTime(EXPIRES_AT - 3_600_000);
  stubSearch({ radiusM: 10_000, limit: 60, places: buildPlaces(10, 1_000) });
  await renderPremium('/');
  await screen.findByText('Place 1');
  await setOnline(false);
  services.location.hasPermission.mockResolvedValue(false);
  await restartApp('/', GRACE_ENDS_AT - 1);
  expect(getPlaceNames()).toHaveLength(10);

  await advanceTime(1);
  expect(getPlaceNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
});
