import type { UnknownAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { createBlankCv } from '../cv/blankCv';
import type { CvContent, Language } from '../generated';
import type { UserStorage } from '../storage/userStorage';
import { selectCanAddCv, selectCvRecord } from './cvSelectors';
import { draftClosed, draftIdChanged, draftOpened, draftSaved, savingChanged } from './draftSlice';
import { persistPhoto } from './photoThunks';
import { commitRecord, updateRecord, withUserStorage } from './storageThunks';
import {
  adoptRevision,
  overrideRevision,
  queueDeletion,
  queueSave,
} from './sync/recordTransitions';
import { refreshCvs, requestSync } from './syncThunks';
import type { AppThunk } from './types';

type SaveResult = 'saved' | 'storageFailed' | 'limitReached' | 'photoMissing';
export type ConflictChoice = 'mine' | 'theirs';

export function openCv(cvId: string): AppThunk {
  return (dispatch, getState) => {
    const record = selectCvRecord(getState(), cvId);
    if (record !== null) {
      dispatch(draftOpened({ cvId, cv: record.cv, isSaved: true }));
    }
  };
}

export function openNewCv(title: string, language: Language): AppThunk {
  return dispatch => {
    const cv = createBlankCv(title, language);
    dispatch(draftOpened({ cvId: createUuid(), cv, isSaved: false }));
  };
}

function saveCv(
  storage: UserStorage,
  cvId: string,
  cv: CvContent,
): AppThunk<Promise<'saved' | 'limitReached'>> {
  return async (dispatch, getState) => {
    const record = selectCvRecord(getState(), cvId);
    if (record === null && !selectCanAddCv(getState())) {
      return 'limitReached';
    }
    await dispatch(commitRecord(storage, cvId, queueSave(cvId, record, cv)));
    dispatch(requestSync());
    return 'saved';
  };
}

/** Resolves after the local write. The sync follows in the background, online or not. */
export function saveDraft(): AppThunk<Promise<SaveResult>> {
  return (dispatch, getState) => {
    const draftAtSave = getState().draft;

    async function writeDraft(storage: UserStorage): Promise<SaveResult> {
      const { draft } = getState();
      // Only an open draft holds its record at the version that it was opened at.
      if (draft === null || draft.openId !== draftAtSave?.openId) {
        throw new Error(`The draft with openId=${draftAtSave?.openId} closed before its write`);
      }
      const { cv } = draftAtSave;
      if (!(await dispatch(persistPhoto(storage.userId, cv.photoKey)))) {
        return 'photoMissing';
      }
      const record = selectCvRecord(getState(), draft.cvId);
      const isStored = record?.cv === cv && record.pendingMutation !== 'delete';
      const result = isStored ? 'saved' : await dispatch(saveCv(storage, draft.cvId, cv));
      if (result === 'saved') {
        dispatch(draftSaved({ cvId: draft.cvId, cv }));
      }
      return result;
    }

    dispatch(savingChanged(true));
    return dispatch(withUserStorage(writeDraft))
      .catch(() => 'storageFailed' as const)
      .finally(() => dispatch(savingChanged(false)));
  };
}

export function duplicateCv(
  cvId: string,
  title: string,
): AppThunk<Promise<Exclude<SaveResult, 'photoMissing'>>> {
  return async (dispatch, getState) => {
    const record = selectCvRecord(getState(), cvId);
    if (record === null) {
      return 'storageFailed';
    }
    const cv = { ...record.cv, title };
    return dispatch(withUserStorage(storage => dispatch(saveCv(storage, createUuid(), cv)))).catch(
      () => 'storageFailed' as const,
    );
  };
}

export function deleteCv(cvId: string): AppThunk<Promise<'deleted' | 'storageFailed'>> {
  return async dispatch => {
    try {
      await dispatch(updateRecord(cvId, queueDeletion));
    } catch {
      return 'storageFailed';
    }
    dispatch(requestSync());
    return 'deleted';
  };
}

function applyChoice(
  storage: UserStorage,
  cvId: string,
  choice: ConflictChoice,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = selectCvRecord(getState(), cvId);
    if (!record?.conflict) {
      return;
    }
    const { theirs } = record.conflict;

    function dispatchToDraft(action: UnknownAction) {
      if (getState().draft?.cvId === cvId) {
        dispatch(action);
      }
    }

    if (theirs && choice === 'mine') {
      await dispatch(commitRecord(storage, cvId, overrideRevision(record, theirs)));
    } else if (theirs) {
      const reloadedRecord = adoptRevision(cvId, record, theirs);
      await dispatch(commitRecord(storage, cvId, reloadedRecord));
      dispatchToDraft(draftOpened({ cvId, cv: reloadedRecord.cv, isSaved: true }));
    } else if (choice === 'mine') {
      // The copy is written first, so that a crash in between leaves two CVs rather than none.
      const newId = createUuid();
      await dispatch(commitRecord(storage, newId, queueSave(newId, null, record.cv)));
      dispatchToDraft(draftIdChanged(newId));
      await dispatch(commitRecord(storage, cvId, null));
    } else {
      await dispatch(commitRecord(storage, cvId, null));
      dispatchToDraft(draftClosed());
    }
  };
}

/** Needs no network. If the server has changed again since, the next sync asks again. */
export function resolveConflict(
  cvId: string,
  choice: ConflictChoice,
): AppThunk<Promise<'resolved' | 'storageFailed'>> {
  return async dispatch => {
    try {
      await dispatch(withUserStorage(storage => dispatch(applyChoice(storage, cvId, choice))));
    } catch {
      return 'storageFailed';
    }
    void dispatch(refreshCvs());
    return 'resolved';
  };
}
