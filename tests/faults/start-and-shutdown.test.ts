import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../support/free-port';
import { startTcpProxy } from '../support/tcp-proxy';
import { createCluster } from './support/cluster';
import { createEstateClient } from './support/estate-client';
import { expectInvariants } from './support/invariants';
import { startScenario } from './support/scenario';

const cluster = await createCluster();

async function readFailedStartOutput(variables) {
  await expect(cluster.startServer(variables)).rejects.toThrow('exited with code 1');
  return cluster.logLines.splice(0);
}

test('an unreachable database stops the start with one sentence', async () => {
  const port = await findFreePort();
  expect(
    await readFailedStartOutput({ DATABASE_URL: `postgres://user:password@127.0.0.1:${port}/db` }),
  ).toEqual([
    `Cannot connect to PostgreSQL at 127.0.0.1:${port} (ECONNREFUSED); check DATABASE_URL.`,
  ]);
});

test('a busy port stops the start with one sentence', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const { port } = listener.address();
  expect(await readFailedStartOutput({ PORT: port })).toEqual([
    `Cannot listen on 127.0.0.1:${port} (the port is in use); check HOST and PORT.`,
  ]);
});

test('an unhandled rejection is logged, and the server keeps running', async () => {
  const preloadSource = "process.on('SIGUSR2', () => { Promise.reject(new Error()); })";
  const server = await cluster.startServer({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(preloadSource)}`,
  });

  process.kill(server.pid, 'SIGUSR2');

  await expect.poll(() => cluster.logLines.join()).toContain('Unhandled rejection');
  expect(await cluster.stopServer(server, 'SIGTERM')).toBe(0);
  cluster.logLines.length = 0;
});

test('SIGTERM lets door commands finish, closes the sockets and exits', async () => {
  const scenario = await startScenario(cluster);
  const { socketServer, otherServer, estate, agent, phone } = scenario;
  const { lobby } = estate.doors;
  const stalledLink = await startTcpProxy(() => socketServer.url);
  const stalledPhone = createEstateClient(stalledLink.url, estate).connectDevice(estate.tenant);
  await expect.poll(() => stalledPhone.socket.connected).toBe(true);
  stalledLink.pauseDelivery();

  agent.relay.heldDoorId = lobby.id;
  const openings = [];
  for (const server of [socketServer, otherServer]) {
    openings.push(createEstateClient(server.url, estate).openDoor(estate.owner, lobby));
    await expect.poll(() => agent.relay.listPulses(lobby)).toHaveLength(openings.length);
  }
  const exitCode = cluster.stopServer(socketServer, 'SIGTERM');
  await expect.poll(() => cluster.logLines.join()).toContain('Shutting down');

  for (const [index, pulse] of agent.relay.listPulses(lobby).entries()) {
    pulse.sendResponse();
    expect(await openings[index]).toEqual({ result: 'ok' });
  }
  // A shutdown that reaches its deadline exits with 1.
  expect(await exitCode).toBe(0);
  await expectInvariants(scenario);
  expect(phone.syncCount).toBe(2);
});
