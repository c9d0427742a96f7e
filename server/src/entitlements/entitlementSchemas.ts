import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

const MAX_PURCHASE_TOKEN_LENGTH = 32_768;

export const tierSchema = z.enum(['free', 'pro']).meta({ id: 'Tier' });

export const periodSchema = z.enum(['monthly', 'yearly', 'none']).meta({ id: 'Period' });

export const entitlementSchema = z
  .object({ tier: tierSchema, period: periodSchema, expiresAt: timestampSchema.nullable() })
  .meta({
    id: 'Entitlement',
    description: 'After expiry: tier `free`, period `none` and the past `expiresAt`',
  });

export const purchaseRequestSchema = z
  .object({ purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH) })
  .meta({ id: 'PurchaseRequest' });

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = z.infer<typeof tierSchema>;
