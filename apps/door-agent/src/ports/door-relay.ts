import type { CommandStatus } from '@serambi/contracts/doors';

export interface PulseResult {
  status: Exclude<CommandStatus, 'expired' | 'wrong_boot'>;
  /** The cause of a failure, for the installer's log. */
  detail?: string;
}

export interface DoorRelay {
  /** Starts one pulse, which the relay ends with its own timer. Sends nothing after `timeoutMs`. */
  sendPulse(doorId: string, timeoutMs: number): Promise<PulseResult>;
}
