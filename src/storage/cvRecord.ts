import { z } from 'zod';
import { zCvContent, zFieldError, zProblemCode, type CvContent } from '../generated';

const LIMIT_ISSUE_CODES = ['too_big', 'too_small', 'invalid_format'];

/** Checks types but not limits: a save that the server refuses must survive a restart. */
const zLocalCv = z.custom<CvContent>(value => {
  const issues = zCvContent.safeParse(value).error?.issues ?? [];
  return issues.every(({ code }) => LIMIT_ISSUE_CODES.includes(code));
});

const zServerRevision = z.object({ cv: zLocalCv, version: z.int(), editedAt: z.string() });

/** One CV's cache entry and its queue. They are one value, so that one write changes both. */
export const zCvRecord = z.object({
  id: z.string(),
  /** The content last saved on this phone, or received from the server. */
  cv: zLocalCv,
  editedAt: z.string(),
  /** The server version that `cv` descends from; 0 for a CV that the server has not confirmed. */
  baseVersion: z.int(),
  /** What to send next. Later saves join a pending one, since each sends the whole of `cv`. */
  pendingMutation: z.enum(['save', 'delete']).nullable(),
  /** A save that may have reached the server. It is resent unchanged until it is answered. */
  inFlightMutation: z.object({ mutationId: z.string(), cv: zLocalCv }).nullable(),
  /** Holds the queue until the user chooses. `theirs` is `null` when the CV was deleted. */
  conflict: z.object({ theirs: zServerRevision.nullable() }).nullable(),
  /** Why the server rejected the last attempt. */
  refusal: z.object({ code: zProblemCode, errors: z.array(zFieldError) }).nullable(),
  /** The `photoKey` of the server's copy, as last seen. */
  serverPhotoKey: z.string().nullable(),
  /** This phone introduced `serverPhotoKey`, and has not uploaded its bytes yet. */
  isPhotoUploadPending: z.boolean(),
});

export type CvRecord = z.infer<typeof zCvRecord>;
export type ServerRevision = z.infer<typeof zServerRevision>;

export function hasQueuedMutation(record: CvRecord): boolean {
  return record.pendingMutation !== null || record.inFlightMutation !== null;
}
