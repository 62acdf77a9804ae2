import { isApiError, NetworkError } from '@serambi/api-client';
import type { FieldIssue } from '@serambi/contracts/common';
import type { ErrorCode, FieldErrorCode } from '@serambi/contracts/errors';

/** A feature's own text for error codes. `{limit}` stands for the bound that was passed. */
export type ErrorMessages = Partial<Record<ErrorCode | FieldErrorCode, string>>;

const COMMON_MESSAGES: ErrorMessages = {
  required: 'Fill this in.',
  invalid_character: 'Remove the special character that can’t be saved.',
  too_long: 'Use at most {limit} characters.',
  too_small: 'The minimum is {limit}.',
  too_big: 'The maximum is {limit}.',
  invalid_email: 'Enter an email address, like name@example.com.',
  invalid_mobile: 'Enter a mobile number, like 9123 4567.',
  invalid_phone: 'Enter a phone number, like 6123 4567.',
  invalid_block: 'Enter a block, like 12 or 12A.',
  invalid_unit_number: 'Enter a unit number, like 05-12.',
  unknown_block: 'This block isn’t in the estate’s list.',
  unknown_unit: 'This unit isn’t in the estate’s list.',
  invalid_input: 'Some of what you entered isn’t valid. Check it and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  forbidden: 'Your account isn’t allowed to do this.',
  feature_disabled: 'This feature is switched off for the estate.',
  not_found: 'This no longer exists. Someone may have just removed it.',
  conflict: 'Someone else has just changed this. Check it and try again.',
  payload_too_large: 'That file is too large.',
  unsupported_media_type: 'That kind of file isn’t supported.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
};

function findMessage({ code, limit }: FieldIssue, messages?: ErrorMessages): string | undefined {
  const message = { ...COMMON_MESSAGES, ...messages }[code as ErrorCode];
  return message?.replace('{limit}', limit?.toLocaleString('en-SG') ?? '');
}

export function getErrorText(error: unknown, messages?: ErrorMessages): string {
  if (error instanceof NetworkError) {
    return 'Can’t reach Serambi. Check your connection and try again.';
  }
  const message = isApiError(error) ? findMessage(error, messages) : undefined;
  return message ?? 'Something went wrong on our side. Try again in a moment.';
}

export function getFieldErrorText(issue: FieldIssue, messages?: ErrorMessages): string {
  return findMessage(issue, messages) ?? 'This doesn’t look right. Check it and try again.';
}
