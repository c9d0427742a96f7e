import { createFakePurchase } from '../../dev/billing/createFakeBilling';
import { selectAccount, selectIsPro } from '../../src/store/accountSelectors';
import { refreshAccount } from '../../src/store/accountThunks';
import {
  confirmPurchase,
  loadPlans,
  purchasePlan,
  restorePurchase,
} from '../../src/store/billingThunks';
import {
  createBillingServer,
  createSpiedBilling,
  DAY_MS,
  PURCHASES_ROUTE,
} from '../support/fakePurchases';
import { createProblem } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';

const PLAN = { period: 'monthly', price: 4.99, currencyCode: 'USD' };

async function createSignedInPhone(scenario = 'success') {
  const server = createBillingServer();
  const billing = createSpiedBilling(scenario);
  const phone = createPhone(server, { billing });
  await phone.signIn();
  return { server, billing, phone, isPro: () => phone.select(selectIsPro, Date.now()) };
}

async function createPhoneWithUnconfirmedPurchase() {
  const context = await createSignedInPhone();
  context.server.failNext(PURCHASES_ROUTE, 'dropRequest');
  await context.phone.dispatch(purchasePlan(PLAN));
  return context;
}

/** A refresh does not wait for the purchase that it sends. */
async function waitForPurchaseSync(phone) {
  await phone.waitForSync();
  await new Promise(resolve => setImmediate(resolve));
}

describe('purchasePlan', () => {
  it('makes the user Pro', async () => {
    const { phone, isPro } = await createSignedInPhone();

    expect(await phone.dispatch(purchasePlan(PLAN))).toBe('activated');
    expect(isPro()).toBe(true);
  });

  it('sends the server nothing but the purchase token', async () => {
    const { phone, server } = await createSignedInPhone();

    await phone.dispatch(purchasePlan(PLAN));

    expect(server.listRequests(PURCHASES_ROUTE).map(({ body }) => body)).toEqual([
      { purchaseToken: expect.stringMatching(/^fake:monthly:/) },
    ]);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['failed', 'purchaseFailed'],
    ['storeError', 'purchaseFailed'],
  ])('in the store scenario %s gives %s without a server call', async (scenario, outcome) => {
    const { phone, server } = await createSignedInPhone(scenario);

    expect(await phone.dispatch(purchasePlan(PLAN))).toBe(outcome);
    expect(server.listRequests(PURCHASES_ROUTE)).toEqual([]);
  });

  it.each([
    ['invalid', createProblem(422, 'purchase_invalid')],
    ['inUse', createProblem(409, 'purchase_in_use')],
    ['unconfirmed', createProblem(503, 'billing_unavailable')],
    ['unconfirmed', 'dropRequest'],
  ])('gives %s and grants nothing when the server answers %j', async (outcome, fault) => {
    const { phone, server, isPro } = await createSignedInPhone();
    server.failNext(PURCHASES_ROUTE, fault);

    expect(await phone.dispatch(purchasePlan(PLAN))).toBe(outcome);
    expect(isPro()).toBe(false);
  });

  it('buys again when the earlier subscription has expired', async () => {
    const { phone, billing } = await createSignedInPhone();
    billing.getEntitlement.mockResolvedValue(createFakePurchase('monthly', Date.now() - DAY_MS));

    expect(await phone.dispatch(purchasePlan(PLAN))).toBe('activated');
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('is not undone by an account response that was sent before the purchase', async () => {
    const { phone, server, isPro } = await createSignedInPhone();
    const heldResponse = server.holdNext('GET /account');
    const refresh = phone.dispatch(refreshAccount());
    await heldResponse.arrived;

    const purchase = phone.dispatch(purchasePlan(PLAN));
    await new Promise(resolve => setImmediate(resolve));
    heldResponse.release();
    await Promise.all([refresh, purchase]);

    expect(isPro()).toBe(true);
  });
});

describe('a paid purchase that the server missed', () => {
  it.each([
    ['at the next launch', phone => phone.launch()],
    ['on return to the foreground', phone => phone.services.device.enterForeground()],
    ['on reconnection', phone => [phone.goOffline(), phone.goOnline()]],
    ['by confirmPurchase', phone => phone.dispatch(confirmPurchase())],
  ])('is activated %s', async (_, trigger) => {
    const { phone, isPro } = await createPhoneWithUnconfirmedPurchase();

    await trigger(phone);
    await waitForPurchaseSync(phone);

    expect(isPro()).toBe(true);
  });

  it('is activated instead of paid for again', async () => {
    const { phone, billing } = await createPhoneWithUnconfirmedPurchase();

    expect(await phone.dispatch(purchasePlan(PLAN))).toBe('activated');
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('is not paid for again while the server stays unreachable', async () => {
    const { phone, server, billing } = await createPhoneWithUnconfirmedPurchase();
    server.failNext(PURCHASES_ROUTE, 'dropRequest');

    expect(await phone.dispatch(purchasePlan(PLAN))).toBe('unreachable');
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('stays unconfirmed when confirmPurchase fails too', async () => {
    const { phone, server } = await createPhoneWithUnconfirmedPurchase();
    server.failNext(PURCHASES_ROUTE, 'dropRequest');

    expect(await phone.dispatch(confirmPurchase())).toBe('unconfirmed');
  });
});

describe('a refresh', () => {
  it('picks up a renewal', async () => {
    const { phone, billing } = await createSignedInPhone();
    await phone.dispatch(purchasePlan(PLAN));
    const renewedUntilMs = Date.now() + 60 * DAY_MS;
    billing.getEntitlement.mockResolvedValue(createFakePurchase('monthly', renewedUntilMs));

    phone.services.device.enterForeground();
    await waitForPurchaseSync(phone);

    expect(Date.parse(phone.select(selectAccount).entitlement.expiresAt)).toBe(renewedUntilMs);
  });

  it('never prompts for the store account', async () => {
    const { phone, billing } = await createSignedInPhone();

    await waitForPurchaseSync(phone);

    expect(billing.restore).not.toHaveBeenCalled();
  });
});

describe('restorePurchase', () => {
  it.each([
    ['success', 'activated'],
    ['nothingToRestore', 'nothingToRestore'],
    ['expired', 'expired'],
    ['failed', 'restoreFailed'],
  ])('in the store scenario %s gives %s', async (scenario, outcome) => {
    const { phone, isPro } = await createSignedInPhone(scenario);

    expect(await phone.dispatch(restorePurchase())).toBe(outcome);
    expect(isPro()).toBe(outcome === 'activated');
  });
});

describe('loadPlans', () => {
  it('offers nothing while the account has never been loaded', async () => {
    const server = createBillingServer();
    const phone = createPhone(server, { billing: createSpiedBilling() });
    server.failNext('GET /account', 'dropRequest');
    server.failNext('GET /account', 'dropRequest');
    await phone.signIn();

    expect(await phone.dispatch(loadPlans())).toBeNull();
  });
});
