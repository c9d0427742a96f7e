import { v4 as createUuid } from 'uuid';
import { ApiError, getProblemCode } from '../api/apiError';
import { requestAssistantReply } from '../api/assistantApi';
import { diffCvs } from '../cv/diff';
import { applyOperations, hasOperationConflict } from '../cv/operations';
import type { AssistantMessage, CvContent, Operation } from '../generated';
import { usageReceived } from './accountSlice';
import { refreshAccount } from './accountThunks';
import {
  selectPendingTurnId,
  selectTurns,
  turnAnswered,
  turnWithdrawn,
  type Turn,
  type TurnFailure,
  type TurnReply,
} from './assistantSlice';
import { selectDraftCv } from './draftSelectors';
import { draftEdited, typingEnded } from './draftSlice';
import type { AppThunk, RootState } from './types';

const MAX_SENT_TURN_COUNT = 10;

type TurnOutcome = TurnReply | { kind: 'allowanceExhausted' } | { kind: 'cancelled' };

export function selectIsStepUndone({ draft }: RootState, stepId: string): boolean {
  return draft?.undoneStepIds.includes(stepId) ?? false;
}

/** A failed or undone turn gives no messages, so that nothing it said can return to the CV. */
function toMessages({ userText, reply }: Turn, state: RootState): AssistantMessage[] {
  const userMessage: AssistantMessage = { role: 'user', text: userText };
  switch (reply.kind) {
    case 'pending':
      return [userMessage];
    case 'question':
      return [userMessage, { role: 'assistant', text: reply.text }];
    case 'changes': {
      const changes = diffCvs(reply.before, reply.after, 'en').map(
        ({ status, section }) => `${status} ${section}`,
      );
      return selectIsStepUndone(state, reply.stepId)
        ? []
        : [
            userMessage,
            { role: 'assistant', text: `Applied: ${changes.join(', ')}`, isApplied: true },
          ];
    }
    case 'failed':
      return [];
  }
}

function selectMessages(state: RootState): AssistantMessage[] {
  return selectTurns(state)
    .map(turn => toMessages(turn, state))
    .filter(messages => messages.length > 0)
    .slice(-MAX_SENT_TURN_COUNT)
    .flat();
}

function toTurnFailure(error: unknown): TurnFailure {
  if (error instanceof ApiError && (error.kind === 'network' || error.kind === 'timeout')) {
    return error.kind;
  }
  switch (getProblemCode(error)) {
    case 'model_timeout':
      return 'timeout';
    case 'model_unavailable':
      return 'unavailable';
    case 'rate_limited':
      return 'rateLimited';
    case 'validation_failed':
    case 'body_too_large':
      return 'invalidDraft';
    default:
      return 'server';
  }
}

/** Edits that the user made elsewhere since `sentCv` stay. An edit to the same part wins. */
function applyReply(operations: Operation[], sentCv: CvContent): AppThunk<TurnReply> {
  return (dispatch, getState) => {
    const before = selectDraftCv(getState());
    if (hasOperationConflict(operations, sentCv, before)) {
      return { kind: 'failed', failure: 'draftChanged' };
    }
    const after = applyOperations(before, operations, createUuid);
    const { stepId } = dispatch(draftEdited({ cv: after })).payload;
    return { kind: 'changes', stepId, before, after };
  };
}

function finishTurn(id: string, reply: TurnReply): AppThunk<TurnOutcome> {
  return dispatch => {
    dispatch(turnAnswered({ id, reply }));
    return reply;
  };
}

function failTurn(id: string, error: unknown): AppThunk<TurnOutcome> {
  return dispatch => {
    if (getProblemCode(error) === 'allowance_exhausted') {
      dispatch(turnWithdrawn());
      void dispatch(refreshAccount());
      return { kind: 'allowanceExhausted' };
    }
    // The session ended. The draft and the message wait for the next sign-in.
    if (error instanceof ApiError && (error.kind === 'cancelled' || error.status === 401)) {
      dispatch(turnWithdrawn());
      return { kind: 'cancelled' };
    }
    return dispatch(finishTurn(id, { kind: 'failed', failure: toTurnFailure(error) }));
  };
}

/** Requests the reply to the pending turn `id`. A reply to a turn that is gone changes nothing. */
export function answerTurn(id: string, signal: AbortSignal): AppThunk<Promise<TurnOutcome>> {
  return async (dispatch, getState, { api }) => {
    dispatch(typingEnded());
    const sentCv = selectDraftCv(getState());
    const messages = selectMessages(getState());

    const [result] = await Promise.allSettled([
      requestAssistantReply(api, sentCv, messages, signal),
    ]);
    if (selectPendingTurnId(getState()) !== id) {
      return { kind: 'cancelled' };
    }
    if (result.status === 'rejected') {
      return dispatch(failTurn(id, result.reason));
    }
    const response = result.value;
    dispatch(usageReceived(response.usage));
    const reply: TurnReply =
      'question' in response
        ? { kind: 'question', text: response.question }
        : dispatch(applyReply(response.operations, sentCv));
    return dispatch(finishTurn(id, reply));
  };
}
