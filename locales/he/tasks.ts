import type { tasksTexts as english } from '../en/tasks';
import type { Translation } from '../translation';

export const tasksTexts: Translation<typeof english> = { errors: {} };
