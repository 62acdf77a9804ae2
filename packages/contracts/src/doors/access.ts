import { z } from 'zod';
import { timestampInputSchema } from '../common';

/** How long a tap or scan stays valid, and how long its client waits for the result. */
export const OPEN_REQUEST_LIFETIME_MS = 5000;

export const accessMethodSchema = z.enum(['app', 'widget', 'call', 'pass']);
export type AccessMethod = z.infer<typeof accessMethodSchema>;

export const accessResultSchema = z.enum(['ok', 'denied', 'offline']);
export type AccessResult = z.infer<typeof accessResultSchema>;

export const deniedReasonSchema = z.enum([
  'request_expired',
  'unknown_code',
  'revoked',
  'feature_disabled',
  'resident_not_approved',
  'unit_inactive',
  'pass_paused',
  'not_started',
  'expired',
  'door_not_allowed',
  'used_up',
  'duplicate_scan',
]);
export type DeniedReason = z.infer<typeof deniedReasonSchema>;

/** After `ack_timeout` the door may have opened. After any other reason it has not. */
const offlineReasonSchema = z.enum([
  'marked_offline',
  'agent_absent',
  'command_refused',
  'relay_failed',
  'ack_timeout',
]);

export const accessReasonSchema = z.enum([
  ...deniedReasonSchema.options,
  ...offlineReasonSchema.options,
]);
export type AccessReason = z.infer<typeof accessReasonSchema>;

export const accessOutcomeSchema = z
  .object({ result: accessResultSchema, reason: accessReasonSchema.optional() })
  .meta({ id: 'AccessOutcome' });
export type AccessOutcome = z.infer<typeof accessOutcomeSchema>;

export const ACK_TIMEOUT_OUTCOME = { result: 'offline', reason: 'ack_timeout' } as const;

export const openRequestSchema = z.object({ expiresAt: timestampInputSchema.optional() });
export type OpenRequest = z.infer<typeof openRequestSchema>;

/** Caps `expiresAt` at one lifetime after `receivedAt`, whatever the client sent or left out. */
export function limitRequestLifetime<Request extends OpenRequest>(
  request: Request,
  receivedAt: Date,
): Request {
  const latestExpiry = new Date(receivedAt.getTime() + OPEN_REQUEST_LIFETIME_MS);
  return isRequestExpired(request, latestExpiry)
    ? request
    : { ...request, expiresAt: latestExpiry.toISOString() };
}

export function getRemainingLifetimeMs({ expiresAt }: OpenRequest, now: Date): number {
  return expiresAt === undefined ? OPEN_REQUEST_LIFETIME_MS : Date.parse(expiresAt) - now.getTime();
}

export function isRequestExpired(request: OpenRequest, now: Date): boolean {
  return getRemainingLifetimeMs(request, now) < 0;
}

export function isKnownNotOpened({ result, reason }: AccessOutcome): boolean {
  return result !== 'ok' && reason !== 'ack_timeout';
}
