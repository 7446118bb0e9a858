export const roomEndpoints = {};
