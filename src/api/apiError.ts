import type { Problem, ProblemCode } from '../generated';

/**
 * `cancelled`: the caller aborted, or the session ended before the response arrived.
 * `invalidResponse`: the body is neither the expected one nor a problem document, as when a
 * gateway or a captive portal answers instead of the server.
 */
type ApiErrorKind = 'network' | 'timeout' | 'cancelled' | 'problem' | 'invalidResponse';

/** Carries no request or response body other than `problem`, so it holds no token. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number | null = null,
    readonly problem: Problem | null = null,
  ) {
    super(`API request failed: kind=${kind}, status=${status}, code=${problem?.code ?? null}`);
    this.name = 'ApiError';
  }
}

export function getProblemCode(error: unknown): ProblemCode | undefined {
  return error instanceof ApiError ? error.problem?.code : undefined;
}

/** The problem with which the server rejected a request's content; `null` when a retry may pass. */
export function getRefusal(error: unknown): Problem | null {
  const problem = error instanceof ApiError ? error.problem : null;
  const isRefusal =
    problem !== null && problem.status < 500 && ![401, 429].includes(problem.status);
  return isRefusal ? problem : null;
}

/** True when any other request would fail in the same way right now. */
export function isServerUnavailable(error: unknown): boolean {
  return error instanceof ApiError && [null, 401, 429, 502, 503, 504].includes(error.status);
}
