const SLICE_DURATION_MS = 50;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/**
 * Runs `steps` to completion in time slices, between which the screen can render and handle taps.
 * Resolves to null, without finishing, once `signal` is aborted.
 */
export async function runInSlices<Result>(
  steps: Generator<void, Result>,
  signal?: AbortSignal,
): Promise<Result | null> {
  while (!signal?.aborted) {
    const sliceEndTime = performance.now() + SLICE_DURATION_MS;
    while (performance.now() < sliceEndTime) {
      const step = steps.next();
      if (step.done) return step.value;
    }
    await yieldToEventLoop();
  }
  return null;
}
