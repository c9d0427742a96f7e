import {
  createSlice,
  nanoid,
  original,
  type Draft as Writable,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { normalizeTextField } from '../cv/normalization';
import type { TextField } from '../cv/sections';
import type { CvContent } from '../generated';

export const MAX_UNDO_STEP_COUNT = 50;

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
  undoStack: UndoStep[];
  undoneStepIds: string[];
  /** The field whose keystrokes join the top undo step. */
  typingField: TextField | null;
}

/** Adds a random id to an action's payload, which keeps the reducer pure. */
function addStepId<Payload>(payload: Payload) {
  return { payload: { ...payload, stepId: nanoid() } };
}

type StepAction<Payload> = PayloadAction<Payload & { stepId: string }>;

/** Pushes the CV as it was before the current action. */
function pushUndoStep(draft: Writable<Draft>, id: string) {
  draft.undoStack.push({ id, cv: original(draft)!.cv });
  draft.undoStack.splice(0, draft.undoStack.length - MAX_UNDO_STEP_COUNT);
}

const draftSlice = createSlice({
  name: 'draft',
  initialState: null as Draft | null,
  reducers: {
    draftOpened: {
      prepare: (payload: { cvId: string; cv: CvContent; isSaved: boolean }) => ({
        payload: { ...payload, openId: nanoid() },
      }),
      reducer: (
        _,
        {
          payload,
        }: PayloadAction<{ cvId: string; cv: CvContent; isSaved: boolean; openId: string }>,
      ) => ({
        cvId: payload.cvId,
        openId: payload.openId,
        cv: payload.cv,
        savedCv: payload.isSaved ? payload.cv : null,
        undoStack: [],
        undoneStepIds: [],
        typingField: null,
      }),
    },

    draftClosed: () => null,

    draftIdChanged(draft, { payload: cvId }: PayloadAction<string>) {
      if (draft !== null) {
        draft.cvId = cvId;
      }
    },

    /** Replaces parts of the CV as one undo step with the id `stepId`, unless nothing changes. */
    draftEdited: {
      prepare: addStepId<{ cv: Partial<CvContent> }>,
      reducer(draft, { payload }: StepAction<{ cv: Partial<CvContent> }>) {
        if (draft === null) {
          return;
        }
        const currentCv = original(draft)!.cv;
        const cv = { ...currentCv, ...payload.cv };
        if (JSON.stringify(cv) !== JSON.stringify(currentCv)) {
          pushUndoStep(draft, payload.stepId);
          draft.cv = cv;
          draft.typingField = null;
        }
      },
    },

    /** Keeps `text` as typed. All keystrokes until `typingEnded` are one undo step. */
    fieldTyped: {
      prepare: addStepId<{ field: TextField; text: string }>,
      reducer(draft, { payload }: StepAction<{ field: TextField; text: string }>) {
        if (draft === null) {
          return;
        }
        if (draft.typingField !== payload.field) {
          pushUndoStep(draft, payload.stepId);
          draft.typingField = payload.field;
        }
        draft.cv[payload.field] = payload.text;
      },
    },

    /** Normalizes the typed field, and drops its undo step when the value is what it was. */
    typingEnded(draft) {
      if (!draft?.typingField) {
        return;
      }
      const { cv, typingField, undoStack } = original(draft)!;
      const normalizedCv = normalizeTextField(cv, typingField!);
      if (shallowEqual(normalizedCv, undoStack.at(-1)?.cv)) {
        draft.undoStack.pop();
      }
      draft.cv = normalizedCv;
      draft.typingField = null;
    },

    /** Restores the CV from before the step `stepId`, or before the last step. */
    draftUndone(draft, { payload: stepId }: PayloadAction<string | undefined>) {
      const step = draft?.undoStack.find(({ id }) => id === (stepId ?? draft.undoStack.at(-1)?.id));
      if (!draft || !step) {
        return;
      }
      const undoneSteps = draft.undoStack.splice(draft.undoStack.indexOf(step));
      draft.undoneStepIds.push(...undoneSteps.map(({ id }) => id));
      draft.cv = original(step)!.cv;
      draft.typingField = null;
    },

    /** `cv` is what was written. Edits made during the write stay unsaved, as one undo step. */
    draftSaved: {
      prepare: addStepId<{ cvId: string; cv: CvContent }>,
      reducer(draft, { payload }: StepAction<{ cvId: string; cv: CvContent }>) {
        if (draft?.cvId !== payload.cvId) {
          return;
        }
        draft.savedCv = payload.cv;
        if (shallowEqual(original(draft)!.cv, payload.cv)) {
          draft.undoStack = [];
          draft.typingField = null;
        } else {
          draft.undoStack = [{ id: payload.stepId, cv: payload.cv }];
        }
      },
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
  draftSaved,
} = draftSlice.actions;
