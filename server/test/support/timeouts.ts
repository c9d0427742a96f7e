/** The limit of a test or hook. It detects a hang, and is far above the time on a slow machine. */
export const TEST_TIMEOUT_MS = 180_000;

/** Replaces a production timeout, so that a slow machine cannot change the result of a test. */
export const UNREACHED_TIMEOUT_MS = 2 * TEST_TIMEOUT_MS;

/** For `vi.waitUntil` and `expect.poll`, which give up after 1 s by default. */
export const POLL_OPTIONS = { timeout: TEST_TIMEOUT_MS };
