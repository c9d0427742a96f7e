import { createSelector } from '@reduxjs/toolkit';
import { LIMITS, type CvContent } from '../generated';
import { hasQueuedMutation, type CvRecord } from '../storage/cvRecord';
import { selectPhotoFile } from './photosSlice';
import { getChangedSections, type ChangedSection } from './sync/cvComparison';
import type { RootState } from './types';

export type { ChangedSection };

type SyncStatus = 'synced' | 'pending' | 'conflict' | 'refused';

export interface CvConflict {
  cvId: string;
  /** `editedBeforeDeletion`: this phone deleted a CV that another phone had edited. */
  kind: 'editedElsewhere' | 'deletedElsewhere' | 'editedBeforeDeletion';
  /** For `editedBeforeDeletion`, `editedAt` is the time of the deletion. */
  mine: { cv: CvContent; editedAt: string };
  theirs: { cv: CvContent; editedAt: string } | null;
  changedSections: ChangedSection[];
}

export function selectCvRecord(state: RootState, cvId: string): CvRecord | null {
  return state.cvs.records[cvId] ?? null;
}

/** Every record, queued deletions included, last edited first. */
export const selectRecords = createSelector([(state: RootState) => state.cvs.records], records =>
  Object.values(records).sort(
    (left, right) => Date.parse(right.editedAt) - Date.parse(left.editedAt),
  ),
);

/** A deleted CV leaves the list at once, and returns if the deletion needs the user's attention. */
export const selectCvList = createSelector([selectRecords], records =>
  records.filter(record => record.pendingMutation !== 'delete' || record.conflict !== null),
);

export function selectCanAddCv(state: RootState): boolean {
  return selectCvList(state).length < LIMITS.cvCount;
}

/** Describes the first load only. Once there is something to show, the list stays `loaded`. */
export function selectListStatus(state: RootState): 'loading' | 'failed' | 'loaded' {
  if (state.cvs.isListComplete || selectCvList(state).length > 0) {
    return 'loaded';
  }
  return state.sync.hasFailed ? 'failed' : 'loading';
}

export function selectSyncStatus(state: RootState, cvId: string): SyncStatus {
  const record = selectCvRecord(state, cvId);
  if (record === null) {
    return 'synced';
  }
  if (record.conflict !== null) {
    return 'conflict';
  }
  if (record.refusal !== null) {
    return 'refused';
  }
  const hasPhotoToUpload =
    record.isPhotoUploadPending && selectPhotoFile(state, record.serverPhotoKey) !== null;
  return hasQueuedMutation(record) || hasPhotoToUpload ? 'pending' : 'synced';
}

/** The CVs whose save, photo or deletion a sign-out would lose. */
export function selectUnsyncedChangeCount(state: RootState): number {
  return selectRecords(state).filter(({ id }) => selectSyncStatus(state, id) !== 'synced').length;
}

/** What a deletion erases. `unsyncedCount` is the part of `cvCount` that the server lacks. */
export const selectDataCounts = createSelector(
  [
    (state: RootState) => selectCvList(state).length,
    (state: RootState) => new Set(selectCvList(state).flatMap(({ cv }) => cv.photoKey ?? [])).size,
    (state: RootState) =>
      selectCvList(state).filter(({ id }) => selectSyncStatus(state, id) !== 'synced').length,
  ],
  (cvCount, photoCount, unsyncedCount) => ({ cvCount, photoCount, unsyncedCount }),
);

export const selectConflictIds = createSelector([selectRecords], records =>
  records.filter(({ conflict }) => conflict !== null).map(({ id }) => id),
);

export const selectConflict = createSelector([selectCvRecord], (record): CvConflict | null => {
  if (!record?.conflict) {
    return null;
  }
  const { id: cvId, cv, editedAt, pendingMutation } = record;
  const { theirs } = record.conflict;
  const mine = { cv, editedAt };
  if (theirs === null) {
    return { cvId, kind: 'deletedElsewhere', mine, theirs, changedSections: [] };
  }
  const kind = pendingMutation === 'delete' ? 'editedBeforeDeletion' : 'editedElsewhere';
  return { cvId, kind, mine, theirs, changedSections: getChangedSections(cv, theirs.cv) };
});
