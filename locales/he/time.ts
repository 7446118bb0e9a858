import type { timeTexts as english } from '../en/time';
import type { Translation } from '../translation';

export const timeTexts: Translation<typeof english> = { errors: {} };
