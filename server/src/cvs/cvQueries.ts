import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/database.js';
import { cvs } from '../db/schema/index.js';
import { selectItems } from './cvItems.js';
import type { StoredCv } from './cvSchemas.js';

export interface CvReference {
  userId: string;
  cvId: string;
}

const STORED_CV_FIELDS = {
  id: cvs.id,
  version: cvs.version,
  updatedAt: cvs.updatedAt,
  title: cvs.title,
  language: cvs.language,
  templateId: cvs.templateId,
  fullName: cvs.fullName,
  headline: cvs.headline,
  email: cvs.email,
  phone: cvs.phone,
  location: cvs.location,
  photoKey: cvs.photoKey,
  summary: cvs.summary,
  experience: selectItems('experience'),
  education: selectItems('education'),
  skills: selectItems('skills'),
  projects: selectItems('projects'),
  languages: selectItems('languages'),
  references: selectItems('references'),
  links: selectItems('links'),
};

export function matchLiveCvs(userId: string) {
  return and(eq(cvs.userId, userId), isNull(cvs.deletedAt));
}

export function matchCv({ userId, cvId }: CvReference) {
  return and(eq(cvs.userId, userId), eq(cvs.id, cvId));
}

/** One statement, so that a concurrent save cannot mix the rows of two versions. */
async function selectCvs(database: Queryable, filter: SQL | undefined): Promise<StoredCv[]> {
  const rows = await database
    .select(STORED_CV_FIELDS)
    .from(cvs)
    .where(filter)
    .orderBy(desc(cvs.updatedAt), cvs.id);
  return rows.map(row => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

export function listCvs(database: Queryable, userId: string): Promise<StoredCv[]> {
  return selectCvs(database, matchLiveCvs(userId));
}

export async function getCv(database: Queryable, reference: CvReference): Promise<StoredCv> {
  return getOnlyRow(await selectCvs(database, matchCv(reference)));
}

/** Finds a tombstone too, and nothing when the id belongs to another user. */
export async function findCvState(database: Queryable, reference: CvReference) {
  const { version, lastMutationId, photoKey, deletedAt } = cvs;
  const [state] = await database
    .select({ version, lastMutationId, photoKey, deletedAt })
    .from(cvs)
    .where(matchCv(reference));
  return state;
}
