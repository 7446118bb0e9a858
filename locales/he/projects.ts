import type { projectsTexts as english } from '../en/projects';
import type { Translation } from '../translation';

export const projectsTexts: Translation<typeof english> = { errors: {} };
