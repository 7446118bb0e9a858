import { createSerialQueue } from './serial-queue';

/**
 * Returns a function that resolves with a run of `task` begun after the call. Runs never overlap,
 * and all calls made during one run share the next run.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createSerialQueue();
  let nextRun: Promise<Result> | null = null;
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
