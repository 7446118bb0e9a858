import type { callsTexts as english } from '../en/calls';
import type { Translation } from '../translation';

export const callsTexts: Translation<typeof english> = { errors: {} };
