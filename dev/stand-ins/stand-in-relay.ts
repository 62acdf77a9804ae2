import type { DoorRelay, PulseResult } from '@serambi/door-agent/ports/door-relay';

const PULSE_DURATION_MS = 3000;

export interface RelayState {
  pulseCount: number;
  isOpen: boolean;
  lastPulseAt: string | null;
}

/** Counts pulses in place of the relays of every door. */
export class StandInRelay implements DoorRelay {
  private readonly pulses = new Map<string, { count: number; atMs: number }>();
  private readonly statuses = new Map<string, PulseResult['status']>();

  async sendPulse(doorId: string): Promise<PulseResult> {
    const status = this.statuses.get(doorId) ?? 'opened';
    if (status === 'opened') {
      this.pulses.set(doorId, { count: this.getPulseCount(doorId) + 1, atMs: Date.now() });
    }
    return { status };
  }

  /** `relay_unconfirmed` gives `ack_timeout` without the wait. `opened` restores the relay. */
  setStatus(doorId: string, status: PulseResult['status']): void {
    this.statuses.set(doorId, status);
  }

  getPulseCount(doorId: string): number {
    return this.pulses.get(doorId)?.count ?? 0;
  }

  getState(doorId: string): RelayState {
    const pulse = this.pulses.get(doorId);
    if (!pulse) return { pulseCount: 0, isOpen: false, lastPulseAt: null };
    return {
      pulseCount: pulse.count,
      isOpen: Date.now() - pulse.atMs < PULSE_DURATION_MS,
      lastPulseAt: new Date(pulse.atMs).toISOString(),
    };
  }
}
