import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { createFakeServer } from './fakeServer';

export const PURCHASES_ROUTE = 'POST /entitlement/purchases';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** An entitlement as the server reports it while it runs. */
export function createProEntitlement(expiresAtMs = Date.now() + DAY_MS) {
  return { tier: 'pro', period: 'monthly', expiresAt: new Date(expiresAtMs).toISOString() };
}

/** A fake server that accepts the fake `Billing`'s tokens, as the dev server does. */
export function createBillingServer() {
  const server = createFakeServer();
  server.addRoute(PURCHASES_ROUTE, ({ body }) => {
    const [, period, , expiresAtMs] = body.purchaseToken.split(':');
    const plan =
      Number(expiresAtMs) > Date.now() ? { tier: 'pro', period } : { tier: 'free', period: 'none' };
    server.setAccount({ entitlement: { ...createProEntitlement(Number(expiresAtMs)), ...plan } });
    return { status: 200, body: server.getAccount() };
  });
  return server;
}

/** The dev fake with spies on its methods. Assign `scenario` to change its behaviour. */
export function createSpiedBilling(scenario = 'success', language = 'en') {
  const billing = createFakeBilling({
    getScenario: () => billing.scenario,
    keyValueStore: createFakeKeyValueStore(),
    language,
  });
  for (const method of Object.keys(billing)) {
    billing[method] = jest.fn(billing[method]);
  }
  return Object.assign(billing, { scenario });
}
