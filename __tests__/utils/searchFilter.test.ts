import * as fc from 'fast-check';

import { FILTER_FLAGS } from '@/lib/api/search';
import { matchesFilter } from '@/lib/utils/searchFilter';

import { buildPlace, buildTag, NOW } from '../support/builders';

function isMatch(placeOverrides, filter) {
  return matchesFilter(
    buildPlace(placeOverrides),
    { diets: [], cuisine: null, ...filter },
    Date.parse(NOW),
  );
}

test.each([
  ['is open', {}, true],
  ['never closes', { isAlwaysOpen: true, openIntervals: [] }, true],
  ['closes soon', { openIntervals: [{ start: NOW, end: '2027-01-14T18:01:00Z' }] }, true],
  ['has just closed', { openIntervals: [{ start: '2027-01-14T10:00:00Z', end: NOW }] }, false],
  ['has unknown hours', { hoursValidUntil: null }, false],
  ['is temporarily closed', { businessStatus: 'closed_temporarily' }, false],
])('openNow decides on a place that %s', (_, hours, expected) => {
  expect(isMatch(hours, { openNow: true })).toBe(expected);
});

describe.each([
  ['verifiedOnly', { state: 'verified' }],
  ['dedicatedOnly', { isDedicated: true }],
])('%s', (flag, qualification) => {
  const place = { dietTags: [buildTag('vegan', qualification), buildTag('gluten_free')] };

  test('accepts a place that qualifies for the selected diet', () => {
    expect(isMatch(place, { [flag]: true, diets: ['vegan'] })).toBe(true);
  });

  test('rejects a place that qualifies for only one of two diets', () => {
    expect(isMatch(place, { [flag]: true, diets: ['vegan', 'gluten_free'] })).toBe(false);
  });

  test('without diets, accepts a place that qualifies for any', () => {
    expect(isMatch(place, { [flag]: true })).toBe(true);
  });

  test('without diets, rejects a place that qualifies for none', () => {
    expect(isMatch({}, { [flag]: true })).toBe(false);
  });
});

test('a place matches several flags exactly when it matches each of them', () => {
  const qualification = fc.record({
    state: fc.constantFrom('verified', 'unverified'),
    isDedicated: fc.boolean(),
  });
  const placeArbitrary = fc.record({
    businessStatus: fc.constantFrom('operational', 'closed_temporarily'),
    dietTags: fc
      .tuple(qualification, qualification)
      .map(([vegan, halal]) => [buildTag('vegan', vegan), buildTag('halal', halal)]),
  });
  const dietsArbitrary = fc.subarray(['vegan', 'halal']);
  const flagsArbitrary = fc.subarray([...FILTER_FLAGS], { minLength: 1 });

  fc.assert(
    fc.property(placeArbitrary, dietsArbitrary, flagsArbitrary, (place, diets, flags) => {
      const filter = { diets, ...Object.fromEntries(flags.map((flag) => [flag, true])) };
      const expected = flags.every((flag) => isMatch(place, { diets, [flag]: true }));
      expect(isMatch(place, filter)).toBe(expected);
    }),
  );
});
