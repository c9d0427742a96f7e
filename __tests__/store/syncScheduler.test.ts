import { createSyncScheduler } from '../../src/store/sync/syncScheduler';

const SEND = { shouldRefresh: false };
const REFRESH = { shouldRefresh: true };

function startScheduler(outcome) {
  const runSync = jest.fn(async () => outcome);
  const scheduler = createSyncScheduler(runSync);
  scheduler.start();
  return { scheduler, runSync };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('doubles the retry delay from 2 s up to 2 min', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { scheduler, runSync } = startScheduler('failed');
  const runTimesSeconds = [];
  runSync.mockImplementation(async () => {
    runTimesSeconds.push(Date.now() / 1000);
    return 'failed';
  });

  scheduler.requestRun(SEND);
  await jest.advanceTimersByTimeAsync(400_000);

  expect(runTimesSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

it.each(['completed', 'skipped'])('sets no timer after a %s run', async outcome => {
  const { scheduler } = startScheduler(outcome);

  await scheduler.requestRun(REFRESH);

  expect(jest.getTimerCount()).toBe(0);
});

it('cancels the retry when it is stopped', async () => {
  const { scheduler } = startScheduler('failed');
  await scheduler.requestRun(SEND);

  scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});

it('joins the requests made during a run into one later run', async () => {
  const { scheduler, runSync } = startScheduler('completed');
  runSync.mockImplementationOnce(async () => {
    [SEND, REFRESH, SEND].forEach(options => scheduler.requestRun(options));
    return 'completed';
  });

  await scheduler.requestRun(SEND);
  await scheduler.waitForRuns();

  expect(runSync.mock.calls).toEqual([[SEND], [REFRESH]]);
});

it('repeats a failed refresh with the next run', async () => {
  const { scheduler, runSync } = startScheduler('failed');
  await scheduler.requestRun(REFRESH);

  await scheduler.requestRun(SEND);

  expect(runSync).toHaveBeenLastCalledWith(REFRESH);
});
