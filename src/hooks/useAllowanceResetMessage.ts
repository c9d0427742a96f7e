import { useTranslation } from 'react-i18next';
import { formatTime, getRelativeDay } from '../i18n/dateFormat';
import { useLanguage } from './useLanguage';

/**
 * Returns a function that says when the daily allowance resets, in the phone's time zone.
 * `resetsAt` is the next midnight UTC, which is either today or tomorrow in every zone.
 */
export function useAllowanceResetMessage(): (resetsAt: string) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return resetsAt => {
    const day = getRelativeDay(resetsAt, Date.now()) === 'today' ? 'today' : 'tomorrow';
    return t(`paywall.allowanceReset.${day}`, { time: formatTime(resetsAt, language) });
  };
}
