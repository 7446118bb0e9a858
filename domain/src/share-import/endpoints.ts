export const shareImportEndpoints = {};
