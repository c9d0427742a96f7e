import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../hooks/useServices';

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription(): () => Promise<void> {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  return () =>
    device
      .openSubscriptionSettings()
      .catch(() => showToast({ message: t('settings.plan.storeFailed'), isError: true }));
}
