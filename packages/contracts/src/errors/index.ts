import { z } from 'zod';
import { AUTH_ERROR_STATUSES, type AuthFieldErrorCode } from '../auth/errors';
import { CALL_ERROR_STATUSES } from '../calls/errors';
import type { CommonFieldErrorCode } from '../common';
import { COMMUNITY_ERROR_STATUSES, type CommunityFieldErrorCode } from '../community/errors';
import { DOOR_ERROR_STATUSES, type DoorFieldErrorCode } from '../doors/errors';
import { ESTATE_ERROR_STATUSES, type EstateFieldErrorCode } from '../estates/errors';
import { FILE_ERROR_STATUSES, type FileFieldErrorCode } from '../files/errors';
import { IMPORT_ERROR_STATUSES } from '../imports/errors';
import { NOTICE_ERROR_STATUSES, type NoticeFieldErrorCode } from '../notices/errors';
import { PASS_ERROR_STATUSES, type PassFieldErrorCode } from '../passes/errors';

/** The HTTP status of every stable error code. Clients map the codes to user text. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  resident_not_approved: 403,
  unit_inactive: 403,
  feature_disabled: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...AUTH_ERROR_STATUSES,
  ...CALL_ERROR_STATUSES,
  ...COMMUNITY_ERROR_STATUSES,
  ...DOOR_ERROR_STATUSES,
  ...ESTATE_ERROR_STATUSES,
  ...FILE_ERROR_STATUSES,
  ...IMPORT_ERROR_STATUSES,
  ...NOTICE_ERROR_STATUSES,
  ...PASS_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export type FieldErrorCode =
  | CommonFieldErrorCode
  | AuthFieldErrorCode
  | CommunityFieldErrorCode
  | DoorFieldErrorCode
  | EstateFieldErrorCode
  | FileFieldErrorCode
  | NoticeFieldErrorCode
  | PassFieldErrorCode;

const fieldErrorSchema = z.object({
  path: z.string(),
  code: z.string(),
  limit: z.number().optional(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** RFC 9457 problem details. `limit` is the size, count or rate that the request passed. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    limit: z.number().optional(),
    retryAfterSeconds: z.int().optional(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;
