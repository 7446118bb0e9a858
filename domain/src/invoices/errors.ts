export const invoiceErrors = {
  invoice_not_draft: 409,
  invoice_not_issued: 409,
  invoice_has_no_lines: 409,
  invoice_total_negative: 409,
  invoice_total_too_large: 409,
  payment_exceeds_balance: 409,
  payment_not_pending: 409,
  payment_not_reversible: 409,
  payment_in_progress: 409,
  payment_method_unavailable: 400,
} as const;
