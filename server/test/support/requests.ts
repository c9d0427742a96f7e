import { expect } from 'vitest';

export function expectProblem(response, status: number, code: string): void {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

export function runConcurrently<Result>(
  count: number,
  run: (index: number) => PromiseLike<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export function countByStatus(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** supertest sends a request only when it is awaited. This sends it now. */
export function startRequest<Result>(request: PromiseLike<Result>): Promise<Result> {
  return Promise.resolve(request);
}
