import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../components/ToastProvider';
import { LINE_BREAK, normalizeLine } from '../../cv/normalization';
import { usePaywall } from '../../hooks/usePaywall';
import { useServices } from '../../hooks/useServices';
import { selectIsPro, selectUsage } from '../../store/accountSelectors';
import {
  selectComposerText,
  selectPendingTurnId,
  turnStarted,
  type Turn,
  type TurnReply,
} from '../../store/assistantSlice';
import { answerTurn } from '../../store/assistantThunks';
import { useAppStore } from '../../store/hooks';

function normalizeMessage(text: string): string {
  return text.split(LINE_BREAK).map(normalizeLine).join('\n').trim();
}

/** A turn that these functions start continues after the panel closes. */
export function useAssistantChat() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const store = useAppStore();
  const openPaywall = usePaywall();
  const showToast = useToast();

  function isPanelOpen(): boolean {
    return navigation.getState()?.routes.at(-1)?.name === 'Assistant';
  }

  function announceReply(reply: TurnReply) {
    const summary =
      reply.kind === 'failed'
        ? t(`assistant.failures.${reply.failure}`)
        : t(reply.kind === 'changes' ? 'assistant.applied' : 'assistant.replied');
    haptics.playEffect(reply.kind === 'failed' ? 'error' : 'selection');
    if (!isPanelOpen()) {
      showToast({ message: summary, isError: reply.kind === 'failed' });
    } else if (reply.kind !== 'failed') {
      // A failure's banner announces itself.
      AccessibilityInfo.announceForAccessibility(reply.kind === 'question' ? reply.text : summary);
    }
  }

  /** Resolves to true when the user has just subscribed. A subscriber has the footer's notice. */
  async function offerPro(): Promise<boolean> {
    return isPanelOpen() && !selectIsPro(store.getState(), Date.now()) && openPaywall('assistant');
  }

  async function runTurn(userText: string, failedTurnId?: string) {
    const usage = selectUsage(store.getState(), Date.now());
    const isExhausted = usage !== null && usage.assistantUsed >= usage.assistantLimit;
    if (selectPendingTurnId(store.getState()) !== null || (isExhausted && !(await offerPro()))) {
      return;
    }

    const { id } = store.dispatch(turnStarted({ userText, failedTurnId })).payload;
    // Stop and closing the draft both remove the turn. The server refunds an aborted request.
    const controller = new AbortController();
    const unsubscribe = store.subscribe(() => {
      if (selectPendingTurnId(store.getState()) !== id) {
        controller.abort();
      }
    });
    const outcome = await store.dispatch(answerTurn(id, controller.signal));
    unsubscribe();

    if (outcome.kind === 'allowanceExhausted') {
      if (await offerPro()) {
        await sendMessage();
      }
    } else if (outcome.kind !== 'cancelled') {
      announceReply(outcome);
    }
  }

  async function sendMessage() {
    const userText = normalizeMessage(selectComposerText(store.getState()));
    if (userText !== '') {
      await runTurn(userText);
    }
  }

  function retryTurn({ id, userText }: Turn) {
    return runTurn(userText, id);
  }

  return { sendMessage, retryTurn, offerPro };
}
