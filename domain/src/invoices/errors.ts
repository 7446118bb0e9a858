export const invoiceErrors = {} as const;
