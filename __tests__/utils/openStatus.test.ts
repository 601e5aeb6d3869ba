import * as fc from 'fast-check';

import { formatOpenStatus } from '@/lib/i18n/formatOpenStatus';
import { getOpenStatus } from '@/lib/utils/openStatus';

import { normalizeText } from '../support/language';

function buildHours(intervals, overrides = {}) {
  return {
    openIntervals: intervals.map(([start, end]) => ({ start, end })),
    isAlwaysOpen: false,
    hoursValidUntil: '2027-04-01T00:00:00+02:00',
    ...overrides,
  };
}

function getStatusText(hours, timestamp) {
  const now = Date.parse(timestamp);
  return normalizeText(formatOpenStatus(getOpenStatus(hours, now), now).line);
}

test('a place in another time zone uses its local time', () => {
  const hours = buildHours([
    ['2027-01-14T10:00:00+09:00', '2027-01-14T18:00:00+09:00'],
    ['2027-01-15T10:00:00+09:00', '2027-01-15T18:00:00+09:00'],
  ]);
  expect(getStatusText(hours, '2027-01-14T09:25Z')).toBe('Closed · opens Fri 10:00 local time');
});

test.each([
  ['2027-01-11T22:46+01:00', 'Open until 02:00'],
  ['2027-01-12T00:59+01:00', 'Open until 02:00'],
  ['2027-01-12T01:00+01:00', 'Closes soon · 02:00'],
  ['2027-01-12T01:15+01:00', 'Closes soon · 02:00'],
  ['2027-01-12T02:00+01:00', 'Closed · opens Sat 19:00'],
  ['2027-01-17T01:15+01:00', 'Closes soon · 02:00'],
])('overnight hours at %s read %p', (timestamp, expectedText) => {
  const hours = buildHours([
    ['2027-01-11T19:00:00+01:00', '2027-01-12T02:00:00+01:00'],
    ['2027-01-16T19:00:00+01:00', '2027-01-17T02:00:00+01:00'],
  ]);
  expect(getStatusText(hours, timestamp)).toBe(expectedText);
});

test.each([
  ['2027-01-14T14:30+01:00', 'Closes soon · 15:00'],
  ['2027-01-14T16:00+01:00', 'Closed · opens 18:00'],
  ['2027-01-14T18:00+01:00', 'Open until 23:00'],
])('split hours at %s read %p', (timestamp, expectedText) => {
  const hours = buildHours([
    ['2027-01-14T11:00:00+01:00', '2027-01-14T15:00:00+01:00'],
    ['2027-01-14T18:00:00+01:00', '2027-01-14T23:00:00+01:00'],
  ]);
  expect(getStatusText(hours, timestamp)).toBe(expectedText);
});

test('the hour skipped by daylight saving time does not count as open time', () => {
  const hours = buildHours([['2027-03-27T19:00:00+01:00', '2027-03-28T03:15:00+02:00']]);
  expect(getStatusText(hours, '2027-03-28T00:30Z')).toBe('Closes soon · 03:15');
});

test('a closing time more than a day away names its weekday', () => {
  const hours = buildHours([['2027-01-15T08:00:00+01:00', '2027-01-17T23:00:00+01:00']]);
  expect(getStatusText(hours, '2027-01-15T12:00+01:00')).toBe('Open until Sun 23:00');
});

test('an always open place never closes soon', () => {
  const hours = buildHours([], { isAlwaysOpen: true });
  expect(getStatusText(hours, '2027-03-31T23:30+02:00')).toBe('Open 24 hours');
});

test('the end of the known hours is not a closing time', () => {
  const hours = buildHours([['2027-03-31T19:00:00+02:00', '2027-04-01T00:00:00+02:00']]);
  expect(getStatusText(hours, '2027-03-31T23:30+02:00')).toBe('Open');
});

test('a place without hours is unknown', () => {
  const hours = buildHours([], { hoursValidUntil: null });
  expect(getStatusText(hours, '2027-01-14T12:00Z')).toBe('Hours unknown');
});

test('a place with an empty list of periods is closed', () => {
  expect(getStatusText(buildHours([]), '2027-01-14T12:00Z')).toBe('Closed');
});

test('expired hours are unknown, not closed', () => {
  expect(getStatusText(buildHours([]), '2027-04-02T12:00Z')).toBe('Hours unknown');
});

test('a place is closed exactly when no interval contains the instant', () => {
  const instants = fc.integer({ min: 0, max: 300 }).map((minute) => minute * 60_000);

  fc.assert(
    fc.property(
      fc.uniqueArray(instants, { minLength: 4, maxLength: 4 }),
      instants,
      (edges, now) => {
        edges.sort((first, second) => first - second);
        const timestamps = edges.map((edge) => new Date(edge).toISOString());
        const hours = buildHours([timestamps.slice(0, 2), timestamps.slice(2)]);
        const passedEdgeCount = edges.filter((edge) => edge <= now).length;

        expect(getOpenStatus(hours, now).kind === 'closed').toBe(passedEdgeCount % 2 === 0);
      },
    ),
  );
});

test.each([
  ['closed_temporarily', 'Temporarily closed'],
  ['closed_permanently', 'Permanently closed'],
])('a place that is %s reads "%s" during its listed hours', (businessStatus, expectedText) => {
  const hours = buildHours([], { businessStatus, isAlwaysOpen: true });
  expect(getStatusText(hours, '2027-01-14T12:00Z')).toBe(expectedText);
});
