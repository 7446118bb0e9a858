export const milestonesTexts = {};
