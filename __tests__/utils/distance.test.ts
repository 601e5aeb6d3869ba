import * as fc from 'fast-check';

import { formatDistance } from '@/lib/i18n/format';
import { getDistanceM, getRegionUnits } from '@/lib/utils/distance';

test.each([
  [2, 'km', '10\u00a0m'],
  [244, 'km', '240\u00a0m'],
  [996, 'km', '1\u00a0km'],
  [2_460, 'km', '2.5\u00a0km'],
  [343_460, 'km', '343\u00a0km'],
  [100, 'mi', '330\u00a0ft'],
  [304, 'mi', '0.2\u00a0mi'],
  [10_000, 'mi', '6.2\u00a0mi'],
])('%d metres in %s read %p', (distanceM, units, expectedText) => {
  expect(formatDistance(distanceM, units)).toBe(expectedText);
});

test.each([
  ['US', 'mi'],
  ['GB', 'mi'],
  ['FR', 'km'],
  [null, 'km'],
])('region %s defaults to %s', (regionCode, expectedUnits) => {
  expect(getRegionUnits(regionCode)).toBe(expectedUnits);
});

test('distance takes the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test('distance satisfies the triangle inequality', () => {
  const points = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(points, points, points, (start, middle, end) => {
      const detourM = getDistanceM(start, middle) + getDistanceM(middle, end);
      expect(getDistanceM(start, end)).toBeLessThan(detourM + 1);
    }),
  );
});
