import {
  AGENT_NAMESPACE,
  type AgentToServerEvents,
  doorCommandSchema,
  HEARTBEAT_INTERVAL_MS,
  type ServerToAgentEvents,
} from '@serambi/contracts/doors';
import { SOCKET_PATH } from '@serambi/contracts/events';
import type { BaseLogger } from 'pino';
import { io, type Socket } from 'socket.io-client';
import { CommandRunner } from './command-runner';
import type { DoorRelay } from './ports/door-relay';

const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const RECONNECT_DELAY_MS = 1000;
const REFUSED_TOKEN_DELAY_MS = 60_000;

type AgentSocket = Socket<ServerToAgentEvents, AgentToServerEvents>;

interface AgentAdapters {
  relay: DoorRelay;
  /** A monotonic clock. */
  getUptimeMs(): number;
  logger: Pick<BaseLogger, 'info' | 'warn' | 'error'>;
}

/** Connects outward to the server, stays connected, and runs its commands until stopped. */
export function startDoorAgent(
  { serverUrl, token }: { serverUrl: string; token: string },
  { relay, getUptimeMs, logger }: AgentAdapters,
): { stop(): void } {
  const runner = new CommandRunner(relay, getUptimeMs);
  const socket: AgentSocket = io(new URL(AGENT_NAMESPACE, serverUrl).href, {
    path: SOCKET_PATH,
    addTrailingSlash: false,
    transports: ['websocket'],
    forceNew: true,
    auth: (sendHandshake) => sendHandshake({ token, ...runner.getUptimeReport() }),
  });

  socket.on('door.open', async (input) => {
    const { data: command, error } = doorCommandSchema.safeParse(input);
    if (!command) return logger.error({ issues: error.issues }, 'Command is invalid');
    const { commandId, doorId } = command;
    const { status, detail } = await runner.runCommand(command);
    socket.emit('door.ack', { commandId, status });
    logger[status === 'opened' ? 'info' : 'warn'](
      { commandId, doorId, status, detail },
      'Command completed',
    );
  });

  // Socket.IO reconnects by itself after a network failure, but not after the server's refusal.
  let reconnectTimer: NodeJS.Timeout | undefined;
  const scheduleReconnect = (delayMs: number): void => {
    clearTimeout(reconnectTimer);
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), delayMs);
  };
  socket.on('connect', () => logger.info({ serverUrl }, 'Connected'));
  socket.on('disconnect', (reason) => {
    logger.warn({ reason }, 'Disconnected');
    scheduleReconnect(RECONNECT_DELAY_MS);
  });
  socket.on('connect_error', ({ message }) => {
    const isTokenRefused = message === 'unauthenticated';
    if (isTokenRefused) logger.error('Server refused the token: it is mistyped or was revoked');
    else logger.warn({ serverUrl, reason: message }, 'Connection failed');
    scheduleReconnect(isTokenRefused ? REFUSED_TOKEN_DELAY_MS : RECONNECT_DELAY_MS);
  });

  const heartbeatTimer = setInterval(() => {
    runner.deleteOldResults();
    if (socket.connected) sendHeartbeat(socket, runner);
  }, HEARTBEAT_INTERVAL_MS);

  return {
    stop() {
      clearInterval(heartbeatTimer);
      clearTimeout(reconnectTimer);
      socket.off().disconnect();
    },
  };
}

/** An unanswered heartbeat means a dead link, and closing its transport starts a reconnection. */
function sendHeartbeat(socket: AgentSocket, runner: CommandRunner): void {
  const { engine } = socket.io;
  socket
    .timeout(HEARTBEAT_TIMEOUT_MS)
    .emit('agent.heartbeat', runner.getUptimeReport(), (error) => {
      if (error) engine.close();
    });
}
