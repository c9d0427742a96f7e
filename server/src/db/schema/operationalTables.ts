// These tables do not cascade from `users`, so none may hold a provider subject or CV content.

import { bigint, date, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { providerEnum, timestamptz } from './columns.js';

export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: providerEnum().notNull(),
    redirectUri: text().notNull(),
    clientState: text().notNull(),
    nonce: text().notNull(),
    codeChallenge: text().notNull(),
    // Each hash is the credential of one step, and is cleared when that step runs.
    stateHash: text(),
    codeHash: text(),
    idTokenHash: text(),
    codeExpiresAt: timestamptz(),
    encryptedProviderCode: text(),
    encryptedProviderToken: text(),
    expiresAt: timestamptz().notNull(),
  },
  table => [
    index('sign_in_attempts_state_hash_index').on(table.stateHash),
    index('sign_in_attempts_code_hash_index').on(table.codeHash),
    index('sign_in_attempts_id_token_hash_index').on(table.idTokenHash),
  ],
);

export const accountDeletions = pgTable('account_deletions', {
  userId: uuid().primaryKey(),
  deletedAt: timestamptz().notNull(),
});

export const pendingRevocations = pgTable('pending_revocations', {
  id: uuid().primaryKey().defaultRandom(),
  encryptedProviderToken: text().notNull(),
  attemptCount: integer().notNull().default(0),
  nextAttemptAt: timestamptz().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const modelCallCounters = pgTable('model_call_counters', {
  date: date().primaryKey(),
  callCount: integer().notNull(),
});

/** The columns and their order are those that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
