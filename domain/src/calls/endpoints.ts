export const callEndpoints = {};
