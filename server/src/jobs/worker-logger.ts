import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards the worker's messages without their metadata, which includes job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    logger[level === 'error' ? 'warn' : 'debug'](message);
  });
}
