export const roomErrors = { room_not_empty: 409, room_in_other_project: 409 } as const;
