import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import {
  ACK_TIMEOUT_MS,
  AGENT_NAMESPACE,
  type ServerToAgentEvents,
  type UptimeReport,
  uptimeReportSchema,
} from '@serambi/contracts/doors';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import type { HardwareActor } from '../../../common/access/actor';
import { Authenticator } from '../../../common/access/authenticator';
import { ProcessChannel } from '../../../common/events/process-channel';
import { RateLimiterFactory } from '../../../common/rate-limits/rate-limiter-factory';
import { InFlightSet } from '../../../common/shutdown/in-flight-set';
import { SocketServer } from '../../../common/sockets/socket-server';
import { Logger } from '../../../ports';
import { AGENT_TIMEOUT_MS } from '../door-sql';
import { AgentConnectionsService } from './agent-connections.service';

const MAX_PACKETS_PER_SECOND = 500;
const HEARTBEAT_RATE_LIMIT = {
  name: 'agent-heartbeats',
  limit: 120,
  windowSeconds: 60,
  store: 'memory',
} as const;

type UnparsedAgentEvents = Record<'door.ack' | 'agent.heartbeat', (...input: unknown[]) => void>;

interface AgentData {
  agent: HardwareActor;
  report: UptimeReport;
  /** `performance.now()` on receiving `report`. */
  reportedAtMs: number;
}

type AgentSocket = Socket<UnparsedAgentEvents, ServerToAgentEvents, DefaultEventsMap, AgentData>;

/** The door agents' namespace: authentication, heartbeats, and one connection per agent. */
@Injectable()
export class AgentGateway implements BeforeApplicationShutdown {
  readonly namespace: Namespace<
    UnparsedAgentEvents,
    ServerToAgentEvents,
    DefaultEventsMap,
    AgentData
  >;
  /** Other processes' commands that were sent from here and await an acknowledgement. */
  readonly forwardedCommandKeys = new InFlightSet<string>();
  private readonly socketsByAgentId = new Map<string, AgentSocket>();
  /** The last queued database write of each agent. */
  private readonly pendingWrites = new Map<string, Promise<void>>();
  private readonly heartbeatLimiter;
  private readonly announceChange;

  constructor(
    private readonly authenticator: Authenticator,
    private readonly connections: AgentConnectionsService,
    private readonly logger: Logger,
    { io, floodGuard }: SocketServer,
    channel: ProcessChannel,
    rateLimiterFactory: RateLimiterFactory,
  ) {
    this.heartbeatLimiter = rateLimiterFactory.createLimiter(HEARTBEAT_RATE_LIMIT);
    this.namespace = io.of(AGENT_NAMESPACE);
    floodGuard.admitNamespace(this.namespace, MAX_PACKETS_PER_SECOND);
    this.namespace.use((socket, next) => {
      this.checkHandshake(socket).then(
        (refusal) => next(refusal ? new Error(refusal) : undefined),
        () => next(new Error('service_unavailable')),
      );
    });
    this.namespace.on('connection', (socket) => this.acceptConnection(socket));
    this.announceChange = channel.defineMessage('agent.changed', (agentId: string) =>
      this.verifyLocalConnection(agentId),
    );
  }

  /** Returns the estimated current uptime of an agent that is connected to this process. */
  findLocalUptime(agentId: string): (UptimeReport & { socketId: string }) | undefined {
    const socket = this.socketsByAgentId.get(agentId);
    if (!socket) return undefined;
    const { report, reportedAtMs } = socket.data;
    const uptimeMs = report.uptimeMs + performance.now() - reportedAtMs;
    return { socketId: socket.id, bootId: report.bootId, uptimeMs };
  }

  /** Closes a revoked agent's socket, in whichever process holds it. */
  disconnectAgent(agentId: string): void {
    this.socketsByAgentId.get(agentId)?.disconnect(true);
    this.announceChange(agentId);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.forwardedCommandKeys.waitUntilEmpty(ACK_TIMEOUT_MS);
    this.namespace.disconnectSockets(true);
    await Promise.all(this.pendingWrites.values());
  }

  private async checkHandshake(socket: AgentSocket): Promise<string | null> {
    const report = uptimeReportSchema.safeParse(socket.handshake.auth);
    const reportedAtMs = performance.now();
    const agent = await this.authenticator.authenticateToken(socket.handshake.auth.token);
    if (agent?.kind !== 'door_agent') return 'unauthenticated';
    if (!report.success) return 'invalid_input';
    socket.data = { agent, report: report.data, reportedAtMs };
    return null;
  }

  private acceptConnection(socket: AgentSocket): void {
    const { agent, report } = socket.data;
    const previousSocket = this.socketsByAgentId.get(agent.id);
    this.socketsByAgentId.set(agent.id, socket);
    this.queueWrite(socket, async () => {
      await this.connections.openConnection(agent, socket.id, report);
      this.announceChange(agent.id);
    });
    previousSocket?.disconnect(true);
    // A revocation between the handshake and this point found no socket to close.
    this.verifyLocalConnection(agent.id);

    const heartbeatTimer = setTimeout(() => socket.disconnect(true), AGENT_TIMEOUT_MS);
    socket.on('agent.heartbeat', (input, confirmReceipt) => {
      const { data } = uptimeReportSchema.safeParse(input);
      if (data?.bootId !== report.bootId) return void socket.disconnect(true);
      socket.data = { agent, report: data, reportedAtMs: performance.now() };
      heartbeatTimer.refresh();
      if (typeof confirmReceipt === 'function') confirmReceipt();
      this.heartbeatLimiter.consume(socket.id).then(
        () => this.verifyLocalConnection(agent.id),
        () => socket.disconnect(true),
      );
    });
    socket.once('disconnect', () => {
      clearTimeout(heartbeatTimer);
      if (this.socketsByAgentId.get(agent.id) === socket) this.socketsByAgentId.delete(agent.id);
      this.queueWrite(socket, () => this.connections.closeConnection(socket.id));
    });
  }

  /** Stores the agent's current uptime, or closes its socket if it was replaced or revoked. */
  private verifyLocalConnection(agentId: string): void {
    const socket = this.socketsByAgentId.get(agentId);
    if (!socket) return;
    this.queueWrite(socket, async () => {
      const uptime = this.findLocalUptime(agentId);
      if (uptime?.socketId !== socket.id) return;
      const report = { bootId: uptime.bootId, uptimeMs: Math.floor(uptime.uptimeMs) };
      if (!(await this.connections.recordHeartbeat(socket.id, report))) socket.disconnect(true);
    });
  }

  /** Runs an agent's writes in order, so that a close cannot overtake the open before it. */
  private queueWrite(socket: AgentSocket, writeState: () => Promise<void>): void {
    const agentId = socket.data.agent.id;
    const write = Promise.resolve(this.pendingWrites.get(agentId))
      .then(writeState)
      .catch((error) => this.logger.warn({ error, agentId }, 'Agent connection was not stored'))
      .finally(() => {
        if (this.pendingWrites.get(agentId) === write) this.pendingWrites.delete(agentId);
      });
    this.pendingWrites.set(agentId, write);
  }
}
