import type { itemsTexts as english } from '../en/items';
import type { Translation } from '../translation';

export const itemsTexts: Translation<typeof english> = { errors: {} };
