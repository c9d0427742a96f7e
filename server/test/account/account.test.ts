import { expect, it } from 'vitest';
import { accountSchema } from '../../src/account/accountSchemas.js';
import { expectProblem } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

it('starts a new account on the free plan with nothing used', async () => {
  server.clock.set('2030-05-17T13:00:00Z');
  const user = await server.signIn();

  expect(accountSchema.parse(await user.getAccount())).toEqual({
    user: {
      id: user.userId,
      provider: 'google',
      uiLanguage: 'en',
      appearance: 'system',
      createdAt: '2030-05-17T13:00:00.000Z',
    },
    entitlement: { tier: 'free', period: 'none', expiresAt: null },
    usage: {
      assistantUsed: 0,
      assistantLimit: 10,
      importUsed: 0,
      importLimit: 3,
      resetsAt: '2030-05-18T00:00:00.000Z',
    },
    allowances: { free: { assistant: 10, import: 3 }, pro: { assistant: 200, import: 30 } },
    isBillingAvailable: true,
  });
});

it('shows changed preferences on another phone', async () => {
  const user = await server.signIn();
  const otherPhone = await server.signIn({ subject: user.subject });

  await user.patch('/account').send({ uiLanguage: 'tr', appearance: 'dark' });

  expect((await otherPhone.getAccount()).user).toMatchObject({
    uiLanguage: 'tr',
    appearance: 'dark',
  });
});

it('keeps the preference that a request leaves out', async () => {
  const user = await server.signIn();
  await user.patch('/account').send({ uiLanguage: 'tr' });

  const response = await user.patch('/account').send({ appearance: 'light' });

  expect(response.body.user.uiLanguage).toBe('tr');
});

it('refuses an unknown language', async () => {
  const user = await server.signIn();

  expectProblem(await user.patch('/account').send({ uiLanguage: 'de' }), 400, 'validation_failed');
});
