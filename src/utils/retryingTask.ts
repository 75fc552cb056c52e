const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Wraps `task` so that runs never overlap. All calls made during a run share one following run,
 * so each caller's promise covers a run that started after its call.
 */
export function createSerialTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= latestRun.then(startRun, startRun);
    latestRun = queuedRun;
    return queuedRun;
  };
}

/** Resolves to whether the run succeeded. A failed run is retried with exponential backoff. */
export type RetryingTask = () => Promise<boolean>;

export function createRetryingTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): RetryingTask {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const runTask: RetryingTask = createSerialTask(async () => {
    clearTimeout(retryTimer);
    try {
      await task();
      failureCount = 0;
      return true;
    } catch (error) {
      onError(error);
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(runTask, delayMs);
      failureCount += 1;
      return false;
    }
  });
  return runTask;
}
