import { formatDuration } from '@/lib/i18n/format';

test.each([
  [0, '1 min'],
  [89, '1 min'],
  [90, '2 min'],
  [3_569, '59 min'],
  [3_570, '1 h'],
  [3_900, '1 h 5 min'],
  [37_800, '10 h 30 min'],
])('formats %i seconds as %s', (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText);
});
