import type { CvContent, Problem, StoredCv } from '../../generated';
import type { CvRecord, ServerRevision } from '../../storage/cvRecord';
import { isSameCv } from './cvComparison';

// Every change to a record is one of these pure functions. A `null` result removes the record.

export function toServerRevision({ id, version, updatedAt, ...cv }: StoredCv): ServerRevision {
  return { cv, version, editedAt: updatedAt };
}

function createRecord(id: string, cv: CvContent, editedAt: string): CvRecord {
  return {
    id,
    cv,
    editedAt,
    baseVersion: 0,
    pendingMutation: null,
    inFlightMutation: null,
    conflict: null,
    refusal: null,
    serverPhotoKey: null,
    isPhotoUploadPending: false,
  };
}

/** The server drops the bytes when the key changes. Whoever sent the new key uploads them. */
function trackServerPhoto(record: CvRecord, serverPhotoKey: string | null): CvRecord {
  if (serverPhotoKey === record.serverPhotoKey) {
    return record;
  }
  const isSentFromHere = serverPhotoKey === record.inFlightMutation?.cv.photoKey;
  return {
    ...record,
    serverPhotoKey,
    isPhotoUploadPending: serverPhotoKey !== null && isSentFromHere,
  };
}

/** Replaces the content and drops the queue. `record` is `null` for a CV new to this phone. */
export function adoptRevision(
  cvId: string,
  record: CvRecord | null,
  { cv, version, editedAt }: ServerRevision,
): CvRecord {
  return {
    ...trackServerPhoto(record ?? createRecord(cvId, cv, editedAt), cv.photoKey),
    // An unchanged reference spares the CV's thumbnail a new layout.
    cv: record && isSameCv(record.cv, cv) ? record.cv : cv,
    editedAt,
    baseVersion: version,
    pendingMutation: null,
    inFlightMutation: null,
    conflict: null,
    refusal: null,
  };
}

/** An open conflict stays open: saving again is not an answer to it. */
export function queueSave(cvId: string, record: CvRecord | null, cv: CvContent): CvRecord {
  const editedAt = new Date().toISOString();
  return {
    ...(record ?? createRecord(cvId, cv, editedAt)),
    cv,
    editedAt,
    pendingMutation: 'save',
    refusal: null,
  };
}

/** Keeps `baseVersion`, so the server still refuses to delete an edit that this phone lacks. */
export function queueDeletion(record: CvRecord): CvRecord | null {
  const isUnknownToServer =
    record.baseVersion === 0 && record.inFlightMutation === null && !record.conflict?.theirs;
  if (isUnknownToServer) {
    return null;
  }
  return {
    ...record,
    editedAt: new Date().toISOString(),
    pendingMutation: 'delete',
    conflict: null,
    refusal: null,
  };
}

export function startSave(record: CvRecord, mutationId: string): CvRecord {
  if (record.pendingMutation !== 'save' || record.inFlightMutation || record.conflict) {
    return record;
  }
  return { ...record, pendingMutation: null, inFlightMutation: { mutationId, cv: record.cv } };
}

export function confirmSave(record: CvRecord, revision: ServerRevision): CvRecord {
  if (record.pendingMutation === null) {
    return adoptRevision(record.id, record, revision);
  }
  return {
    ...trackServerPhoto(record, revision.cv.photoKey),
    baseVersion: revision.version,
    inFlightMutation: null,
    refusal: null,
  };
}

/** A save made while the deletion was in flight is kept, and meets the tombstone next. */
export function confirmDeletion(record: CvRecord): CvRecord | null {
  return record.pendingMutation === 'delete' ? null : record;
}

/** The answered save goes back to the queue, unless a later change has replaced it. */
function requeueMutation(record: CvRecord): CvRecord {
  return { ...record, pendingMutation: record.pendingMutation ?? 'save', inFlightMutation: null };
}

/** Applies the server's rejection of a save or a deletion. */
export function rejectMutation(record: CvRecord, problem: Problem): CvRecord | null {
  if (problem.code === 'version_conflict' && problem.cv) {
    const theirs = toServerRevision(problem.cv);
    if (record.inFlightMutation && isSameCv(record.inFlightMutation.cv, theirs.cv)) {
      return confirmSave(record, theirs);
    }
    const trackedRecord = trackServerPhoto(record, theirs.cv.photoKey);
    return { ...requeueMutation(trackedRecord), conflict: { theirs }, refusal: null };
  }
  if (isCvGone(problem)) {
    return record.pendingMutation === 'delete'
      ? null
      : {
          ...requeueMutation(trackServerPhoto(record, null)),
          conflict: { theirs: null },
          refusal: null,
        };
  }
  // A change made during the request has not been judged yet.
  const isSuperseded = record.inFlightMutation !== null && record.pendingMutation !== null;
  return { ...requeueMutation(record), refusal: isSuperseded ? null : toRefusal(problem) };
}

/** "Keep mine": the queued save or deletion now applies to the version that the user has seen. */
export function overrideRevision(record: CvRecord, theirs: ServerRevision): CvRecord {
  return { ...record, baseVersion: theirs.version, conflict: null };
}

export function confirmPhotoUpload(record: CvRecord): CvRecord {
  const refusal = record.pendingMutation === null ? null : record.refusal;
  return { ...record, isPhotoUploadPending: false, refusal };
}

/** When another phone has replaced the photo or deleted the CV, the bytes are no longer needed. */
export function rejectPhotoUpload(record: CvRecord, problem: Problem): CvRecord {
  return problem.code === 'photo_key_mismatch' || isCvGone(problem)
    ? confirmPhotoUpload(record)
    : { ...record, refusal: record.refusal ?? toRefusal(problem) };
}

function isCvGone({ code }: Problem): boolean {
  return code === 'cv_deleted' || code === 'cv_not_found';
}

function toRefusal({ code, errors = [] }: Problem): CvRecord['refusal'] {
  return { code, errors };
}
