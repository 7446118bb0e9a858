import type { timeOffTexts as english } from '../en/time-off';
import type { Translation } from '../translation';

export const timeOffTexts: Translation<typeof english> = { errors: {} };
