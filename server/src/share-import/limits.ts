import type { RateLimit } from '../rate-limits/rate-limit';

const MEGABYTE = 1024 * 1024;

export const MAX_PAGE_BYTES = 8 * MEGABYTE;
export const MAX_IMAGE_BYTES = 10 * MEGABYTE;

/** Covers download and parsing. With IMAGE_TIMEOUT_MS it stays below the app's request timeout. */
export const PAGE_TIMEOUT_MS = 12_000;
export const IMAGE_TIMEOUT_MS = 4_000;

/** Per server process. It bounds the memory that downloads hold. */
export const MAX_CONCURRENT_IMPORTS = 16;

/** Per user. */
export const IMPORT_RATE_LIMIT: RateLimit = { name: 'import', maxCount: 15, windowSeconds: 60 };
