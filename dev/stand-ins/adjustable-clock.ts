import type { Clock } from '@serambi/api/ports/clock';

/** Follows the system time with an offset, or stands still once frozen. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;
  private frozenAtMs: number | null = null;

  now(): Date {
    return new Date((this.frozenAtMs ?? Date.now()) + this.offsetMs);
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  freezeAt(instant: Date | string = this.now()): void {
    this.frozenAtMs = new Date(instant).getTime();
    this.offsetMs = 0;
  }

  resetToSystemTime(): void {
    this.frozenAtMs = null;
    this.offsetMs = 0;
  }
}
