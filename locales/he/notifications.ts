import type { notificationsTexts as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notificationsTexts: Translation<typeof english> = {};
