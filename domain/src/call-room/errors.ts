export const callRoomErrors = {} as const;
