export const timeOffEndpoints = {};
