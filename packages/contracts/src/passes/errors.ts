export const PASS_ERROR_STATUSES = {
  /** The pass is expired or revoked, so it can only be copied. */
  pass_ended: 409,
  pass_limit_reached: 409,
} as const;

export type PassFieldErrorCode =
  | 'end_before_start'
  | 'end_in_past'
  /** `limit` is in hours. */
  | 'pass_too_long'
  /** `limit` is in days. */
  | 'start_too_far'
  /** `limit` is in days. */
  | 'series_too_long'
  /** The schedule has no date left. */
  | 'no_occurrence'
  | 'below_used_entries'
  | 'invalid_plate'
  | 'door_required'
  | 'door_not_allowed';
