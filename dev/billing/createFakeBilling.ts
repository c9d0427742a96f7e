import { v4 as createUuid } from 'uuid';
import type { Billing, Plan, StorePurchase } from '../../src/adapters/billing/types';
import { unavailableBilling } from '../../src/adapters/billing/unavailableBilling';
import type { KeyValueStore } from '../../src/adapters/keyValueStore/types';
import type { Language } from '../../src/generated';

export const BILLING_SCENARIOS = [
  'success',
  'cancelled',
  'failed',
  'nothingToRestore',
  'expired',
  'noStore',
  'storeError',
  'stalled',
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

interface FakeBillingOptions {
  /** Called on each use, so that the scenario can change while the app runs. */
  getScenario: () => BillingScenario;
  /** Holds the purchase. Not the app's own instance: a store's records outlive an account. */
  keyValueStore: KeyValueStore;
  /** Selects the storefront's currency. */
  language: Language;
}

const PURCHASE_KEY = 'purchaseToken';
const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAY_COUNTS = { monthly: 30, yearly: 365 };

const PLANS: Record<Language, Plan[]> = {
  en: [
    { period: 'monthly', price: 4.99, currencyCode: 'USD' },
    { period: 'yearly', price: 29.99, currencyCode: 'USD' },
  ],
  tr: [
    { period: 'monthly', price: 169.99, currencyCode: 'TRY' },
    { period: 'yearly', price: 1019.99, currencyCode: 'TRY' },
  ],
};

/** In the token format that the dev server's `PurchaseVerifier` accepts. */
export function createFakePurchase(
  period: Plan['period'],
  expiresAtMs = Date.now() + PERIOD_DAY_COUNTS[period] * DAY_MS,
  purchaseId = createUuid(),
): StorePurchase {
  return { purchaseToken: `fake:${period}:${purchaseId}:${expiresAtMs}` };
}

function createUniformBilling(respond: () => Promise<never>): Billing {
  return { getPlans: respond, purchase: respond, restore: respond, getEntitlement: respond };
}

function createWorkingBilling({ keyValueStore, language }: FakeBillingOptions): Billing {
  async function readPurchase() {
    const purchaseToken = await keyValueStore.getItem(PURCHASE_KEY);
    return purchaseToken === null ? null : { purchaseToken };
  }

  async function recordPurchase(period: Plan['period']) {
    const purchase = createFakePurchase(period);
    await keyValueStore.setItem(PURCHASE_KEY, purchase.purchaseToken);
    return purchase;
  }

  return {
    getPlans: async () => PLANS[language],
    purchase: async plan => ({ status: 'purchased', ...(await recordPurchase(plan.period)) }),
    // Without a purchase on this phone, it finds one that was made on another.
    restore: async () => (await readPurchase()) ?? recordPurchase('yearly'),
    getEntitlement: readPurchase,
  };
}

export function createFakeBilling(options: FakeBillingOptions): Billing {
  const workingBilling = createWorkingBilling(options);
  const failingBilling = createUniformBilling(() =>
    Promise.reject(new Error(`Store failure in billing scenario "${options.getScenario()}"`)),
  );
  const billingByScenario: Record<BillingScenario, Billing> = {
    success: workingBilling,
    cancelled: { ...workingBilling, purchase: async () => ({ status: 'cancelled' }) },
    failed: {
      ...workingBilling,
      purchase: failingBilling.purchase,
      restore: failingBilling.restore,
    },
    nothingToRestore: {
      ...workingBilling,
      restore: async () => null,
      getEntitlement: async () => null,
    },
    expired: {
      ...workingBilling,
      restore: async () => createFakePurchase('monthly', Date.now() - DAY_MS),
      getEntitlement: async () => null,
    },
    noStore: unavailableBilling,
    storeError: failingBilling,
    stalled: createUniformBilling(() => new Promise(() => {})),
  };

  function getBilling() {
    return billingByScenario[options.getScenario()];
  }

  return {
    getPlans: () => getBilling().getPlans(),
    purchase: plan => getBilling().purchase(plan),
    restore: () => getBilling().restore(),
    getEntitlement: () => getBilling().getEntitlement(),
  };
}
