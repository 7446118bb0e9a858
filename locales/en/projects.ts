export const projectsTexts = { errors: {} };
