import type { Plan, StorePurchase } from '../adapters/billing/types';
import { getProblemCode } from '../api/apiError';
import { postPurchase } from '../api/billingApi';
import { selectAccount, selectIsPro } from './accountSelectors';
import { accountReceived } from './accountSlice';
import { refreshAccount } from './accountThunks';
import type { AppThunk } from './types';

/** The server's answer to a purchase token. `unreachable` covers every temporary failure. */
type VerificationOutcome = 'activated' | 'expired' | 'inUse' | 'invalid' | 'unreachable';

export type BillingOutcome =
  | VerificationOutcome
  | 'cancelled'
  | 'purchaseFailed'
  /** The store charged the user, and the server has not recorded the purchase yet. */
  | 'unconfirmed'
  | 'nothingToRestore'
  | 'restoreFailed';

function verifyPurchase({ purchaseToken }: StorePurchase): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch, getState, { api, accountQueue }) => {
    try {
      await accountQueue.enqueue(async () => {
        dispatch(accountReceived(await postPurchase(api, purchaseToken)));
      });
      return selectIsPro(getState(), Date.now()) ? 'activated' : 'expired';
    } catch (error) {
      switch (getProblemCode(error)) {
        case 'purchase_in_use':
          return 'inUse';
        case 'purchase_invalid':
          return 'invalid';
        default:
          return 'unreachable';
      }
    }
  };
}

/**
 * Sends the server the purchase that the store knows on this phone, which picks up a renewal and
 * completes a purchase whose verification failed. Resolves to `null` when the store reports none.
 */
export function syncStorePurchase(): AppThunk<Promise<VerificationOutcome | null>> {
  return async (dispatch, _getState, { services }) => {
    const purchase = await services.billing.getEntitlement().catch(() => null);
    return purchase && dispatch(verifyPurchase(purchase));
  };
}

/** Resolves to `null` on a failure. Nothing is offered until the account says that billing works. */
export function loadPlans(): AppThunk<Promise<Plan[] | null>> {
  return async (dispatch, getState, { services }) => {
    if (selectAccount(getState()) === null && !(await dispatch(refreshAccount()))) {
      return null;
    }
    return services.billing.getPlans().catch(() => null);
  };
}

export function purchasePlan(plan: Plan): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { services }) => {
    // An earlier purchase that may still be running must not be paid for a second time.
    const earlierOutcome = await dispatch(syncStorePurchase());
    if (
      earlierOutcome === 'activated' ||
      earlierOutcome === 'inUse' ||
      earlierOutcome === 'unreachable'
    ) {
      return earlierOutcome;
    }
    const result = await services.billing.purchase(plan).catch(() => null);
    if (result === null) {
      return 'purchaseFailed';
    }
    if (result.status === 'cancelled') {
      return 'cancelled';
    }
    const outcome = await dispatch(verifyPurchase(result));
    return outcome === 'unreachable' ? 'unconfirmed' : outcome;
  };
}

/** Repeats the verification after the outcome `unconfirmed`. */
export function confirmPurchase(): AppThunk<Promise<BillingOutcome>> {
  return async dispatch => {
    const outcome = await dispatch(syncStorePurchase());
    return outcome === null || outcome === 'unreachable' ? 'unconfirmed' : outcome;
  };
}

export function restorePurchase(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const purchase = await services.billing.restore();
      return purchase === null ? 'nothingToRestore' : await dispatch(verifyPurchase(purchase));
    } catch {
      return 'restoreFailed';
    }
  };
}
