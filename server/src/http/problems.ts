import { z } from 'zod';
import { storedCvSchema } from '../cvs/cvSchemas.js';
import { timestampSchema } from './commonSchemas.js';
import { fieldErrorSchema } from './fieldErrors.js';

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

export const PROBLEM_TYPES = {
  validation_failed: { status: 400, title: 'The request has invalid fields' },
  malformed_request: { status: 400, title: 'The request cannot be parsed' },
  route_not_found: { status: 404, title: 'No route matches this method and path' },
  body_too_large: { status: 413, title: 'The request body exceeds the size limit' },
  unsupported_media_type: { status: 415, title: 'The request body has the wrong content type' },
  rate_limited: { status: 429, title: 'The request rate limit is exceeded' },
  internal_error: { status: 500, title: 'The server failed to handle the request' },
  database_unavailable: { status: 503, title: 'The database is unreachable' },

  sign_in_failed: { status: 401, title: 'The sign-in is invalid, expired or already used' },
  session_invalid: { status: 401, title: 'The token is missing, expired or revoked' },
  account_deleted: { status: 401, title: 'The account was deleted' },
  notification_invalid: { status: 400, title: 'The notification payload failed verification' },
  provider_unavailable: { status: 503, title: 'The identity provider is unreachable' },

  cv_not_found: { status: 404, title: 'The user has no CV with this id' },
  version_conflict: { status: 409, title: 'The stored CV has a higher version' },
  cv_deleted: { status: 409, title: 'The CV was deleted' },
  cv_limit_reached: { status: 422, title: 'The user has the maximum number of CVs' },
  photo_not_found: { status: 404, title: 'The photo has not been uploaded' },
  photo_key_mismatch: { status: 409, title: 'The stored CV has a different photoKey' },
  photo_invalid: { status: 422, title: 'The body is not a decodable JPEG image' },

  purchase_invalid: { status: 422, title: 'The store rejected the purchaseToken' },
  purchase_in_use: { status: 409, title: 'The purchase belongs to another account' },
  billing_unavailable: { status: 503, title: 'No store is connected or reachable' },
  allowance_exhausted: { status: 429, title: 'The daily allowance is spent' },

  model_failed: { status: 502, title: 'The model returned no usable response' },
  model_unavailable: { status: 503, title: 'No model is configured, or its daily cap is reached' },
  model_timeout: { status: 504, title: 'The model did not respond before the deadline' },

  pdf_too_large: { status: 413, title: 'The PDF exceeds the size limit' },
  not_a_pdf: { status: 422, title: 'The file is not a PDF' },
  pdf_too_many_pages: { status: 422, title: 'The PDF exceeds the page limit' },
  pdf_no_text: { status: 422, title: 'The PDF has no extractable text' },
  pdf_password_protected: { status: 422, title: 'The PDF requires a password' },
  pdf_corrupt: { status: 422, title: 'The PDF cannot be parsed' },
  pdf_too_complex: { status: 422, title: 'The PDF exceeds the time, memory or text limit' },
  import_busy: { status: 503, title: 'The PDF parser queue is full' },
} as const;

export type ProblemCode = keyof typeof PROBLEM_TYPES;

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_TYPES) as ProblemCode[]).meta({ id: 'ProblemCode' }),
    detail: z.string().optional(),
    errors: z.array(fieldErrorSchema).optional(),
    cv: storedCvSchema.optional(),
    resetsAt: timestampSchema.optional(),
  })
  .meta({
    id: 'Problem',
    description:
      'An RFC 9457 problem document. `errors` accompanies validation_failed, `cv` ' +
      'version_conflict and `resetsAt` allowance_exhausted.',
  });

type Problem = z.infer<typeof problemSchema>;

interface ProblemOptions extends Pick<Problem, 'detail' | 'errors' | 'cv' | 'resetsAt'> {
  /** Logged, and never sent. */
  cause?: unknown;
  retryAfterSeconds?: number;
}

/** Thrown anywhere under a route handler, and sent as a problem document. */
export class ProblemError extends Error {
  readonly problem: Problem;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ProblemCode,
    { cause, retryAfterSeconds, ...members }: ProblemOptions = {},
  ) {
    super(PROBLEM_TYPES[code].title, { cause });
    this.name = 'ProblemError';
    this.problem = { type: `urn:sayfa:problem:${code}`, ...PROBLEM_TYPES[code], code, ...members };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
