export const assistantEndpoints = {};
