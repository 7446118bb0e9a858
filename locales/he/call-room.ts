import type { callRoomTexts as english } from '../en/call-room';
import type { Translation } from '../translation';

export const callRoomTexts: Translation<typeof english> = { errors: {} };
