import type { Plan } from '@/lib/services/billing';

const MONTH_COUNTS = { month: 1, year: 12 };

/** Returns `plans` with the longest period first. */
export function sortPlans(plans: Plan[]): Plan[] {
  return [...plans].sort(
    (first, second) => MONTH_COUNTS[second.period] - MONTH_COUNTS[first.period],
  );
}

/** Returns what `plan` saves over the monthly one of `plans`, rounded down so as not to overstate. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPriceMicros = plans.find(({ period }) => period === 'month')?.priceMicros ?? 0;
  const basePriceMicros = monthlyPriceMicros * MONTH_COUNTS[plan.period];
  if (plan.priceMicros >= basePriceMicros) return 0;
  return Math.floor((100 * (basePriceMicros - plan.priceMicros)) / basePriceMicros);
}
