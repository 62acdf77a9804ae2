export const AUTH_ERROR_STATUSES = {
  /** The registration token is unknown, used or expired, so the number needs a new code. */
  registration_expired: 401,
  last_manager: 409,
} as const;

export type AuthFieldErrorCode =
  | 'invalid_mobile'
  | 'invalid_phone'
  | 'invalid_email'
  | 'invalid_identifier'
  | 'invalid_code'
  | 'code_expired'
  | 'email_taken'
  | 'mobile_taken';
