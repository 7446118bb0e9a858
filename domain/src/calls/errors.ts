export const callErrors = {} as const;
