import type { roomsTexts as english } from '../en/rooms';
import type { Translation } from '../translation';

export const roomsTexts: Translation<typeof english> = { errors: {} };
