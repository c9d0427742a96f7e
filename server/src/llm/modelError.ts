type ModelErrorKind = 'timeout' | 'refusal' | 'truncated' | 'malformed' | 'upstream';

/** Carries no cause: the client library's errors can quote the prompt, which holds CV text. */
export class ModelError extends Error {
  constructor(
    readonly kind: ModelErrorKind,
    upstreamStatus?: number,
  ) {
    super(`Model call failed: kind=${kind}, upstreamStatus=${upstreamStatus ?? 'none'}`);
    this.name = 'ModelError';
  }
}
