import { Injectable } from '@nestjs/common';
import {
  ACK_GRACE_MS,
  ACK_TIMEOUT_MS,
  ACK_TIMEOUT_OUTCOME,
  type AccessOutcome,
  COMMAND_LIFETIME_MS,
  type CommandAck,
  type CommandStatus,
  commandAckSchema,
  type DoorCommand,
  getRemainingLifetimeMs,
  type OpenRequest,
} from '@serambi/contracts/doors';
import { ProcessChannel } from '../../../common/events/process-channel';
import { Clock } from '../../../ports';
import { AgentGateway } from './agent.gateway';
import { AgentConnectionsService } from './agent-connections.service';

const OUTCOMES_BY_STATUS: Record<CommandStatus, AccessOutcome> = {
  opened: { result: 'ok' },
  expired: { result: 'offline', reason: 'command_refused' },
  wrong_boot: { result: 'offline', reason: 'command_refused' },
  unknown_door: { result: 'offline', reason: 'command_refused' },
  relay_failed: { result: 'offline', reason: 'relay_failed' },
  relay_unconfirmed: ACK_TIMEOUT_OUTCOME,
};

/** A row of `commandTargetColumns`. */
export interface CommandTarget {
  id: string;
  controllerId: string | null;
  isMarkedOffline: boolean;
}

/** Includes the agent, so that an agent can acknowledge only its own commands. */
function getCommandKey(agentId: string, commandId: string): string {
  return `${agentId}:${commandId}`;
}

/** Sends open commands, and matches acknowledgements to them by id across API processes. */
@Injectable()
export class DoorCommands {
  private readonly resolvers = new Map<string, (outcome: AccessOutcome) => void>();
  private readonly forwardCommand;

  constructor(
    private readonly gateway: AgentGateway,
    private readonly connections: AgentConnectionsService,
    private readonly clock: Clock,
    channel: ProcessChannel,
  ) {
    const { namespace, forwardedCommandKeys } = gateway;
    const forwardAck = channel.defineMessage('door.ack', (agentId: string, ack: CommandAck) =>
      this.resolveCommand(agentId, ack),
    );
    namespace.on('connection', (socket) => {
      socket.on('door.ack', (input) => {
        const { data: ack } = commandAckSchema.safeParse(input);
        const agentId = socket.data.agent.id;
        if (!ack || this.resolveCommand(agentId, ack)) return;
        if (forwardedCommandKeys.delete(getCommandKey(agentId, ack.commandId))) {
          forwardAck(agentId, ack);
        }
      });
    });
    this.forwardCommand = channel.defineMessage('door.open', this.emitForwardedCommand.bind(this));
  }

  /**
   * Sends one command for a committed attempt and waits for its outcome. It never queues or
   * retries. Call it outside a transaction, with the access event's id as `commandId`.
   */
  async sendCommand(
    commandId: string,
    door: CommandTarget,
    request: OpenRequest,
  ): Promise<AccessOutcome> {
    if (door.isMarkedOffline) return { result: 'offline', reason: 'marked_offline' };
    const agentId = door.controllerId;
    const uptime =
      agentId &&
      (this.gateway.findLocalUptime(agentId) ?? (await this.connections.findUptime(agentId)));
    if (!uptime) return { result: 'offline', reason: 'agent_absent' };
    // The request can expire while it waits for the database.
    const remainingMs = getRemainingLifetimeMs(request, this.clock.now());
    if (remainingMs < 0) return { result: 'denied', reason: 'request_expired' };

    // The client reports a failure when its request expires, so no door may open after that.
    const lifetimeMs = Math.min(COMMAND_LIFETIME_MS, remainingMs);
    // The deadline is fixed here, so a delay between processes counts against it too.
    const expiresAtUptimeMs = Math.floor(uptime.uptimeMs) + lifetimeMs;
    const command = { commandId, doorId: door.id, bootId: uptime.bootId, expiresAtUptimeMs };
    const socket = this.gateway.namespace.sockets.get(uptime.socketId);
    if (socket) socket.emit('door.open', command);
    else this.forwardCommand(uptime.socketId, command);
    return this.waitForAck(getCommandKey(agentId, commandId), lifetimeMs + ACK_GRACE_MS);
  }

  private emitForwardedCommand(socketId: string, command: DoorCommand): void {
    const { namespace, forwardedCommandKeys } = this.gateway;
    const socket = namespace.sockets.get(socketId);
    if (!socket) return;
    const key = getCommandKey(socket.data.agent.id, command.commandId);
    forwardedCommandKeys.add(key);
    setTimeout(() => forwardedCommandKeys.delete(key), ACK_TIMEOUT_MS).unref();
    socket.emit('door.open', command);
  }

  private waitForAck(key: string, timeoutMs: number): Promise<AccessOutcome> {
    return new Promise((resolve) => {
      const finishCommand = (outcome: AccessOutcome): void => {
        clearTimeout(timer);
        this.resolvers.delete(key);
        resolve(outcome);
      };
      const timer = setTimeout(finishCommand, timeoutMs, ACK_TIMEOUT_OUTCOME);
      this.resolvers.set(key, finishCommand);
    });
  }

  private resolveCommand(agentId: string, { commandId, status }: CommandAck): boolean {
    const finishCommand = this.resolvers.get(getCommandKey(agentId, commandId));
    finishCommand?.(OUTCOMES_BY_STATUS[status]);
    return finishCommand !== undefined;
  }
}
