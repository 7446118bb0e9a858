import type { milestonesTexts as english } from '../en/milestones';
import type { Translation } from '../translation';

export const milestonesTexts: Translation<typeof english> = {};
