import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';
import { createTestEstate } from '../../../dev/fixtures/create-test-estate';
import { startProductionAgent } from '../../support/production-agent';
import { startTcpProxy } from '../../support/tcp-proxy';
import { createEstateClient } from './estate-client';
import { startLoad } from './load';

const SERVER_COUNT = 2;

/** One address for the running servers: each in turn, or only `pinnedServer` while it is set. */
async function startBalancer({ servers }) {
  let connectionCount = 0;
  const balancer = await startTcpProxy(
    () => (balancer.pinnedServer ?? [...servers][connectionCount++ % servers.size]).url,
  );
  return balancer;
}

/**
 * Puts a new estate under load for the current test, on two servers behind one address. Its door
 * agent and the owner's phone are connected to `socketServer`.
 */
export async function startScenario(cluster) {
  const [estate] = await Promise.all([
    createTestEstate(cluster.context, { isAgentConnected: false }),
    ...Array.from({ length: SERVER_COUNT - cluster.servers.size }, () => cluster.startServer()),
  ]);
  const [socketServer, otherServer] = cluster.servers;
  const balancer = await startBalancer(cluster);
  const client = createEstateClient(balancer.url, estate);

  async function connectDevice(credential, server) {
    balancer.pinnedServer = server;
    const device = client.connectDevice(credential);
    await expect.poll(() => device.socket.connected).toBe(true);
    balancer.pinnedServer = null;
    return device;
  }

  balancer.pinnedServer = socketServer;
  const agentLink = await startTcpProxy(() => balancer.url);
  const agent = await startProductionAgent(agentLink.url, estate);
  await expect.poll(() => agent.logLines.join()).toContain('Connected');
  const phone = await connectDevice(estate.owner, socketServer);
  const pushToken = randomBytes(32).toString('hex');
  await client.sendRequest(estate.owner, 'PUT', '/devices/current/push-token', {
    token: pushToken,
  });
  const listPushes = (channel) =>
    cluster.webhook.events
      .map((event) => event.data)
      .filter((push) => push.token === pushToken && push.channel === channel);

  const load = startLoad(client, estate);
  await expect.poll(() => load.acknowledged.revocations.length).toBeGreaterThan(5);
  return {
    cluster,
    socketServer,
    otherServer,
    estate,
    client,
    agent,
    agentLink,
    phone,
    load,
    connectDevice,
    listPushes,
  };
}
