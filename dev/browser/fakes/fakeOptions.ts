import { z } from 'zod';
import { BILLING_SCENARIOS } from '../../billing/createFakeBilling';

const fakeOptionsSchema = z.strictObject({
  /** Skips the identity provider's page and signs in with this token. */
  idToken: z.string().optional(),
  isOffline: z.boolean().default(false),
  photoPermission: z.enum(['granted', 'denied']).default('granted'),
  /** `true` models Android, `false` iOS, whose share sheet already saves to files. */
  canSaveFile: z.boolean().default(true),
  billingScenario: z.enum(BILLING_SCENARIOS).default('success'),
});

export type FakeOptions = z.input<typeof fakeOptionsSchema>;

/** Read on each use, so that a test or the browser console can change an option at any time. */
export function readFakeOptions() {
  return fakeOptionsSchema.parse(JSON.parse(localStorage.getItem('fakeOptions') ?? '{}'));
}
