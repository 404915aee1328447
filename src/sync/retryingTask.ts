const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

/** Returns an exponential backoff with jitter, so that phones do not all retry together. */
export function getRetryDelay(failureCount: number): number {
  const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failureCount - 1));
  return ceiling * (0.5 + Math.random() / 2);
}

export interface RetryingTask {
  /** Runs the task after `delayMs`. Requests made before it starts share one run. */
  request(delayMs?: number): void;
}

/** Wraps `run` so that it never overlaps itself and is retried with backoff until `signal` aborts. */
export function createRetryingTask(run: () => Promise<void>, signal: AbortSignal): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequestedAgain = false;
  let failureCount = 0;

  async function execute(): Promise<void> {
    isRunning = true;
    isRequestedAgain = false;
    try {
      await run();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isRunning = false;
    if (failureCount > 0) {
      request(getRetryDelay(failureCount));
    } else if (isRequestedAgain) {
      request();
    }
  }

  function request(delayMs = 0): void {
    if (isRunning) {
      isRequestedAgain = true;
    } else if (!signal.aborted) {
      clearTimeout(timer);
      timer = setTimeout(execute, delayMs);
    }
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return {request};
}
