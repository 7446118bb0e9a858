import type { accountTexts as english } from '../en/account';
import type { Translation } from '../translation';

export const accountTexts: Translation<typeof english> = { errors: {} };
