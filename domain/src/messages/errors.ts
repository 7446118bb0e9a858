export const messageErrors = { message_too_old: 409 } as const;
