export const timeOffErrors = { time_off_not_pending: 409 } as const;
