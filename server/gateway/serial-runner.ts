export interface SerialRunner {
  requestRun(): void;
  waitUntilIdle(): Promise<void>;
}

/** Never overlaps two runs of `task`. Requests made during a run share one further run. */
export function createSerialRunner(task: () => Promise<void>): SerialRunner {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return {
    requestRun: () => {
      if (isRunQueued) {
        return;
      }
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
    },
    waitUntilIdle: () => lastRun,
  };
}
