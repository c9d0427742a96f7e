import type { Billing } from './types';

/** The `Billing` of a build that is connected to no store. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  async purchase(plan) {
    throw new Error(`Cannot purchase the ${plan.period} plan: no store is connected`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
