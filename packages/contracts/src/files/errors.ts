export const FILE_ERROR_STATUSES = {
  /** `limit` is in megabytes. */
  file_too_large: 413,
  /** `limit` is in megapixels. */
  photo_too_many_pixels: 413,
  photo_format_unsupported: 415,
  photo_unreadable: 422,
  attachment_format_unsupported: 415,
} as const;

/** `upload_expired`: the file id is unknown, another person's, or was deleted after 24 hours. */
export type FileFieldErrorCode = 'upload_expired';
