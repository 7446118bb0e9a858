import type { invoicesTexts as english } from '../en/invoices';
import type { Translation } from '../translation';

export const invoicesTexts: Translation<typeof english> = { errors: {} };
