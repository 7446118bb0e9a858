/** Raised on the phone; the server never sends these. */
export const syncErrors = {
  no_connection: 503,
  requires_connection: 503,
  request_timeout: 504,
  storage_full: 507,
  unsent_changes: 409,
  upload_file_missing: 409,
} as const;
