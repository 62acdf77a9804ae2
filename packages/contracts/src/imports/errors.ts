export const IMPORT_ERROR_STATUSES = {
  /** The file is neither CSV nor XLSX: for example XLS, ODS, PDF or a password-protected workbook. */
  import_format_unsupported: 415,
  import_unreadable: 422,
  /** More than one sheet has the expected columns. */
  import_multiple_sheets: 422,
  /** `limit` is in rows. */
  import_too_many_rows: 413,
  /** The workbook expands to too many bytes or cells. */
  import_workbook_too_large: 413,
} as const;
