const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Calls `retry` after an exponential backoff with jitter, until `signal` aborts. */
export function createRetryTimer(retry: () => unknown, signal: AbortSignal) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  signal.addEventListener('abort', cancelTimer);

  return {
    /** Keeps a retry that is already scheduled, so that frequent failures cannot postpone it. */
    scheduleRetry(minDelayMs = 0): void {
      if (signal.aborted || timer !== undefined) return;
      const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS);
      const delayMs = Math.max(minDelayMs, backoffMs * (0.5 + Math.random() / 2));
      attemptCount += 1;
      timer = setTimeout(() => {
        timer = undefined;
        retry();
      }, delayMs);
    },
    resetBackoff(): void {
      cancelTimer();
      attemptCount = 0;
    },
  };
}
