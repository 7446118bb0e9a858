import { Piscina } from 'piscina';

import type { Download } from './download';
import type { PageProduct } from './read-product-page';

/**
 * Parsing is synchronous and a hostile page can make it arbitrarily slow, so it runs in worker
 * threads. They start on demand, and an idle one does not keep the process alive.
 */
const pool = new Piscina<Download, PageProduct>({
  filename: new URL('./reader-worker.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

/** Aborting `signal` terminates the thread. */
export function readInWorker(download: Download, signal: AbortSignal): Promise<PageProduct> {
  return pool.run(download, { signal });
}
