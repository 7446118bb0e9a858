import type { commonTexts as english } from '../en/common';
import type { Translation } from '../translation';

export const commonTexts: Translation<typeof english> = { errors: {} };
