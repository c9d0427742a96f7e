import { pgEnum, timestamp } from 'drizzle-orm/pg-core';
import { appearanceSchema } from '../../account/accountSchemas.js';
import { providerSchema } from '../../auth/authSchemas.js';
import { templateIdSchema } from '../../cvs/cvSchemas.js';
import { languageLevelSchema, linkKindSchema } from '../../cvs/itemSchemas.js';
import { periodSchema, tierSchema } from '../../entitlements/entitlementSchemas.js';
import { languageSchema } from '../../http/commonSchemas.js';

export const appearanceEnum = pgEnum('appearance', appearanceSchema.enum);
export const languageEnum = pgEnum('language', languageSchema.enum);
export const languageLevelEnum = pgEnum('language_level', languageLevelSchema.enum);
export const linkKindEnum = pgEnum('link_kind', linkKindSchema.enum);
export const periodEnum = pgEnum('period', periodSchema.enum);
export const providerEnum = pgEnum('provider', providerSchema.enum);
export const templateIdEnum = pgEnum('template_id', templateIdSchema.enum);
export const tierEnum = pgEnum('tier', tierSchema.enum);

export function timestamptz() {
  return timestamp({ withTimezone: true });
}
