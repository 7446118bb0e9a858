export const timeEndpoints = {};
