export const itemEndpoints = {};
