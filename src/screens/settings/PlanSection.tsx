import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { selectAccount } from '../../store/accountSelectors';
import { refreshAccount } from '../../store/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PlanCard, PlanCardSkeleton } from './PlanCard';

/** Shows the cached plan at once and refreshes it. Only a phone without one sees a failure. */
export function PlanSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const [hasFailed, setHasFailed] = useState(false);

  const loadAccount = useCallback(async () => {
    setHasFailed(false);
    setHasFailed(!(await dispatch(refreshAccount())));
  }, [dispatch]);

  useEffect(() => {
    void loadAccount();
  }, [loadAccount]);

  if (account !== null) {
    return <PlanCard account={account} />;
  }
  if (!hasFailed) {
    return <PlanCardSkeleton />;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      message={t('settings.plan.loadFailed')}
      action={{ label: t('common.retry'), onPress: loadAccount }}
    />
  );
}
