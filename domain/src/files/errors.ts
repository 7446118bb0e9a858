export const fileErrors = {
  file_empty: 400,
  file_not_image: 400,
  file_belongs_to_message: 409,
  too_many_photos: 409,
  file_too_large: 413,
  file_storage_unavailable: 503,
} as const;
