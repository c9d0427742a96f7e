export interface Plan {
  period: 'monthly' | 'yearly';
  /** In the currency's major unit, for example 4.99. */
  price: number;
  /** ISO 4217 code. */
  currencyCode: string;
}

/** The store's proof of a purchase. Only the server decides what it grants. */
export interface StorePurchase {
  purchaseToken: string;
}

export type PurchaseResult = ({ status: 'purchased' } & StorePurchase) | { status: 'cancelled' };

/** An app store's subscription API. Every method rejects when the store fails. */
export interface Billing {
  /** Empty when no store is connected. */
  getPlans(): Promise<Plan[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** Asks the store for an earlier purchase, and may prompt the user. */
  restore(): Promise<StorePurchase | null>;
  /** The purchase that the store already knows on this phone, without a prompt. */
  getEntitlement(): Promise<StorePurchase | null>;
}
