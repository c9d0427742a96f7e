import { describe, expect, it, vi } from 'vitest';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { runWithAllowance } from '../../src/usage/allowances.js';
import { chargeModelCall } from '../../src/usage/modelCallCap.js';
import { runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function charge({ userId }, feature = 'assistant', task = async () => 'result') {
  return runWithAllowance(server.dependencies, { userId, feature }, task);
}

async function countGrants(
  attemptCount: number,
  attempt: () => Promise<unknown>,
  refusalCode: string,
) {
  const codes = await runConcurrently(attemptCount, () =>
    attempt().then(
      () => 'granted',
      error => error.code,
    ),
  );
  expect(new Set(codes)).toEqual(new Set(['granted', refusalCode]));
  return codes.filter(code => code === 'granted').length;
}

async function getUsage(user) {
  return (await user.getAccount()).usage;
}

describe('limits', () => {
  it('grants exactly 10 of 50 concurrent charges against a free allowance', async () => {
    const user = await server.signIn();

    expect(await countGrants(50, () => charge(user), 'allowance_exhausted')).toBe(10);
  });

  it('grants a free user 3 imports', async () => {
    const user = await server.signIn();

    expect(await countGrants(5, () => charge(user, 'import'), 'allowance_exhausted')).toBe(3);
  });

  it.each([
    ['assistant', 200],
    ['import', 30],
  ])('limits a subscriber to the %s allowance of %i', async (feature, limit) => {
    const user = await server.signIn();
    await user.purchase(addMilliseconds(server.clock.now(), DAY_MS));

    expect(await countGrants(limit + 1, () => charge(user, feature), 'allowance_exhausted')).toBe(
      limit,
    );
  });

  it('counts the two features apart', async () => {
    const user = await server.signIn();
    await runConcurrently(3, () => charge(user, 'import'));

    const { usage } = await charge(user, 'assistant');

    expect(usage).toMatchObject({ assistantUsed: 1, importUsed: 3 });
  });

  it('charges before the task runs', async () => {
    const user = await server.signIn();

    const { result } = await charge(user, 'assistant', () => getUsage(user));

    expect(result.assistantUsed).toBe(1);
  });

  it('does not run the task at the limit', async () => {
    const user = await server.signIn();
    await runConcurrently(3, () => charge(user, 'import'));
    const task = vi.fn();

    await expect(charge(user, 'import', task)).rejects.toMatchObject({
      code: 'allowance_exhausted',
    });

    expect(task).not.toHaveBeenCalled();
  });
});

describe('the UTC day', () => {
  async function signInWithSpentImports() {
    server.clock.set('2030-12-31T23:59:59.999Z');
    const user = await server.signIn();
    await runConcurrently(3, () => charge(user, 'import'));
    return user;
  }

  it('refuses until its last millisecond, and names the reset time', async () => {
    const user = await signInWithSpentImports();

    await expect(charge(user, 'import')).rejects.toMatchObject({
      problem: { status: 429, code: 'allowance_exhausted', resetsAt: '2031-01-01T00:00:00.000Z' },
    });
  });

  it('resets the allowance at midnight', async () => {
    const user = await signInWithSpentImports();
    server.clock.advance(1);

    const { usage } = await charge(user, 'import');

    expect(usage).toMatchObject({ importUsed: 1, resetsAt: '2031-01-02T00:00:00.000Z' });
  });
});

describe('refunds', () => {
  it('returns the use of a failed call', async () => {
    const user = await server.signIn();
    await charge(user);

    const call = charge(user, 'assistant', () => Promise.reject(new Error('model failed')));

    await expect(call).rejects.toThrow('model failed');
    expect((await getUsage(user)).assistantUsed).toBe(1);
  });

  it('returns it to the day that it was charged to', async () => {
    server.clock.set('2030-12-31T23:59:59Z');
    const user = await server.signIn();

    const call = charge(user, 'assistant', async () => {
      server.clock.advance(2000);
      await charge(user);
      throw new Error('model failed');
    });

    await expect(call).rejects.toThrow('model failed');
    expect(
      await server.query(
        'select date::text, assistant_used from usage_counters where user_id = $1 order by 1',
        [user.userId],
      ),
    ).toEqual([
      { date: '2030-12-31', assistant_used: 0 },
      { date: '2031-01-01', assistant_used: 1 },
    ]);
  });
});

describe('the daily cap on all model calls', () => {
  it('grants exactly its limit to concurrent calls', async () => {
    const { dependencies } = await server.startInstance({ config: { modelDailyCallLimit: 7 } });
    server.clock.set('2040-01-01T12:00:00Z');

    expect(await countGrants(30, () => chargeModelCall(dependencies), 'model_unavailable')).toBe(7);
  });

  it('resets at midnight', async () => {
    const { dependencies } = await server.startInstance({ config: { modelDailyCallLimit: 1 } });
    server.clock.set('2040-02-01T23:59:59.999Z');
    await chargeModelCall(dependencies);
    server.clock.advance(1);

    await expect(chargeModelCall(dependencies)).resolves.toBeUndefined();
  });
});
