export const timeErrors = {} as const;
