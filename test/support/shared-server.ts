import { after } from 'node:test';

import { startTestServer } from './server';

/**
 * The server of this test process. Loading the server's modules takes longer than most suites, so
 * related `*.suite.ts` files are imported by one `*.test.ts` file and share it.
 */
export const server = await startTestServer();

after(() => server.stop());
