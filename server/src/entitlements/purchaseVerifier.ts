export interface VerifiedPurchase {
  /** The same for every renewal of one subscription, such as Apple's originalTransactionId. */
  purchaseId: string;
  period: 'monthly' | 'yearly';
  expiresAt: Date;
  /** Refunded, or withdrawn by the store. */
  isRevoked: boolean;
}

/** The server's half of a store integration. The app's half is `Billing`. */
export interface PurchaseVerifier {
  /**
   * Resolves with the store's current state of the purchase, or with null when `purchaseToken` is
   * not authentic. Rejects when the store cannot be reached.
   */
  verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
}
