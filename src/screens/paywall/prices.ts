import type { Plan } from '../../adapters/billing/types';
import type { Language } from '../../generated';

const MONTHS_PER_YEAR = 12;

export function formatPrice({ price, currencyCode }: Plan, language: Language): string {
  return new Intl.NumberFormat(language, { style: 'currency', currency: currencyCode }).format(
    price,
  );
}

export function formatMonthlyEquivalent(yearlyPlan: Plan, language: Language): string {
  return formatPrice({ ...yearlyPlan, price: yearlyPlan.price / MONTHS_PER_YEAR }, language);
}

/** Against twelve monthly payments, rounded down so that it never overstates. 0 without a saving. */
export function getYearlySavingPercent(plans: Plan[]): number {
  const monthly = plans.find(plan => plan.period === 'monthly');
  const yearly = plans.find(plan => plan.period === 'yearly');
  if (!monthly || !yearly) {
    return 0;
  }
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (monthly.price * MONTHS_PER_YEAR)));
}
