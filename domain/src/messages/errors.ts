export const messageErrors = {} as const;
