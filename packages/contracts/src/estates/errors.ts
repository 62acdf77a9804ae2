export const ESTATE_ERROR_STATUSES = {
  unit_in_use: 409,
} as const;

export type EstateFieldErrorCode =
  | 'invalid_block'
  | 'invalid_unit_number'
  | 'unknown_estate'
  | 'unknown_block'
  | 'unknown_unit'
  | 'unit_exists'
  | 'phone_or_email_required';
