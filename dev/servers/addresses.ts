import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '../common/setup-error';

export const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOST = '0.0.0.0';
const DEFAULT_PORT = 3000;
const MAX_BASE_PORT = 65_530;

export function getBasePort(): number {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (Number.isInteger(port) && port >= 1 && port <= MAX_BASE_PORT) return port;
  throw new SetupError(
    `PORT must be an integer from 1 to ${MAX_BASE_PORT}; received ${process.env.PORT}.`,
  );
}

export function getListenHost(): string {
  return process.env.HOST || LOOPBACK_HOST;
}

function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** The origin for this computer's browser, which allows the camera only on localhost or HTTPS. */
export function getBrowserOrigin(port: number): string {
  const host = getListenHost();
  return `http://${[LOOPBACK_HOST, WILDCARD_HOST].includes(host) ? 'localhost' : host}:${port}`;
}

/** The origin at which a phone on the same network reaches `port`, when HOST allows that. */
export function getPublicOrigin(port: number): string {
  const networkAddress = getListenHost() === WILDCARD_HOST && findNetworkAddress();
  return networkAddress ? `http://${networkAddress}:${port}` : getBrowserOrigin(port);
}

export async function assertPortIsFree(port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that uses it, or choose another with PORT=${getBasePort() + 10}.`
        : `Cannot listen on ${host}:${port} (${code}): set HOST and PORT to an address of this machine.`,
    );
  }
  await once(server.close(), 'close');
}
