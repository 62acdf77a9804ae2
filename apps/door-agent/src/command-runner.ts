import { randomUUID } from 'node:crypto';
import type { CommandStatus, DoorCommand, UptimeReport } from '@serambi/contracts/doors';
import type { DoorRelay } from './ports/door-relay';

/** How long a result is kept after its command has expired. */
const RESULT_RETENTION_MS = 60_000;

interface CommandResult {
  status: CommandStatus;
  detail?: string;
}

/** Runs each command at most once, and only before its deadline in this boot's uptime. */
export class CommandRunner {
  private readonly bootId = randomUUID();
  private readonly history = new Map<
    string,
    { expiresAtUptimeMs: number; result: Promise<CommandResult> }
  >();

  constructor(
    private readonly relay: DoorRelay,
    private readonly getUptimeMs: () => number,
  ) {}

  getUptimeReport(): UptimeReport {
    return { bootId: this.bootId, uptimeMs: Math.floor(this.getUptimeMs()) };
  }

  runCommand(command: DoorCommand): Promise<CommandResult> {
    const { commandId, expiresAtUptimeMs } = command;
    const result = this.history.get(commandId)?.result ?? this.runNewCommand(command);
    this.history.set(commandId, { expiresAtUptimeMs, result });
    return result;
  }

  deleteOldResults(): void {
    const cutoffMs = this.getUptimeMs() - RESULT_RETENTION_MS;
    for (const [commandId, { expiresAtUptimeMs }] of this.history) {
      if (expiresAtUptimeMs < cutoffMs) this.history.delete(commandId);
    }
  }

  private async runNewCommand(command: DoorCommand): Promise<CommandResult> {
    if (command.bootId !== this.bootId) return { status: 'wrong_boot' };
    const remainingMs = Math.floor(command.expiresAtUptimeMs - this.getUptimeMs());
    if (remainingMs <= 0) return { status: 'expired', detail: `Received ${-remainingMs} ms late` };
    return this.relay.sendPulse(command.doorId, remainingMs);
  }
}
