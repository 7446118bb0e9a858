import type { trackerTexts as english } from '../en/tracker';
import type { Translation } from '../translation';

export const trackerTexts: Translation<typeof english> = {};
