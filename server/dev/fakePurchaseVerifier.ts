import type { PurchaseVerifier } from '../src/entitlements/purchaseVerifier.js';

/** `fake:<period>:<purchaseId>:<expiry in epoch milliseconds>`, as the app's fake Billing writes it. */
const PURCHASE_TOKEN_PATTERN = /^fake:(monthly|yearly):([\w-]{1,128}):([0-9]{1,14})$/;

export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    verifyPurchase(purchaseToken) {
      const [, period, purchaseId, expiresAtMs] = PURCHASE_TOKEN_PATTERN.exec(purchaseToken) ?? [];
      if (!purchaseId) {
        return Promise.resolve(null);
      }
      return Promise.resolve({
        purchaseId,
        period: period === 'monthly' ? 'monthly' : 'yearly',
        expiresAt: new Date(Number(expiresAtMs)),
        isRevoked: false,
      });
    },
  };
}
