import { eq } from 'drizzle-orm';
import { runUserTransaction } from '../account/users.js';
import type { Transaction } from '../db/database.js';
import { cvs, photos } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { LIMITS } from '../limits.js';
import { deleteItems, insertItems } from './cvItems.js';
import { findCvState, getCv, matchCv, matchLiveCvs, type CvReference } from './cvQueries.js';
import type { SaveCvRequest, StoredCv } from './cvSchemas.js';

const TOMBSTONE_FIELDS = {
  title: '',
  fullName: '',
  headline: null,
  email: null,
  phone: null,
  location: null,
  photoKey: null,
  summary: null,
};

type CvRow = typeof cvs.$inferInsert;

async function createConflictError(transaction: Transaction, reference: CvReference) {
  return new ProblemError('version_conflict', { cv: await getCv(transaction, reference) });
}

async function deletePhoto(transaction: Transaction, cvId: string): Promise<void> {
  await transaction.delete(photos).where(eq(photos.cvId, cvId));
}

async function insertCv(transaction: Transaction, row: CvRow): Promise<void> {
  const { rowCount } = await transaction.insert(cvs).values(row).onConflictDoNothing();
  if (rowCount === 0) {
    // The id belongs to another user.
    throw new ProblemError('cv_not_found');
  }
  if ((await transaction.$count(cvs, matchLiveCvs(row.userId))) > LIMITS.cvCount) {
    throw new ProblemError('cv_limit_reached', { detail: `The limit is ${LIMITS.cvCount} CVs` });
  }
}

/**
 * Accepts a `version` above the stored one, and any `version` for an unknown id: after a database
 * restore, the phone's copy is the newest there is.
 */
export function saveCv(
  { database, clock }: Dependencies,
  reference: CvReference,
  { version: baseVersion, mutationId, ...content }: SaveCvRequest,
): Promise<StoredCv> {
  const { userId, cvId } = reference;
  return runUserTransaction(database, userId, async transaction => {
    const current = await findCvState(transaction, reference);
    if (current?.deletedAt) {
      throw new ProblemError('cv_deleted');
    }
    if (current?.lastMutationId === mutationId) {
      return getCv(transaction, reference);
    }
    if (current && current.version > baseVersion) {
      throw await createConflictError(transaction, reference);
    }

    const version = baseVersion + 1;
    const updatedAt = clock.now();
    // drizzle writes only the keys that are columns, so the item arrays in `content` are skipped.
    const fields = { ...content, version, updatedAt, lastMutationId: mutationId };
    if (current) {
      await transaction.update(cvs).set(fields).where(matchCv(reference));
      await deleteItems(transaction, cvId);
    } else {
      await insertCv(transaction, { ...fields, id: cvId, userId });
    }
    await insertItems(transaction, cvId, content);
    if (current?.photoKey && current.photoKey !== content.photoKey) {
      await deletePhoto(transaction, cvId);
    }
    return { ...content, id: cvId, version, updatedAt: updatedAt.toISOString() };
  });
}

/** Keeps a tombstone, so that another phone's queued save cannot bring the CV back unasked. */
export function deleteCv(
  { database, clock }: Dependencies,
  reference: CvReference,
  baseVersion: number,
): Promise<void> {
  return runUserTransaction(database, reference.userId, async transaction => {
    const current = await findCvState(transaction, reference);
    if (!current) {
      throw new ProblemError('cv_not_found');
    }
    if (current.deletedAt) {
      return;
    }
    if (current.version > baseVersion) {
      throw await createConflictError(transaction, reference);
    }
    const now = clock.now();
    await transaction
      .update(cvs)
      .set({ ...TOMBSTONE_FIELDS, updatedAt: now, deletedAt: now })
      .where(matchCv(reference));
    await deleteItems(transaction, reference.cvId);
    await deletePhoto(transaction, reference.cvId);
  });
}
