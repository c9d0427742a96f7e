import { getAccount } from '../account/account.js';
import { accountSchema } from '../account/accountSchemas.js';
import { defineUserRoute } from '../http/route.js';
import { redeemPurchase } from './entitlements.js';
import { purchaseRequestSchema } from './entitlementSchemas.js';

export const purchaseRoute = defineUserRoute({
  method: 'post',
  path: '/entitlement/purchases',
  operationId: 'redeemPurchase',
  summary: 'Verify a purchase, a restore or a renewal with the store',
  rateLimit: 'write',
  body: purchaseRequestSchema,
  response: { status: 200, description: 'The updated account', schema: accountSchema },
  problems: ['purchase_invalid', 'purchase_in_use', 'billing_unavailable'],
  async handle({ userId, body }, dependencies) {
    await redeemPurchase(dependencies, userId, body.purchaseToken);
    return getAccount(dependencies, userId);
  },
});
