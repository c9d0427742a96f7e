import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { selectPendingTurnId, type TurnReply } from '../../store/assistantSlice';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { AppliedChanges } from './AppliedChanges';
import { ThinkingIndicator } from './ThinkingIndicator';

export function ReplyView({ reply, onRetry }: { reply: TurnReply; onRetry: () => void }) {
  const { t } = useTranslation();
  const canRetry = useAppSelector(
    state => selectIsOnline(state) && selectPendingTurnId(state) === null,
  );
  switch (reply.kind) {
    case 'pending':
      return <ThinkingIndicator />;
    case 'question':
      return <AppText selectable>{reply.text}</AppText>;
    case 'changes':
      return <AppliedChanges stepId={reply.stepId} before={reply.before} after={reply.after} />;
    case 'failed':
      return (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={t(`assistant.failures.${reply.failure}`)}
          action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
        />
      );
  }
}
