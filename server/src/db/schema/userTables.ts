import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  appearanceEnum,
  languageEnum,
  periodEnum,
  providerEnum,
  tierEnum,
  timestamptz,
} from './columns.js';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: providerEnum().notNull(),
    authSubject: text().notNull(),
    /** Apple's refresh token, kept only so that deletion can revoke it. */
    encryptedProviderToken: text(),
    uiLanguage: languageEnum().notNull().default('en'),
    appearance: appearanceEnum().notNull().default('system'),
    createdAt: timestamptz().notNull(),
    lastSignInAt: timestamptz().notNull(),
  },
  table => [unique('users_identity_unique').on(table.provider, table.authSubject)],
);

export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    generation: integer().notNull().default(0),
    /** Whether this generation's access token was used, which proves that the client received it. */
    isAcknowledged: boolean().notNull().default(false),
    rotatedAt: timestamptz().notNull(),
  },
  table => [
    index('sessions_user_id_index').on(table.userId),
    index('sessions_rotated_at_index').on(table.rotatedAt),
  ],
);

/** A user without a row is on the free tier. */
export const entitlements = pgTable('entitlements', {
  userId: createUserIdColumn().primaryKey(),
  tier: tierEnum().notNull(),
  period: periodEnum().notNull(),
  purchaseId: text().notNull().unique('entitlements_purchase_id_unique'),
  expiresAt: timestamptz().notNull(),
  updatedAt: timestamptz().notNull(),
});

export const usageCounters = pgTable(
  'usage_counters',
  {
    userId: createUserIdColumn(),
    date: date().notNull(),
    assistantUsed: integer().notNull().default(0),
    importUsed: integer().notNull().default(0),
  },
  table => [primaryKey({ columns: [table.userId, table.date] })],
);

export type UserRow = typeof users.$inferSelect;
