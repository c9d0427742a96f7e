export interface TaskQueue {
  /** Starts `task` after all earlier tasks have settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  waitForTasks(): Promise<unknown>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task);
      lastTask = Promise.allSettled([result]);
      return result;
    },
    waitForTasks: () => lastTask,
  };
}
