import { randomUUID } from 'node:crypto';
import { findUserByIdentity, upsertUser } from '../src/account/users.js';
import { providerSchema } from '../src/auth/authSchemas.js';
import { saveCv } from '../src/cvs/cvMutations.js';
import type { Dependencies } from '../src/dependencies.js';
import { redeemPurchase } from '../src/entitlements/entitlements.js';
import { DAY_MS } from '../src/time.js';
import { listSampleCvNames, readSampleCv } from './sampleCvs.js';

export const TEST_LOGINS = {
  empty: { subject: 'empty', label: 'Empty account', description: 'Free plan, nothing saved' },
  samples: {
    subject: 'samples',
    label: 'Sample CVs',
    description: 'Free plan, Turkish and English',
  },
  pro: {
    subject: 'pro',
    label: 'Pro subscriber',
    description: 'Yearly plan, with the same samples',
  },
};

/** Runs at startup and not at sign-in, so that a deleted test login comes back empty, as a real one does. */
export async function seedTestLogins(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const provider of providerSchema.options) {
    for (const login of [TEST_LOGINS.samples, TEST_LOGINS.pro]) {
      const identity = { provider, authSubject: login.subject };
      if (await findUserByIdentity(database, identity)) {
        continue;
      }
      const { id: userId } = await upsertUser(database, identity, clock.now());
      for (const name of listSampleCvNames()) {
        const request = { ...readSampleCv(name), version: 0, mutationId: randomUUID() };
        await saveCv(dependencies, { userId, cvId: randomUUID() }, request);
      }
      if (login === TEST_LOGINS.pro) {
        const expiresAtMs = clock.now().getTime() + 365 * DAY_MS;
        await redeemPurchase(dependencies, userId, `fake:yearly:${userId}:${expiresAtMs}`);
      }
    }
  }
}
