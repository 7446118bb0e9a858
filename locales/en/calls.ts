export const callsTexts = { errors: {} };
