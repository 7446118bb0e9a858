export const callRoomEndpoints = {};
