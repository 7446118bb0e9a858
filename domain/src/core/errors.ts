export const coreErrors = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  id_taken: 409,
  edit_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  server_error: 500,
  server_unavailable: 503,
} as const;
