import { useEffect, useState } from 'react';
import type { Plan } from '../../adapters/billing/types';
import { loadPlans } from '../../store/billingThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';

export interface PlanOffer {
  status: 'loading' | 'failed' | 'loaded';
  /** Yearly first. Empty unless `status` is `loaded`. */
  plans: Plan[];
  reloadPlans: () => void;
}

/** Loads the store's plans, and loads them again when the connection returns after a failure. */
export function usePlans(): PlanOffer {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = plans !== null;

  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    let isCancelled = false;
    setHasFailed(false);
    void dispatch(loadPlans()).then(loadedPlans => {
      if (!isCancelled) {
        setPlans(loadedPlans);
        setHasFailed(loadedPlans === null);
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [dispatch, isLoaded, isOnline, retryCount]);

  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return {
    status: isLoaded ? 'loaded' : pendingStatus,
    plans: ['yearly', 'monthly'].flatMap(
      period => plans?.find(plan => plan.period === period) ?? [],
    ),
    reloadPlans: () => setRetryCount(count => count + 1),
  };
}
