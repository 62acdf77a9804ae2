import type { Namespace, Server, Socket } from 'socket.io';

const WINDOW_SECONDS = 10;
const MAX_BYTES_PER_WINDOW = 2 * 1024 * 1024;
const MAX_UNAUTHENTICATED_CONNECTIONS = 1000;

type Connection = Socket['conn'];
type Usage = Record<'bytes' | 'packets', number>;

/** A client sends one packet, with its token, before it is admitted. */
const HANDSHAKE_LIMITS: Usage = { bytes: 4096, packets: 1 };

/** Ends the TCP connection at once. A WebSocket close waits for the client to confirm it. */
function destroyConnection(connection: Connection): void {
  connection.request.socket.destroy();
  connection.close(true);
}

/** Bounds what a WebSocket can send in each window, and how many can await authentication. */
export class FloodGuard {
  /** Oldest first. */
  private readonly unauthenticatedConnections = new Set<Connection>();
  private readonly admittedLimits = new WeakMap<Connection, Usage>();

  constructor(
    io: Server,
    private readonly rateLimitMultiplier: number,
  ) {
    io.engine.on('connection', (connection: Connection) => {
      this.trackUnauthenticated(connection);
      this.limitUsage(connection);
    });
  }

  /** Raises the limits of each socket that the middleware of `namespace` has authenticated. */
  admitNamespace(namespace: Namespace, maxPacketsPerSecond: number): void {
    const limits = {
      bytes: MAX_BYTES_PER_WINDOW * this.rateLimitMultiplier,
      packets: maxPacketsPerSecond * WINDOW_SECONDS * this.rateLimitMultiplier,
    };
    namespace.on('connection', (socket) => {
      this.unauthenticatedConnections.delete(socket.conn);
      this.admittedLimits.set(socket.conn, limits);
      // Socket.IO keeps a connection open after its client has left every namespace.
      socket.once('disconnect', () => setImmediate(() => socket.conn.close()));
    });
  }

  /** Evicts the oldest, so that idle connections cannot lock out a client with a credential. */
  private trackUnauthenticated(connection: Connection): void {
    const connections = this.unauthenticatedConnections;
    connections.add(connection);
    connection.request.socket.once('close', () => connections.delete(connection));
    for (const oldest of connections) {
      if (connections.size <= MAX_UNAUTHENTICATED_CONNECTIONS) break;
      connections.delete(oldest);
      destroyConnection(oldest);
    }
  }

  private limitUsage(connection: Connection): void {
    const tcpSocket = connection.request.socket;
    let usage: Usage = { bytes: 0, packets: 0 };
    let windowStartMs = performance.now();
    const addUsage = (kind: keyof Usage, amount: number): void => {
      if (performance.now() - windowStartMs > WINDOW_SECONDS * 1000) {
        usage = { bytes: 0, packets: 0 };
        windowStartMs = performance.now();
      }
      usage[kind] += amount;
      const limits = this.admittedLimits.get(connection) ?? HANDSHAKE_LIMITS;
      // The send buffer grows when a client writes without reading the replies.
      if (usage[kind] > limits[kind] || tcpSocket.writableLength > limits.bytes) {
        destroyConnection(connection);
      }
    };
    connection.on('packet', () => addUsage('packets', 1));
    // Bytes are counted below the WebSocket, to include control frames and unfinished messages.
    tcpSocket.on('data', (chunk) => addUsage('bytes', chunk.length));
  }
}
