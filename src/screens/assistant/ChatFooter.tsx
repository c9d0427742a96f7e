import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { LIMITS } from '../../generated';
import { useAllowanceResetMessage } from '../../hooks/useAllowanceResetMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsPro } from '../../hooks/useIsPro';
import { useUsage } from '../../hooks/useUsage';
import {
  composerChanged,
  selectComposerText,
  selectPendingTurnId,
  selectTurns,
  turnWithdrawn,
} from '../../store/assistantSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { Composer } from './Composer';

const MAX_MESSAGE_LENGTH = LIMITS.textLength.assistantMessage;

interface ChatFooterProps {
  inputRef: Ref<TextInput>;
  onSend: () => void;
  onOfferPro: () => void;
}

/** The composer, with the reason above it when sending is blocked and the remaining count below. */
export function ChatFooter({ inputRef, onSend, onOfferPro }: ChatFooterProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getResetMessage = useAllowanceResetMessage();
  const text = useAppSelector(selectComposerText);
  const isOnline = useAppSelector(selectIsOnline);
  const isPending = useAppSelector(selectPendingTurnId) !== null;
  const isAnswering = useAppSelector(state => selectTurns(state).at(-1)?.reply.kind === 'question');
  const isPro = useIsPro();
  const usage = useUsage();

  const remainingCount = usage && Math.max(0, usage.assistantLimit - usage.assistantUsed);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  // A free user can still press Send without an allowance, which opens the Paywall.
  const canSend = isOnline && text.trim() !== '' && !isTooLong && !(isPro && remainingCount === 0);
  const lengthError = isTooLong
    ? t('assistant.tooLong', { length: text.length, limit: MAX_MESSAGE_LENGTH })
    : undefined;

  useAnnouncement(lengthError);

  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('assistant.offline')} />}
      {isOnline && usage && remainingCount === 0 && (
        <Banner
          icon="hourglass-outline"
          tone="warning"
          message={`${t('assistant.exhausted')} ${getResetMessage(usage.resetsAt)}`}
          action={isPro ? undefined : { label: t('common.goPro'), onPress: onOfferPro }}
        />
      )}
      <Composer
        inputRef={inputRef}
        text={text}
        placeholder={t(isAnswering ? 'assistant.answerPlaceholder' : 'assistant.placeholder')}
        canSend={canSend}
        onChangeText={nextText => dispatch(composerChanged(nextText))}
        onSend={onSend}
        onStop={isPending ? () => dispatch(turnWithdrawn()) : undefined}
      />
      <AppText variant="caption" color={isTooLong ? 'danger' : 'mutedText'} align="center">
        {lengthError ??
          (usage &&
            t('assistant.remaining', { remaining: remainingCount, count: usage.assistantLimit }))}
      </AppText>
    </>
  );
}
