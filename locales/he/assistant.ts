import type { assistantTexts as english } from '../en/assistant';
import type { Translation } from '../translation';

export const assistantTexts: Translation<typeof english> = {};
