import { agentConnections } from '@serambi/api/modules/doors/doors.tables';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestEstate } from '../../../dev/fixtures/create-test-estate';
import { connectDoorAgent, waitForAgent } from '../../../dev/fixtures/door-agent';
import { createHardwareDevice } from '../../../dev/fixtures/doors';
import { startTcpProxy } from '../../support/tcp-proxy';
import { startTestApi } from '../support/test-api';
import { isDoorOnline, openDoor } from './door-helpers';
import { connectScriptedAgent } from './scripted-agent';

const api = await startTestApi();
const peer = await api.startPeer();
const createEstateWithoutAgent = () => createTestEstate(api, { isAgentConnected: false });
const AGENT_ABSENT = { result: 'offline', reason: 'agent_absent' };

test.each([
  ['the same process', api],
  ['another process', peer],
])('a new connection to %s replaces the old one and keeps the door online', async (_, instance) => {
  const { owner, agent, doors } = await createEstateWithoutAgent();
  const oldConnection = await connectScriptedAgent(api, agent);

  await connectDoorAgent(instance, agent);

  await expect.poll(() => oldConnection.socket.connected).toBe(false);
  expect(await openDoor(api, owner, doors.lobby)).toEqual({ result: 'ok' });
  expect(await openDoor(peer, owner, doors.lobby)).toEqual({ result: 'ok' });
  expect(await isDoorOnline(api, owner, doors.lobby)).toBe(true);
  expect(oldConnection.listPayloads('door.open')).toEqual([]);
});

test('residents are told when the agent connects and leaves, and nothing is queued for it', async () => {
  const { owner, agent, doors } = await createEstateWithoutAgent();
  const { listPayloads } = await peer.connectSocket(owner);
  expect(await openDoor(peer, owner, doors.lobby)).toEqual(AGENT_ABSENT);

  const { stop } = await connectDoorAgent(api, agent);
  await expect.poll(() => listPayloads('doors.updated')).toHaveLength(1);
  expect(await openDoor(peer, owner, doors.lift)).toEqual({ result: 'ok' });
  expect(api.relay.getPulseCount(doors.lobby.id)).toBe(0);

  stop();
  await expect.poll(() => listPayloads('doors.updated')).toHaveLength(2);
  expect(await isDoorOnline(peer, owner, doors.lobby)).toBe(false);
});

test('the agent reconnects after a dropped link and after the server closes its socket', async () => {
  const { owner, agent, doors } = await createEstateWithoutAgent();
  const proxy = await startTcpProxy(() => api.url);
  await connectDoorAgent(api, agent, proxy.url);
  const { listPayloads } = await api.connectSocket(owner);

  proxy.dropConnections();
  await expect.poll(() => listPayloads('doors.updated')).toHaveLength(2);
  expect(await openDoor(api, owner, doors.lobby)).toEqual({ result: 'ok' });

  const replacement = await connectScriptedAgent(api, agent);
  await expect.poll(() => replacement.socket.connected).toBe(false);
  await waitForAgent(api, agent.id);
  expect(await openDoor(api, owner, doors.lobby)).toEqual({ result: 'ok' });
});

test('a connection that a dead process left open expires without heartbeats', async () => {
  const { owner, agent, doors } = await createEstateWithoutAgent();
  const { waitForEvent } = await api.connectSocket(owner);
  await api.db.insert(agentConnections).values({
    agentId: agent.id,
    socketId: 'socket-of-dead-process',
    bootId: crypto.randomUUID(),
    uptimeMs: 0,
    reportedAt: sql`now() - interval '16 seconds'`,
    lastSeenAt: api.clock.now(),
  });

  expect(await isDoorOnline(api, owner, doors.lobby)).toBe(false);
  expect(await openDoor(api, owner, doors.lobby)).toEqual(AGENT_ABSENT);
  await api.advanceTime(0);
  expect(await waitForEvent('doors.updated')).toEqual({});
});

test("an agent neither receives nor acknowledges another agent's command", async () => {
  const { estateId, owner, agent, doors } = await createEstateWithoutAgent();
  const device = await connectScriptedAgent(api, agent);
  const otherAgent = await createHardwareDevice(api, {
    estateId,
    kind: 'door_agent',
    name: 'North post',
  });
  const otherDevice = await connectScriptedAgent(api, otherAgent);

  const outcome = openDoor(api, owner, doors.lobby);
  const command = await device.waitForEvent('door.open');
  otherDevice.sendAck(command);
  await otherDevice.sendHeartbeat(1);
  device.sendAck(command, 'not_a_status');
  device.sendAck(command, 'relay_failed');

  expect(await outcome).toEqual({ result: 'offline', reason: 'relay_failed' });
  expect(otherDevice.listPayloads('door.open')).toEqual([]);
});

test('an invalid heartbeat closes the connection', async () => {
  const { agent } = await createEstateWithoutAgent();
  const { socket } = await connectScriptedAgent(api, agent);

  socket.emit('agent.heartbeat', { uptimeMs: 'long' });

  await expect.poll(() => socket.connected).toBe(false);
});
