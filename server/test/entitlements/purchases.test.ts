import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/time.js';
import { countByStatus, expectProblem, runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function getTimeAfter(durationMs: number): Date {
  return addMilliseconds(server.clock.now(), durationMs);
}

async function getTier(user): Promise<string> {
  return (await user.getAccount()).entitlement.tier;
}

it('grants Pro and its allowances for a token that the verifier accepts', async () => {
  const user = await server.signIn();
  const expiresAt = getTimeAfter(365 * DAY_MS);

  const response = await user.purchase(expiresAt, { period: 'yearly' });

  expect(response.body).toMatchObject({
    entitlement: { tier: 'pro', period: 'yearly', expiresAt: expiresAt.toISOString() },
    usage: { assistantLimit: 200, importLimit: 30 },
  });
});

it('refuses a token that the verifier rejects', async () => {
  const user = await server.signIn();

  const response = await user.post('/entitlement/purchases').send({ purchaseToken: 'forged' });

  expectProblem(response, 422, 'purchase_invalid');
});

it.each([
  ['patch', '/account'],
  ['post', '/entitlement/purchases'],
])('does not let a client declare itself Pro through %s %s', async (method, path) => {
  const user = await server.signIn();
  const entitlement = { tier: 'pro', period: 'yearly', expiresAt: getTimeAfter(DAY_MS) };

  await user[method](path)
    .send({ ...entitlement, entitlement, purchaseToken: 'fake:yearly:old:1' })
    .expect(200);

  expect(await getTier(user)).toBe('free');
});

it('changes nothing when a token is replayed', async () => {
  const user = await server.signIn();
  const [expiresAt, purchaseId] = [getTimeAfter(DAY_MS), randomUUID()];
  await user.purchase(expiresAt, { purchaseId });
  const expectedRows = await server.query('select * from entitlements order by user_id');
  server.clock.advance(MINUTE_MS);

  await user.purchase(expiresAt, { purchaseId }).expect(200);

  expect(await server.query('select * from entitlements order by user_id')).toEqual(expectedRows);
});

it('extends the expiry on a renewal', async () => {
  const user = await server.signIn();
  const [renewedExpiry, purchaseId] = [getTimeAfter(60 * DAY_MS), randomUUID()];
  await user.purchase(getTimeAfter(30 * DAY_MS), { purchaseId });

  const response = await user.purchase(renewedExpiry, { purchaseId });

  expect(response.body.entitlement.expiresAt).toBe(renewedExpiry.toISOString());
});

it('keeps a later expiry when an older token arrives', async () => {
  const user = await server.signIn();
  const { body: expectedAccount } = await user.purchase(getTimeAfter(365 * DAY_MS), {
    period: 'yearly',
  });

  const response = await user.purchase(getTimeAfter(DAY_MS));

  expect(response.body.entitlement).toEqual(expectedAccount.entitlement);
});

it('computes the expiry when the entitlement is read', async () => {
  const user = await server.signIn();
  const expiresAt = getTimeAfter(MINUTE_MS);
  await user.purchase(expiresAt);

  server.clock.set(expiresAt);

  expect(await user.getAccount()).toMatchObject({
    entitlement: { tier: 'free', period: 'none', expiresAt: expiresAt.toISOString() },
    usage: { assistantLimit: 10 },
  });
});

describe('one purchase', () => {
  it('is refused on a second live account', async () => {
    const purchaseId = randomUUID();
    await (await server.signIn()).purchase(getTimeAfter(DAY_MS), { purchaseId });

    const response = await (
      await server.signIn()
    ).purchase(getTimeAfter(2 * DAY_MS), { purchaseId });

    expectProblem(response, 409, 'purchase_in_use');
  });

  it('is no conflict on a second account once it has expired', async () => {
    const [expiresAt, purchaseId] = [getTimeAfter(-DAY_MS), randomUUID()];
    await (await server.signIn()).purchase(expiresAt, { purchaseId });

    const response = await (await server.signIn()).purchase(expiresAt, { purchaseId });

    expect(response.body.entitlement.tier).toBe('free');
  });

  it('moves to the account that renews it after its expiry', async () => {
    const purchaseId = randomUUID();
    await (await server.signIn()).purchase(getTimeAfter(-DAY_MS), { purchaseId });
    const user = await server.signIn();

    await user.purchase(getTimeAfter(DAY_MS), { purchaseId });

    expect(await getTier(user)).toBe('pro');
  });

  it('serves exactly one of the accounts that send it at once', async () => {
    const purchaseId = randomUUID();
    const users = await runConcurrently(6, () => server.signIn());

    const responses = await Promise.all(
      users.map(user => user.purchase(getTimeAfter(DAY_MS), { purchaseId })),
    );

    expect(countByStatus(responses)).toEqual({ 200: 1, 409: 5 });
  });

  it('is restored on a new account after deletion', async () => {
    const [expiresAt, purchaseId] = [getTimeAfter(DAY_MS), randomUUID()];
    const deletedUser = await server.signIn();
    await deletedUser.purchase(expiresAt, { purchaseId });
    await deletedUser.delete('/account');
    const newUser = await server.signIn({ subject: deletedUser.subject });

    await newUser.purchase(expiresAt, { purchaseId });

    expect(await getTier(newUser)).toBe('pro');
  });
});

describe('the store', () => {
  async function signInWithVerifier(purchaseVerifier, subject?: string) {
    return (await server.startInstance({ purchaseVerifier })).signIn({ subject });
  }

  it('ends Pro by reporting the purchase as revoked', async () => {
    const purchase = {
      purchaseId: randomUUID(),
      period: 'monthly',
      expiresAt: getTimeAfter(DAY_MS),
    };
    const subscriber = await server.signIn();
    await subscriber.purchase(purchase.expiresAt, purchase);
    const verifyPurchase = async () => ({ ...purchase, isRevoked: true });
    const user = await signInWithVerifier({ verifyPurchase }, subscriber.subject);

    await user.purchase(purchase.expiresAt, purchase);

    expect(await getTier(user)).toBe('free');
  });

  it('gives billing_unavailable when it cannot be reached', async () => {
    const user = await signInWithVerifier({
      verifyPurchase: () => Promise.reject(new Error('down')),
    });

    expectProblem(await user.purchase(getTimeAfter(DAY_MS)), 503, 'billing_unavailable');
  });

  it('is reported as unavailable, and accepts no fake token, when none is connected', async () => {
    const user = await signInWithVerifier(null);

    expect((await user.getAccount()).isBillingAvailable).toBe(false);
    expectProblem(await user.purchase(getTimeAfter(DAY_MS)), 503, 'billing_unavailable');
  });
});
