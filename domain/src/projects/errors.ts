export const projectErrors = {} as const;
