import { createTaskQueue } from '../taskQueue';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface SyncOptions {
  /** Also fetches the account, the list and missing photos. Without it a sync only sends. */
  shouldRefresh: boolean;
}

/** `skipped` needs no timer: a connection or a sign-in requests the next sync. */
export type SyncOutcome = 'completed' | 'failed' | 'skipped';

export type SyncScheduler = ReturnType<typeof createSyncScheduler>;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs one sync at a time. All requests made during a run share the one run that follows it. */
export function createSyncScheduler(runSync: (options: SyncOptions) => Promise<SyncOutcome>) {
  const runs = createTaskQueue();
  let nextRun: Promise<SyncOutcome> | null = null;
  let isRefreshDue = false;
  let isStarted = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function executeRun(): Promise<SyncOutcome> {
    const shouldRefresh = isRefreshDue;
    nextRun = null;
    isRefreshDue = false;
    clearTimeout(retryTimer);

    const outcome = isStarted ? await runSync({ shouldRefresh }) : 'skipped';

    isRefreshDue ||= shouldRefresh && outcome !== 'completed';
    failureCount = outcome === 'failed' ? failureCount + 1 : 0;
    if (outcome === 'failed' && isStarted) {
      retryTimer = setTimeout(
        () => requestRun({ shouldRefresh: false }),
        getRetryDelayMs(failureCount),
      );
    }
    return outcome;
  }

  function requestRun({ shouldRefresh }: SyncOptions): Promise<SyncOutcome> {
    isRefreshDue ||= shouldRefresh;
    nextRun ??= runs.enqueue(executeRun);
    return nextRun;
  }

  return {
    requestRun,
    waitForRuns: runs.waitForTasks,
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
