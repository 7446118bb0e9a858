import { register } from 'tsx/esm/api';

// A worker thread does not inherit the main thread's TypeScript loader.
register();

export default (await import('./read-download.ts')).readDownload;
