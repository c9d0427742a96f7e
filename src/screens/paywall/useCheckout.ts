import { useState } from 'react';
import type { Plan } from '../../adapters/billing/types';
import { useServices } from '../../hooks/useServices';
import {
  confirmPurchase,
  purchasePlan,
  restorePurchase,
  type BillingOutcome,
} from '../../store/billingThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

type CheckoutAction = 'purchase' | 'confirm' | 'restore';

export interface Checkout {
  pendingAction: CheckoutAction | null;
  /** Of the last action; `null` while one is pending. */
  outcome: BillingOutcome | null;
  startPurchase: (plan: Plan) => void;
  startConfirmation: () => void;
  startRestore: () => void;
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [pendingAction, setPendingAction] = useState<CheckoutAction | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function runAction(action: CheckoutAction, thunk: AppThunk<Promise<BillingOutcome>>) {
    setPendingAction(action);
    setOutcome(null);
    const newOutcome = await dispatch(thunk);
    setPendingAction(null);
    setOutcome(newOutcome);
    if (newOutcome !== 'cancelled') {
      haptics.playEffect(newOutcome === 'activated' ? 'success' : 'error');
    }
  }

  return {
    pendingAction,
    outcome,
    startPurchase: plan => runAction('purchase', purchasePlan(plan)),
    startConfirmation: () => runAction('confirm', confirmPurchase()),
    startRestore: () => runAction('restore', restorePurchase()),
  };
}
