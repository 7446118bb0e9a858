import type { portalTexts as english } from '../en/portal';
import type { Translation } from '../translation';

export const portalTexts: Translation<typeof english> = {};
