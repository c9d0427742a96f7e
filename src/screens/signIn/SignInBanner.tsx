import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { selectSessionNotice } from '../../store/sessionSlice';

const NOTICE_STYLES = {
  accountDeleted: { icon: 'checkmark-circle-outline', tone: 'success' },
  sessionExpired: { icon: 'time-outline', tone: 'warning' },
} as const;

interface SignInBannerProps {
  /** Present after a failed attempt. */
  onRetry?: () => void;
}

/** Says why the user is here, and what stands in the way of signing in. */
export function SignInBanner({ onRetry }: SignInBannerProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const notice = useAppSelector(selectSessionNotice);
  if (isOnline && onRetry) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message={t('signIn.failed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <>
      {notice && <Banner {...NOTICE_STYLES[notice]} message={t(`signIn.notices.${notice}`)} />}
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('signIn.offline')} />}
    </>
  );
}
