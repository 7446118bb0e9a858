import type { navigationTexts as english } from '../en/navigation';
import type { Translation } from '../translation';

export const navigationTexts: Translation<typeof english> = {};
