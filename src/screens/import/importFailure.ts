import { ApiError, getProblemCode } from '../../api/apiError';

const UNREADABLE_CAUSES = [
  'pdf_too_large',
  'pdf_too_many_pages',
  'pdf_no_text',
  'pdf_password_protected',
  'pdf_corrupt',
  'not_a_pdf',
  'pdf_too_complex',
] as const;

type UnreadableCause = (typeof UNREADABLE_CAUSES)[number] | 'fileUnavailable';

export type ImportFailure =
  | { kind: 'unreadable'; cause: UnreadableCause }
  | { kind: 'allowanceReached'; resetsAt: string }
  | { kind: 'nothingFound' | 'offline' | 'rateLimited' | 'serverError' };

/** An error that is no `ApiError` comes from picking or copying the file. */
export function toImportFailure(error: unknown, isOnline: boolean): ImportFailure {
  if (!(error instanceof ApiError)) {
    return { kind: 'unreadable', cause: 'fileUnavailable' };
  }
  const code = getProblemCode(error);
  // A proxy in front of the server answers 413 without a problem document.
  const cause =
    error.status === 413 ? 'pdf_too_large' : UNREADABLE_CAUSES.find(known => known === code);
  if (cause) {
    return { kind: 'unreadable', cause };
  }
  if (code === 'allowance_exhausted' && error.problem?.resetsAt) {
    return { kind: 'allowanceReached', resetsAt: error.problem.resetsAt };
  }
  if (code === 'rate_limited') {
    return { kind: 'rateLimited' };
  }
  return { kind: isOnline ? 'serverError' : 'offline' };
}
