import { MINUTE_MS, SECOND_MS } from '../common';
import { type AccessOutcome, type DeniedReason, isKnownNotOpened } from '../doors';
import type { PassValidity } from './status';

export const VISIT_DURATION_MS = 15 * MINUTE_MS;

/** A reader repeats a code that stays in view, with gaps shorter than this. */
const REPEATED_READ_GAP_MS = 3 * SECOND_MS;

/** One counted entry, and the doors that it has opened. */
export interface Visit {
  id: string;
  startedAtMs: number;
  /** Has a door twice after a retry, and null for a guard's Admit. */
  doorIds: (string | null)[];
  /** The doors whose one opening ended in `ack_timeout`. */
  unconfirmedDoorIds: string[];
}

/** By door id, the time of the latest read in the run of reads that opened that door. */
export type DoorReads = Record<string, number>;

export interface PassUsage {
  usedEntries: number;
  visits: Visit[];
}

interface PresentedPass extends PassValidity, PassUsage {
  doorReads: DoorReads;
  /** A pass can be saved while its creator's removal is revoking the others. */
  isCreatorApproved: boolean;
  isUnitActive: boolean;
}

export interface AdmissionRequest {
  /** Null for an unknown code. A recurring pass must be resolved to its occurrence. */
  pass: PresentedPass | null;
  /** Null for a guard's Admit. `isAllowed`: on the pass, granted and open to visitors. */
  door: { id: string; isPerimeter: boolean; isAllowed: boolean } | null;
  isRequestExpired: boolean;
  isFeatureEnabled: boolean;
  now: Date;
}

export type AdmissionDecision =
  | { type: 'deny'; reason: DeniedReason; isRepeatedRead?: boolean }
  | { type: 'continue_visit'; visitId: string }
  | { type: 'start_visit' };

function listOpenVisits(visits: Visit[], now: Date): Visit[] {
  return visits.filter((visit) => now.getTime() - visit.startedAtMs < VISIT_DURATION_MS);
}

/** Decides every admission: a reader's, a panel's and a guard's. */
export function decideAdmission(request: AdmissionRequest): AdmissionDecision {
  const { pass, door, now } = request;
  const createDenial = (reason: DeniedReason): AdmissionDecision => ({ type: 'deny', reason });
  if (request.isRequestExpired) return createDenial('request_expired');
  if (!pass) return createDenial('unknown_code');
  if (pass.revokedAt || !pass.isCreatorApproved) return createDenial('revoked');
  if (!request.isFeatureEnabled) return createDenial('feature_disabled');
  if (!pass.isUnitActive) return createDenial('unit_inactive');
  if (now.getTime() >= Date.parse(pass.endsAt)) return createDenial('expired');
  if (pass.schedule?.isPaused) return createDenial('pass_paused');
  if (now.getTime() < Date.parse(pass.startsAt)) return createDenial('not_started');

  const hasEntry = pass.usedEntries < pass.maxEntries;
  if (door) {
    if (!door.isAllowed) return createDenial('door_not_allowed');
    const lastReadMs = pass.doorReads[door.id];
    if (lastReadMs !== undefined && now.getTime() - lastReadMs < REPEATED_READ_GAP_MS) {
      return {
        type: 'deny',
        reason: hasEntry ? 'duplicate_scan' : 'used_up',
        isRepeatedRead: true,
      };
    }
    const visit = listOpenVisits(pass.visits, now).find(
      ({ doorIds, unconfirmedDoorIds }) =>
        unconfirmedDoorIds.includes(door.id) || (!door.isPerimeter && !doorIds.includes(door.id)),
    );
    if (visit) return { type: 'continue_visit', visitId: visit.id };
  }
  return hasEntry ? { type: 'start_visit' } : createDenial('used_up');
}

/** Adds an opening to the visit `visitId`. A visit that is new counts one entry. */
export function addOpening(
  usage: PassUsage,
  visitId: string,
  doorId: string | null,
  now: Date,
): PassUsage {
  const visits = listOpenVisits(usage.visits, now);
  if (!visits.some((visit) => visit.id === visitId)) {
    const visit = {
      id: visitId,
      startedAtMs: now.getTime(),
      doorIds: [doorId],
      unconfirmedDoorIds: [],
    };
    return { usedEntries: usage.usedEntries + 1, visits: [...visits, visit] };
  }
  const continueVisit = (visit: Visit): Visit => ({
    ...visit,
    doorIds: [...visit.doorIds, doorId],
    unconfirmedDoorIds: visit.unconfirmedDoorIds.filter((id) => id !== doorId),
  });
  return {
    usedEntries: usage.usedEntries,
    visits: visits.map((visit) => (visit.id === visitId ? continueVisit(visit) : visit)),
  };
}

/**
 * Applies a command outcome other than `ok`. An opening that did not happen is removed, and a
 * visit that opened nothing returns its entry. One that may have happened allows one retry.
 */
export function failOpening(
  usage: PassUsage,
  opening: { visitId: string; doorId: string },
  outcome: AccessOutcome,
): PassUsage {
  const { usedEntries, visits } = usage;
  const visit = visits.find(({ id }) => id === opening.visitId);
  if (!visit) return { usedEntries, visits };
  const replaceVisit = (changes: Partial<Visit>): PassUsage => ({
    usedEntries,
    visits: visits.map((other) => (other === visit ? { ...visit, ...changes } : other)),
  });
  const openingIndex = visit.doorIds.lastIndexOf(opening.doorId);
  const isRetry = visit.doorIds.indexOf(opening.doorId) !== openingIndex;
  const retryChanges = { unconfirmedDoorIds: [...visit.unconfirmedDoorIds, opening.doorId] };
  if (!isKnownNotOpened(outcome)) return replaceVisit(isRetry ? {} : retryChanges);

  const doorIds = visit.doorIds.filter((_, index) => index !== openingIndex);
  if (doorIds.length === 0) {
    return { usedEntries: usedEntries - 1, visits: visits.filter((other) => other !== visit) };
  }
  return replaceVisit({ doorIds, ...(isRetry && retryChanges) });
}
