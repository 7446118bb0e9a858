export const accountErrors = {
  invalid_credentials: 401,
  link_invalid: 400,
  link_expired: 400,
  wrong_password: 400,
  email_taken: 409,
  last_admin: 409,
  not_invited: 409,
  account_deleted: 409,
  invalid_logo: 409,
  invoice_number_used: 409,
} as const;
