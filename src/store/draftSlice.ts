import { createSlice, nanoid, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { normalizeTextField } from '../cv/normalization';
import type { TextField } from '../cv/sections';
import type { CvContent } from '../generated';

const MAX_UNDO_STEP_COUNT = 50;

/** The CV as it was before one edit. */
interface UndoStep {
  id: string;
  cv: CvContent;
}

export interface Draft {
  cvId: string;
  /** New for each opening, so that a late response can tell that its draft is gone. */
  openId: string;
  cv: CvContent;
  /** `null` until the CV is saved for the first time. */
  savedCv: CvContent | null;
  /** True from Save until its write to the phone has succeeded or failed. */
  isSaving: boolean;
  undoStack: UndoStep[];
  undoneStepIds: string[];
  /** The field whose keystrokes join the top undo step. */
  typingField: TextField | null;
}

interface Opening {
  cvId: string;
  cv: CvContent;
  isSaved: boolean;
}

/** Adds a random id to an action's payload, which keeps the reducer pure. */
function addStepId<Payload>(payload: Payload) {
  return { payload: { ...payload, stepId: nanoid() } };
}

type Step<Payload> = Payload & { stepId: string };

function replaceCv(draft: Draft, cv: CvContent, stepId: string): Draft {
  const undoStack = [...draft.undoStack, { id: stepId, cv: draft.cv }].slice(-MAX_UNDO_STEP_COUNT);
  return { ...draft, cv, undoStack };
}

/** Normalizes the typed field, and drops its undo step when the value is what it was. */
function endTyping(draft: Draft): Draft {
  if (draft.typingField === null) {
    return draft;
  }
  const cv = normalizeTextField(draft.cv, draft.typingField);
  const isUnchanged = shallowEqual(cv, draft.undoStack.at(-1)?.cv);
  const undoStack = isUnchanged ? draft.undoStack.slice(0, -1) : draft.undoStack;
  return { ...draft, cv, undoStack, typingField: null };
}

/**
 * Wraps a pure update of the open draft as a reducer. The update gets the plain state rather than
 * Immer's proxy, because the comparisons here are by reference.
 */
function updateDraft<Payload>(update: (draft: Draft, payload: Payload) => Draft) {
  return (state: Draft | null, { payload }: PayloadAction<Payload>) =>
    state && update(original(state)!, payload);
}

const draftSlice = createSlice({
  name: 'draft',
  initialState: null as Draft | null,
  reducers: {
    draftOpened: {
      prepare: (payload: Opening) => ({ payload: { ...payload, openId: nanoid() } }),
      reducer: (_, { payload }: PayloadAction<Opening & { openId: string }>) => ({
        cvId: payload.cvId,
        openId: payload.openId,
        cv: payload.cv,
        savedCv: payload.isSaved ? payload.cv : null,
        isSaving: false,
        undoStack: [],
        undoneStepIds: [],
        typingField: null,
      }),
    },

    draftClosed: () => null,

    draftIdChanged: updateDraft((draft, cvId: string) => ({ ...draft, cvId })),

    /** Replaces parts of the CV as one undo step with the id `stepId`, unless nothing changes. */
    draftEdited: {
      prepare: addStepId<{ cv: Partial<CvContent> }>,
      reducer: updateDraft((state, { cv: changes, stepId }: Step<{ cv: Partial<CvContent> }>) => {
        const draft = endTyping(state);
        const cv = { ...draft.cv, ...changes };
        return JSON.stringify(cv) === JSON.stringify(draft.cv)
          ? draft
          : replaceCv(draft, cv, stepId);
      }),
    },

    /** Keeps `text` as typed. All keystrokes until `typingEnded` are one undo step. */
    fieldTyped: {
      prepare: addStepId<{ field: TextField; text: string }>,
      reducer: updateDraft(
        (state, { field, text, stepId }: Step<{ field: TextField; text: string }>) => {
          if (state.typingField === field) {
            return { ...state, cv: { ...state.cv, [field]: text } };
          }
          const draft = endTyping(state);
          return {
            ...replaceCv(draft, { ...draft.cv, [field]: text }, stepId),
            typingField: field,
          };
        },
      ),
    },

    typingEnded: updateDraft<void>(endTyping),

    /** Restores the CV from before the step `stepId`, or before the last step. */
    draftUndone: updateDraft((draft, stepId: string | undefined) => {
      const { undoStack } = draft;
      const index =
        stepId === undefined
          ? undoStack.length - 1
          : undoStack.findIndex(({ id }) => id === stepId);
      const step = undoStack[index];
      if (step === undefined) {
        return draft;
      }
      return {
        ...draft,
        cv: step.cv,
        undoStack: undoStack.slice(0, index),
        undoneStepIds: [...draft.undoneStepIds, ...undoStack.slice(index).map(({ id }) => id)],
        typingField: null,
      };
    }),

    savingChanged: updateDraft((draft, isSaving: boolean) => ({ ...draft, isSaving })),

    /** `cv` is what was written. Edits made during the write stay unsaved, as one undo step. */
    draftSaved: {
      prepare: addStepId<{ cvId: string; cv: CvContent }>,
      reducer: updateDraft((draft, { cvId, cv, stepId }: Step<{ cvId: string; cv: CvContent }>) => {
        if (draft.cvId !== cvId) {
          return draft;
        }
        return shallowEqual(draft.cv, cv)
          ? { ...draft, savedCv: cv, undoStack: [], typingField: null }
          : { ...draft, savedCv: cv, undoStack: [{ id: stepId, cv }] };
      }),
    },
  },
});

export const draftReducer = draftSlice.reducer;
export const {
  draftOpened,
  draftClosed,
  draftIdChanged,
  draftEdited,
  fieldTyped,
  typingEnded,
  draftUndone,
  savingChanged,
  draftSaved,
} = draftSlice.actions;
