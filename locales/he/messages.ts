import type { messagesTexts as english } from '../en/messages';
import type { Translation } from '../translation';

export const messagesTexts: Translation<typeof english> = { errors: {} };
