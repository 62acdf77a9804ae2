import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import waitFor from 'p-wait-for';
import { ROOT_DIRECTORY } from '../../dev/common/paths';
import { findFreePort } from '../support/free-port';

const HOST = '127.0.0.1';

async function isListening(port) {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Runs coturn with the deployment's configuration file, on loopback alone. */
export async function startCoturn() {
  const port = await findFreePort();
  const secret = randomBytes(24).toString('hex');
  const directory = await mkdtemp(join(tmpdir(), 'serambi-coturn-'));
  const subprocess = execa('turnserver', [
    ...['-c', join(ROOT_DIRECTORY, 'deploy/turnserver.conf')],
    `--listening-ip=${HOST}`,
    `--listening-port=${port}`,
    `--relay-ip=${HOST}`,
    '--allow-loopback-peers',
    '--realm=serambi.test',
    `--static-auth-secret=${secret}`,
    `--pidfile=${join(directory, 'pid')}`,
    `--db=${join(directory, 'database')}`,
  ]);
  await Promise.race([subprocess, waitFor(() => isListening(port), { timeout: 30_000 })]);
  return {
    turnServer: { urls: [`turn:${HOST}:${port}?transport=udp`], secret },
    async stop() {
      subprocess.kill('SIGKILL');
      await subprocess.catch(() => undefined);
      await rm(directory, { recursive: true });
    },
  };
}
