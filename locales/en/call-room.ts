export const callRoomTexts = { errors: {} };
