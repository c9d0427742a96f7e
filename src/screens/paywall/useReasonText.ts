import { useTranslation } from 'react-i18next';
import { TEMPLATE_CATALOG } from '../../cv/templates';
import { FREE_TEMPLATE_IDS, PREMIUM_TEMPLATE_IDS } from '../../cv/templateTiers';
import { useAllowanceResetMessage } from '../../hooks/useAllowanceResetMessage';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useUsage } from '../../hooks/useUsage';
import { formatDate } from '../../i18n/dateFormat';
import type { PaywallReason } from '../../navigation/types';
import { selectExpiredAt } from '../../store/billingSelectors';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppSelector } from '../../store/hooks';

interface ReasonText {
  title: string;
  message: string;
  /** Replaces `message` when no store is connected. */
  noStoreMessage: string;
}

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Words why the Paywall opened. */
export function useReasonText(reason: PaywallReason): ReasonText {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const getResetMessage = useAllowanceResetMessage();
  const usage = useUsage();
  const expiredAt = useAppSelector(state => selectExpiredAt(state, nowMs));
  const values = {
    template: useAppSelector(state => TEMPLATE_CATALOG[selectDraftCv(state).templateId].name),
    freeCount: FREE_TEMPLATE_IDS.length,
    premiumCount: PREMIUM_TEMPLATE_IDS.length,
  };
  const title = t(`paywall.reasons.${reason}.title`);
  const cause = t(`paywall.reasons.${reason}.message`, values);

  if (reason === 'assistant' || reason === 'import') {
    const message = joinLines(cause, usage && getResetMessage(usage.resetsAt));
    return {
      title,
      message,
      noStoreMessage: joinLines(t('paywall.noStore.allowance'), message),
    };
  }
  const expiry = expiredAt && t('paywall.expiredOn', { date: formatDate(expiredAt, language) });
  return {
    title,
    message: joinLines(cause, expiry),
    noStoreMessage: t(`paywall.noStore.${reason}`, values),
  };
}
