export const invoiceEndpoints = {};
