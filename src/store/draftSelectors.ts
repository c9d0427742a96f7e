import { shallowEqual } from 'react-redux';
import { createBlankCv } from '../cv/blankCv';
import type { CvContent } from '../generated';
import type { Draft } from './draftSlice';

interface DraftState {
  draft: Draft | null;
}

const CLOSED_DRAFT_CV = createBlankCv('', 'en');

/** Gives a blank CV when no draft is open, so that a screen can render while it slides away. */
export function selectDraftCv({ draft }: DraftState): CvContent {
  return draft?.cv ?? CLOSED_DRAFT_CV;
}

export function selectIsDraftOpen({ draft }: DraftState): boolean {
  return draft !== null;
}

export function selectDraftOpenId({ draft }: DraftState): string | undefined {
  return draft?.openId;
}

export function selectHasUnsavedChanges({ draft }: DraftState): boolean {
  return draft !== null && !shallowEqual(draft.cv, draft.savedCv);
}

export function selectIsSaving({ draft }: DraftState): boolean {
  return draft !== null && draft.isSaving;
}

export function selectCanUndo({ draft }: DraftState): boolean {
  return draft !== null && draft.undoStack.length > 0;
}

/** The number of steps after `stepId`, or `null` when that step can no longer be undone. */
export function selectLaterStepCount({ draft }: DraftState, stepId: string): number | null {
  const steps = draft?.undoStack ?? [];
  const index = steps.findIndex(({ id }) => id === stepId);
  return index === -1 ? null : steps.length - index - 1;
}
