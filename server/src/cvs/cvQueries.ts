import {
  and,
  desc,
  eq,
  isNull,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable } from '../db/database.js';
import { selectRecord } from '../db/records.js';
import { cvs } from '../db/schema/index.js';
import { SerializedJson } from '../http/route.js';
import { selectItems } from './cvItems.js';
import type { StoredCv } from './cvSchemas.js';

export interface CvReference {
  userId: string;
  cvId: string;
}

const STORED_CV_FIELDS = {
  id: cvs.id,
  version: cvs.version,
  // The format of `Date.prototype.toISOString`, which a save's response has.
  updatedAt: sql`to_char(${cvs.updatedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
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
} satisfies Record<keyof StoredCv, SQLWrapper>;

export function matchLiveCvs(userId: string | Placeholder) {
  return and(eq(cvs.userId, userId), isNull(cvs.deletedAt));
}

export function matchCv({ userId, cvId }: CvReference) {
  return and(eq(cvs.userId, userId), eq(cvs.id, cvId));
}

/**
 * Selects each CV as the JSON text of a `StoredCv`. One statement, so that a concurrent save cannot
 * mix the rows of two versions.
 */
function selectCvs(database: Queryable, filter: SQL | undefined) {
  return database
    .select({ json: sql<string>`to_json(cv)::text` })
    .from(cvs)
    .crossJoinLateral(sql`${selectRecord(STORED_CV_FIELDS)} as cv`)
    .where(filter)
    .orderBy(desc(cvs.updatedAt), cvs.id);
}

/** Prepared, because building and planning this statement costs more than reading a few CVs. */
export function prepareCvListQuery(database: Database) {
  return selectCvs(database, matchLiveCvs(sql.placeholder('userId'))).prepare('list_cvs');
}

export type CvListQuery = ReturnType<typeof prepareCvListQuery>;

/** Returns a `CvList` unparsed: it can exceed 1 MB, and parsing it would block the event loop. */
export async function listCvs(query: CvListQuery, userId: string): Promise<SerializedJson> {
  const rows = await query.execute({ userId });
  return new SerializedJson(`{"cvs":[${rows.map(row => row.json).join(',')}]}`);
}

export async function getCv(database: Queryable, reference: CvReference): Promise<StoredCv> {
  const { json } = getOnlyRow(await selectCvs(database, matchCv(reference)));
  return JSON.parse(json) as StoredCv;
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
