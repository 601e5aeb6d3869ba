import { formatArrivalTime } from '@/lib/i18n/formatArrival';

const DEPARTURE = Date.parse('2027-03-28T00:50:00Z');
const ARRIVAL = Date.parse('2027-03-28T01:10:00Z');

test('an arrival after the clocks go forward uses the new offset', () => {
  expect(formatArrivalTime(ARRIVAL, 60, DEPARTURE)).toBe('arrive 03:10');
});

test("an arrival at a place without an offset uses the device's zone", () => {
  expect(formatArrivalTime(DEPARTURE, null, DEPARTURE)).toBe('arrive 01:50');
});
