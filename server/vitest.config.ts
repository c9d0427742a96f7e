import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { TEST_TIMEOUT_MS } from './test/support/timeouts.js';

/** Each worker opens connection pools, and PostgreSQL's default `max_connections` is 100. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
  },
});
