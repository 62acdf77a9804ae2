import { API_BASE_PATH } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { runAdminStatement } from '../../dev/database/database-admin';
import { signInResident } from '../../dev/fixtures/accounts';
import { createHttpClient } from '../support/http-client';
import { createCluster } from './support/cluster';
import { createEstateClient } from './support/estate-client';
import { expectInvariants } from './support/invariants';
import { startScenario } from './support/scenario';

const DROP_COUNT = 6;

const cluster = await createCluster();
const { databaseUrl } = cluster.context.config;
const databaseName = new URL(databaseUrl).pathname.slice(1);

const dropConnections = () =>
  runAdminStatement(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${databaseName}' and backend_type = 'client backend'`,
  );
const allowConnections = (isAllowed) =>
  runAdminStatement(databaseUrl, `alter database ${databaseName} allow_connections ${isAllowed}`);

test('every connection is dropped, repeatedly', async () => {
  const scenario = await startScenario(cluster);
  const { socketServer, otherServer, estate, phone } = scenario;
  const tabletTokens = await signInResident(cluster.context, estate.owner.id);
  const tablet = await scenario.connectDevice(tabletTokens, socketServer);

  for (let index = 0; index < DROP_COUNT; index++) {
    await expect.poll(scenario.client.logDelivery).toHaveProperty('id');
    await dropConnections();
  }
  // The tablet's server is not listening to the other one yet, so it misses the revocation.
  const otherClient = createEstateClient(otherServer.url, estate);
  await expect.poll(() => otherClient.post(estate.owner, '/devices/revoke-others')).toBeUndefined();

  await expect.poll(() => tablet.socket.connected).toBe(false);
  await expect.poll(() => phone.syncCount).toBeGreaterThan(1);
  await expectInvariants(scenario);
  // A worker pool that has stopped responding would hold its server's shutdown.
  const exits = [socketServer, otherServer].map((server) => cluster.stopServer(server, 'SIGTERM'));
  expect(await Promise.all(exits)).toEqual([0, 0]);
});

test('the database refuses connections for a while', async () => {
  const scenario = await startScenario(cluster);
  const { socketServer, otherServer, estate, client, agent } = scenario;
  await allowConnections(false);
  await dropConnections();

  const unavailable = { status: 503, code: 'service_unavailable' };
  const health = await createHttpClient(socketServer.url + API_BASE_PATH).get('/health');
  expect(health.body).toMatchObject(unavailable);
  await expect(client.openDoor(estate.owner, estate.doors.lobby)).rejects.toMatchObject(
    unavailable,
  );
  await expect(
    client.post(null, '/auth/code', { identifier: estate.owner.mobile }),
  ).rejects.toMatchObject(unavailable);
  const tenantPhone = client.connectDevice(estate.tenant);
  await new Promise((resolve) => tenantPhone.socket.once('connect_error', resolve));
  await expect
    .poll(() => cluster.logLines.slice(-200).join())
    .toContain('lease maintenance failed');
  expect(await cluster.stopServer(otherServer, 'SIGTERM')).toBe(0);

  await allowConnections(true);
  await expect.poll(() => tenantPhone.socket.connected).toBe(true);
  await expectInvariants(scenario);
  expect(agent.relay.listPulses(estate.doors.lobby)).toEqual([]);
});
