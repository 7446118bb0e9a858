export const tasksTexts = { errors: {} };
