export const timeOffErrors = {} as const;
