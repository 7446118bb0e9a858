export const roomsTexts = { errors: {} };
