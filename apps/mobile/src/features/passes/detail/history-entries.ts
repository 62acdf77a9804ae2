import { MINUTE_MS } from '@serambi/contracts/common';
import type { PassAttempt } from '@serambi/contracts/passes';

const EXPLAINED_REASONS = [
  'not_started',
  'expired',
  'used_up',
  'revoked',
  'door_not_allowed',
  'pass_paused',
  'unit_inactive',
  'feature_disabled',
  'ack_timeout',
] as const;

export type HistoryOutcome = 'arrived' | 'offline' | 'denied' | (typeof EXPLAINED_REASONS)[number];

export interface HistoryEntry extends Pick<PassAttempt, 'id' | 'at' | 'visitId'> {
  outcome: HistoryOutcome;
  /** In order of use. Null stands for a guard's admission. */
  doorNames: (string | null)[];
}

function getOutcome({ result, reason }: PassAttempt): HistoryOutcome {
  if (result === 'ok') return 'arrived';
  return EXPLAINED_REASONS.find((explainedReason) => explainedReason === reason) ?? result;
}

function isPartOfEntry(attempt: PassAttempt, entry: HistoryEntry): boolean {
  if (entry.outcome !== getOutcome(attempt)) return false;
  if (entry.outcome === 'arrived') return entry.visitId === attempt.visitId;
  return (
    entry.doorNames.includes(attempt.doorName) &&
    Date.parse(attempt.at) - Date.parse(entry.at) < MINUTE_MS
  );
}

/**
 * Merges the openings of one visit, and a refusal that repeats at one door within a minute.
 * `attempts` and the result are both newest first.
 */
export function buildHistoryEntries(attempts: readonly PassAttempt[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const attempt of [...attempts].reverse()) {
    if (attempt.reason === 'duplicate_scan') continue;
    const { id, at, visitId, doorName } = attempt;
    const entry = entries.find((candidate) => isPartOfEntry(attempt, candidate));
    if (!entry)
      entries.unshift({ id, at, visitId, outcome: getOutcome(attempt), doorNames: [doorName] });
    else if (!entry.doorNames.includes(doorName)) entry.doorNames.push(doorName);
  }
  return entries;
}
