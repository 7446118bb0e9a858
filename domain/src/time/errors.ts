export const timeErrors = { time_entry_overlap: 409, time_entry_too_long: 409 } as const;
