import type { filesTexts as english } from '../en/files';
import type { Translation } from '../translation';

export const filesTexts: Translation<typeof english> = { errors: {} };
