import getPort, { portNumbers } from 'get-port';

const FIRST_PORT = 12_000;
const RANGE_COUNT = 1000;
const RANGE_SIZE = 20;

/**
 * A loopback port that stays free until a server starts on it: each process has a range of its
 * own, below the ephemeral ports that the system assigns to concurrent tests.
 */
export function findFreePort() {
  const firstPort = FIRST_PORT + (process.pid % RANGE_COUNT) * RANGE_SIZE;
  return getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + RANGE_SIZE - 1) });
}
