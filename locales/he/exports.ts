import type { exportsTexts as english } from '../en/exports';
import type { Translation } from '../translation';

export const exportsTexts: Translation<typeof english> = {};
