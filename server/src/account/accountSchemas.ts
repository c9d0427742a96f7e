import { z } from 'zod';
import { providerSchema } from '../auth/authSchemas.js';
import { entitlementSchema } from '../entitlements/entitlementSchemas.js';
import { languageSchema, timestampSchema, uuidSchema } from '../http/commonSchemas.js';
import { allowanceSchema, usageSchema } from '../usage/usageSchemas.js';

export const appearanceSchema = z.enum(['system', 'light', 'dark']).meta({ id: 'Appearance' });

const userSchema = z
  .object({
    id: uuidSchema,
    provider: providerSchema,
    uiLanguage: languageSchema,
    appearance: appearanceSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const accountSchema = z
  .object({
    user: userSchema,
    entitlement: entitlementSchema,
    usage: usageSchema,
    allowances: z.object({ free: allowanceSchema, pro: allowanceSchema }),
    isBillingAvailable: z.boolean(),
  })
  .meta({ id: 'Account' });

export const updateAccountRequestSchema = z
  .object({ uiLanguage: languageSchema.optional(), appearance: appearanceSchema.optional() })
  .meta({ id: 'UpdateAccountRequest' });

export type Account = z.infer<typeof accountSchema>;
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
