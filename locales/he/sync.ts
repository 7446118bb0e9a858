import type { syncTexts as english } from '../en/sync';
import type { Translation } from '../translation';

export const syncTexts: Translation<typeof english> = { errors: {} };
