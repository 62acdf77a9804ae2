import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { Agent, buildConnector, type Dispatcher } from 'undici';

const connectTls = buildConnector({});

/**
 * Resets its connections when `signal` aborts. After an ordinary close, the kernel keeps sending
 * an undelivered request, and the door would open when the relay's link returns.
 */
export function createRelayDispatcher(signal: AbortSignal): Dispatcher {
  const sockets: Socket[] = [];
  // This listener is added before that of fetch, which would close the sockets first.
  signal.addEventListener('abort', () => {
    for (const socket of sockets) {
      if (socket.connecting) socket.destroy(signal.reason);
      else socket.resetAndDestroy();
    }
  });
  return new Agent({
    connect(options, callback) {
      if (signal.aborted) return callback(signal.reason, null);
      const isTls = options.protocol === 'https:';
      const socket = connect(Number(options.port) || (isTls ? 443 : 80), options.hostname);
      sockets.push(socket);
      once(socket, 'connect').then(
        () =>
          isTls ? connectTls({ ...options, httpSocket: socket }, callback) : callback(null, socket),
        (error) => callback(error, null),
      );
    },
  });
}
