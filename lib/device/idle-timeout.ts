interface Transfer<Result> {
  result: Promise<Result>;
  cancel(): Promise<void>;
}

/**
 * Starts a transfer, and cancels it and rejects when `signal` aborts or when `timeoutMs` passes
 * without a call to `resetTimeout`. A fixed deadline would fail large files on slow networks.
 */
export async function runWithIdleTimeout<Result>(
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  startTransfer: (resetTimeout: () => void) => Transfer<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new Error('Transfer aborted');

  let timer: ReturnType<typeof setTimeout> | undefined;
  let handleAbort = () => {};

  try {
    return await new Promise<Result>((resolve, reject) => {
      function cancelTransfer(message: string) {
        reject(new Error(message));
        transfer.cancel().catch(reject);
      }

      function resetTimeout() {
        clearTimeout(timer);
        timer = setTimeout(() => cancelTransfer(`No progress for ${timeoutMs} ms`), timeoutMs);
      }

      const transfer = startTransfer(resetTimeout);
      transfer.result.then(resolve, reject);
      resetTimeout();
      handleAbort = () => cancelTransfer('Transfer aborted');
      signal?.addEventListener('abort', handleAbort);
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
  }
}
