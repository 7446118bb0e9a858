import type { BrowserDevice } from '../automation/browser-device';
import type { SampleRole } from '../sample/people';

export interface Screen {
  /** Unique, in kebab case. It starts the name of each PNG. */
  name: string;
  role: SampleRole | 'signedOut';
  route: string;
  /** Required when `steps` uses `page.clock`, which stays installed in the whole browser context. */
  setsClock?: boolean;
  /** Runs once for each variant on a shared server, so it must not change the server's data. */
  steps?(device: BrowserDevice): Promise<unknown>;
}
