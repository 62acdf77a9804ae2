const VISIT_MS = 15 * 60_000;
const MAX_DURATION_MS = 168 * 3_600_000;
const PERIMETER_DOORS = ['mainGate', 'sideGate'];
const OUTCOMES_BY_RELAY_STATUS = {
  opened: 'ok',
  relay_failed: 'relay_failed',
  relay_unconfirmed: 'ack_timeout',
};

/** The pass rules, restated with none of the product's code. An outcome is `ok` or a reason. */
export class ReferencePass {
  isRevoked = false;
  visits = [];
  lastReadMs = {};

  constructor(fields) {
    Object.assign(this, fields);
  }

  getStatus(nowMs) {
    if (this.isRevoked) return 'revoked';
    if (this.visits.length === this.maxEntries) return 'used_up';
    if (nowMs >= this.endMs) return 'expired';
    return nowMs < this.startMs ? 'scheduled' : 'active';
  }

  isEditable({ nowMs, isSuspended }) {
    return !isSuspended && !this.isRevoked && nowMs < this.endMs;
  }

  applyEdit(testState, { endMs, maxEntries }) {
    const isAccepted =
      this.isEditable(testState) &&
      endMs > Math.max(testState.nowMs, this.startMs) &&
      endMs - this.startMs <= MAX_DURATION_MS &&
      maxEntries >= this.visits.length;
    if (isAccepted) Object.assign(this, { endMs, maxEntries });
    return isAccepted;
  }

  /** `door` is undefined for a guard. */
  attemptEntry({ nowMs, isSuspended }, door, relayStatus = 'opened') {
    if (this.isRevoked) return 'revoked';
    if (isSuspended) return 'unit_inactive';
    if (nowMs < this.startMs) return 'not_started';
    if (nowMs >= this.endMs) return 'expired';
    if (door && !this.doors.includes(door)) return 'door_not_allowed';

    const isUsedUp = this.visits.length === this.maxEntries;
    if (door && nowMs - this.lastReadMs[door] < 3000) {
      this.lastReadMs[door] = nowMs;
      return isUsedUp ? 'used_up' : 'duplicate_scan';
    }
    const openVisit = this.visits.find(({ startMs, openings }) => {
      const outcomes = openings
        .filter((opening) => opening.door === door)
        .map(({ outcome }) => outcome)
        .join();
      const isDoorFree =
        outcomes === 'ack_timeout' || (outcomes === '' && !PERIMETER_DOORS.includes(door));
      return door && nowMs - startMs < VISIT_MS && isDoorFree;
    });
    if (!openVisit && isUsedUp) return 'used_up';

    const outcome = OUTCOMES_BY_RELAY_STATUS[relayStatus];
    if (outcome === 'relay_failed') return outcome;
    if (openVisit) openVisit.openings.push({ door, outcome });
    else this.visits.push({ startMs: nowMs, openings: [{ door, outcome }] });
    this.lastReadMs[door] = nowMs;
    return outcome;
  }
}
