import { assert, integer, property } from 'fast-check';

import { getSavingPercent } from '@/lib/utils/plans';

import { PLANS } from '../support/builders';

const [MONTHLY, YEARLY] = PLANS;

test.each([
  ['a discounted year', YEARLY, PLANS, 44],
  ['a month', MONTHLY, PLANS, 0],
  ['a year that costs more than 12 months', { ...YEARLY, priceMicros: 40_000_000 }, PLANS, 0],
  ['a year with no monthly plan to compare', YEARLY, [YEARLY], 0],
])('the saving of %s', (_, plan, plans, expectedPercent) => {
  expect(getSavingPercent(plan, plans)).toBe(expectedPercent);
});

test('the saving is never overstated, and is less than 1% short', () => {
  const basePriceMicros = 12 * MONTHLY.priceMicros;
  assert(
    property(integer({ min: 1, max: basePriceMicros }), (priceMicros) => {
      const percent = getSavingPercent({ ...YEARLY, priceMicros }, PLANS);
      expect(100 * priceMicros).toBeLessThanOrEqual(basePriceMicros * (100 - percent));
      expect(100 * priceMicros).toBeGreaterThan(basePriceMicros * (99 - percent));
    }),
  );
});
