import { array, assert, double, property, record } from 'fast-check';

import { getClusterRegion, getEnclosingRegion, wrapLongitude } from '@/lib/utils/mapRegion';

import { PARIS } from '../support/builders';

const createDegrees = (limit) => double({ min: -limit, max: limit, noNaN: true });

/** Points within half a degree of a centre anywhere on the map. */
const nearbyPoints = record({
  center: record({ lat: createDegrees(80), lng: createDegrees(180) }),
  offsets: array(record({ lat: createDegrees(0.5), lng: createDegrees(0.5) }), { minLength: 1 }),
}).map(({ center, offsets }) =>
  offsets.map(({ lat, lng }) => ({ lat: center.lat + lat, lng: wrapLongitude(center.lng + lng) })),
);

test('an enclosing region contains every point', () => {
  assert(
    property(nearbyPoints, (points) => {
      const { center, span } = getEnclosingRegion(points);
      for (const { lat, lng } of points) {
        expect(Math.abs(lat - center.lat)).toBeLessThan(span.lat / 2);
        expect(Math.abs(wrapLongitude(lng - center.lng))).toBeLessThan(span.lng / 2);
      }
    }),
  );
});

test('an enclosing region takes the short way across the antimeridian', () => {
  const { center, span } = getEnclosingRegion([
    { lat: -16.8, lng: 179.9 },
    { lat: -16.8, lng: -179.7 },
  ]);

  expect(center.lng).toBeCloseTo(-179.9);
  expect(span.lng).toBeLessThan(1);
});

test('a cluster of adjacent places has no region to zoom to', () => {
  expect(getClusterRegion([PARIS, { ...PARIS, lat: PARIS.lat + 0.0001 }])).toBeNull();
});
