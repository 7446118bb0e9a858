import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` until it returns something truthy, and returns that. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline)
      throw new Error(`Not true within ${timeoutMs} ms: ${getValue}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
