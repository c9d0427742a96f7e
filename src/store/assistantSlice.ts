import { createSlice, isAnyOf, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { CvContent } from '../generated';
import { draftClosed, draftOpened } from './draftSlice';

export type TurnFailure =
  | 'network'
  | 'timeout'
  | 'server'
  | 'unavailable'
  | 'rateLimited'
  | 'invalidDraft'
  | 'draftChanged';

export type TurnReply =
  | { kind: 'pending' }
  | { kind: 'question'; text: string }
  | { kind: 'changes'; stepId: string; before: CvContent; after: CvContent }
  | { kind: 'failed'; failure: TurnFailure };

export interface Turn {
  id: string;
  userText: string;
  reply: TurnReply;
}

/** Lasts as long as the open draft and is never written to storage. */
interface AssistantState {
  turns: Turn[];
  composerText: string;
}

const initialState: AssistantState = { turns: [], composerText: '' };

const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    composerChanged(state, { payload }: PayloadAction<string>) {
      state.composerText = payload;
    },

    /** A retry names the failed turn, which it replaces. Any other turn empties the composer. */
    turnStarted: {
      prepare: (payload: { userText: string; failedTurnId?: string }) => ({
        payload: { ...payload, id: nanoid() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<{ id: string; userText: string; failedTurnId?: string }>,
      ) {
        const { id, userText, failedTurnId } = payload;
        state.turns = state.turns.filter(turn => turn.id !== failedTurnId);
        state.turns.push({ id, userText, reply: { kind: 'pending' } });
        state.composerText = failedTurnId === undefined ? '' : state.composerText;
      },
    },

    turnAnswered(state, { payload }: PayloadAction<{ id: string; reply: TurnReply }>) {
      const turn = state.turns.find(({ id }) => id === payload.id);
      if (turn) {
        turn.reply = payload.reply;
      }
    },

    /** Removes the pending turn and returns its text to the composer, above anything typed since. */
    turnWithdrawn(state) {
      const turn = state.turns.at(-1);
      if (turn?.reply.kind === 'pending') {
        state.turns.pop();
        state.composerText = [turn.userText, state.composerText].filter(Boolean).join('\n');
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(draftOpened, draftClosed), () => initialState),
});

export const assistantReducer = assistantSlice.reducer;
export const { composerChanged, turnStarted, turnAnswered, turnWithdrawn } = assistantSlice.actions;

interface State {
  assistant: AssistantState;
}

export function selectTurns(state: State): Turn[] {
  return state.assistant.turns;
}

export function selectComposerText(state: State): string {
  return state.assistant.composerText;
}

/** At most one turn is pending, and it is the last. */
export function selectPendingTurnId(state: State): string | null {
  const turn = state.assistant.turns.at(-1);
  return turn?.reply.kind === 'pending' ? turn.id : null;
}
