import pg from 'pg';
import type { Logger } from '../../ports';

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  // Detects a server that went away without closing its connections.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** A pool that survives dropped connections: an unhandled `error` event would end the process. */
export function createPool(connectionString: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, connectionString, max: size });
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  // An idle client's error reaches the pool as well as the listener above.
  pool.on('error', () => {});
  return pool;
}
