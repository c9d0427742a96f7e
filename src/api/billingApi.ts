import { zAccount, type Account } from '../generated';
import type { ApiClient } from './apiClient';

export function postPurchase(api: ApiClient, purchaseToken: string): Promise<Account> {
  return api.request(
    { method: 'POST', url: '/entitlement/purchases', data: { purchaseToken } },
    zAccount,
  );
}
