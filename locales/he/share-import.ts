import type { shareImportTexts as english } from '../en/share-import';
import type { Translation } from '../translation';

export const shareImportTexts: Translation<typeof english> = {};
