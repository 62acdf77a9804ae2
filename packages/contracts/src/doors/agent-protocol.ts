import { z } from 'zod';
import { idSchema } from '../common';

export const AGENT_NAMESPACE = '/door-agents';
export const HEARTBEAT_INTERVAL_MS = 5000;
export const COMMAND_LIFETIME_MS = 3000;
/** How long after a command's deadline the server waits for its acknowledgement. */
export const ACK_GRACE_MS = 1000;
export const ACK_TIMEOUT_MS = COMMAND_LIFETIME_MS + ACK_GRACE_MS;

/** Sent in the handshake and in each heartbeat. `uptimeMs` is monotonic within one `bootId`. */
export const uptimeReportSchema = z.object({ bootId: idSchema, uptimeMs: z.int().nonnegative() });
export type UptimeReport = z.infer<typeof uptimeReportSchema>;

export const doorCommandSchema = z.object({
  commandId: idSchema,
  doorId: idSchema,
  bootId: idSchema,
  expiresAtUptimeMs: z.int(),
});
export type DoorCommand = z.infer<typeof doorCommandSchema>;

/** `relay_unconfirmed`: the relay may have received the request, and sent no response. */
export const commandStatusSchema = z.enum([
  'opened',
  'expired',
  'wrong_boot',
  'unknown_door',
  'relay_failed',
  'relay_unconfirmed',
]);
export type CommandStatus = z.infer<typeof commandStatusSchema>;

export const commandAckSchema = z.object({ commandId: idSchema, status: commandStatusSchema });
export type CommandAck = z.infer<typeof commandAckSchema>;

export interface ServerToAgentEvents {
  'door.open'(command: DoorCommand): void;
}

export interface AgentToServerEvents {
  'door.ack'(ack: CommandAck): void;
  'agent.heartbeat'(report: UptimeReport, confirmReceipt: () => void): void;
}
