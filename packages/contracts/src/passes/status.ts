import { z } from 'zod';
import { findCurrentOccurrence, type PassSchedule, type PassWindow } from './schedule';

export const passStatusSchema = z.enum(['scheduled', 'active', 'used_up', 'expired', 'revoked']);
export type PassStatus = z.infer<typeof passStatusSchema>;

/** The fields that decide a pass's status at any time. */
export interface PassValidity extends PassWindow {
  maxEntries: number;
  usedEntries: number;
  revokedAt: string | null;
  /** When the latest visit stops opening interior doors. */
  visitEndsAt: string | null;
  /** With a schedule, the other fields describe one occurrence. */
  schedule: PassSchedule | null;
}

/** Moves a recurring pass to its occurrence at `now`, which has its own entry count. */
export function resolveOccurrence<Validity extends PassValidity>(
  pass: Validity,
  now: Date,
): Validity {
  const occurrence = pass.schedule && findCurrentOccurrence(pass.schedule, now);
  if (!occurrence) return pass;
  const { startsAt, endsAt } = occurrence;
  return startsAt === pass.startsAt
    ? { ...pass, endsAt }
    : { ...pass, startsAt, endsAt, usedEntries: 0, visitEndsAt: null };
}

/** A paused series is `scheduled`. */
export function getPassStatus(pass: PassValidity, now: Date): PassStatus {
  const { startsAt, endsAt, usedEntries, maxEntries } = resolveOccurrence(pass, now);
  if (pass.revokedAt) return 'revoked';
  if (usedEntries >= maxEntries) return 'used_up';
  if (now.getTime() >= Date.parse(endsAt)) return 'expired';
  return now.getTime() < Date.parse(startsAt) || pass.schedule?.isPaused ? 'scheduled' : 'active';
}

/** An expired or revoked pass cannot be edited. A used-up one can, until its end. */
export function isPassEditable(pass: PassValidity, now: Date): boolean {
  return !pass.revokedAt && now.getTime() < Date.parse(resolveOccurrence(pass, now).endsAt);
}

/** An ended pass shows no QR. A used-up pass has not ended while a visit is open or dates remain. */
export function hasPassEnded(pass: PassValidity, now: Date): boolean {
  if (!isPassEditable(pass, now)) return true;
  if (pass.schedule || pass.usedEntries < pass.maxEntries) return false;
  return !pass.visitEndsAt || now.getTime() >= Date.parse(pass.visitEndsAt);
}
