import { DAY_MS } from '@serambi/contracts/common';
import { ACK_TIMEOUT_MS, COMMAND_LIFETIME_MS } from '@serambi/contracts/doors';
import { startDoorAgent } from '@serambi/door-agent/start-door-agent';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestEstate } from '../../../dev/fixtures/create-test-estate';
import { waitForAgent } from '../../../dev/fixtures/door-agent';
import { startTcpProxy } from '../../support/tcp-proxy';
import { startTestApi } from '../support/test-api';
import { listAccessEvents, openDoor } from './door-helpers';
import { connectScriptedAgent } from './scripted-agent';

const api = await startTestApi();
const peer = await api.startPeer();
const ACK_TIMEOUT = { result: 'offline', reason: 'ack_timeout' };

test('a command that TCP delivers after its deadline does not switch the relay', async () => {
  const { estateId, owner, agent, doors } = await createTestEstate(api, {
    isAgentConnected: false,
  });
  const proxy = await startTcpProxy(() => api.url);
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const { stop } = startDoorAgent(
    { serverUrl: proxy.url, token: agent.token },
    { relay: api.relay, getUptimeMs: () => performance.now(), logger },
  );
  onTestFinished(stop);
  await waitForAgent(api, agent.id);

  proxy.pauseDelivery();
  const outcomes = await Promise.all(
    [api, peer].map((instance) => openDoor(instance, owner, doors.mainGate)),
  );
  proxy.resumeDelivery();

  expect(outcomes).toEqual([ACK_TIMEOUT, ACK_TIMEOUT]);
  await expect
    .poll(() => logger.warn.mock.calls.map(([entry]) => entry.status))
    .toEqual(['expired', 'expired']);
  expect(api.relay.getPulseCount(doors.mainGate.id)).toBe(0);
  expect(await listAccessEvents(api, estateId)).toMatchObject([ACK_TIMEOUT, ACK_TIMEOUT]);

  expect(await openDoor(api, owner, doors.mainGate)).toEqual({ result: 'ok' });
  expect(api.relay.getPulseCount(doors.mainGate.id)).toBe(1);
});

test.each([
  ["the agent's process", api],
  ['another process', peer],
])('from %s, the deadline follows the last heartbeat and no wall clock', async (_, instance) => {
  const { owner, agent, doors } = await createTestEstate(api, { isAgentConnected: false });
  const device = await connectScriptedAgent(api, agent);
  const uptimeMs = 40 * DAY_MS;
  const startedAtMs = performance.now();
  await device.sendHeartbeat(uptimeMs);
  await expect
    .poll(() =>
      api.db.$count(
        sql`agent_connections`,
        sql`agent_id = ${agent.id} and uptime_ms >= ${uptimeMs}`,
      ),
    )
    .toBe(1);
  api.clock.advanceBy(DAY_MS);

  const outcome = openDoor(instance, owner, doors.lift);
  const command = await device.waitForEvent('door.open');
  device.sendAck(command);

  expect(await outcome).toEqual({ result: 'ok' });
  expect(command).toMatchObject({ doorId: doors.lift.id, bootId: device.bootId });
  const elapsedMs = command.expiresAtUptimeMs - COMMAND_LIFETIME_MS - uptimeMs;
  expect(elapsedMs).toBeGreaterThanOrEqual(0);
  expect(elapsedMs).toBeLessThanOrEqual(performance.now() - startedAtMs);
});

test('an attempt is stored before its command, and reads as ack_timeout if never settled', async () => {
  const { estateId, owner, agent, doors } = await createTestEstate(api, {
    isAgentConnected: false,
  });
  const device = await connectScriptedAgent(api, agent);
  const listActivity = async () => (await peer.createClient(owner).get('/activity')).body.items;
  api.clock.freezeAt();

  const outcome = openDoor(api, owner, doors.lobby);
  const command = await device.waitForEvent('door.open');

  expect(await listAccessEvents(api, estateId)).toMatchObject([
    { id: command.commandId, ...ACK_TIMEOUT },
  ]);
  expect(await listActivity()).toEqual([]);
  api.clock.advanceBy(2 * ACK_TIMEOUT_MS);
  expect(await listActivity()).toMatchObject([ACK_TIMEOUT]);

  device.sendAck(command);
  expect(await outcome).toEqual({ result: 'ok' });
  expect(await listActivity()).toMatchObject([{ result: 'ok' }]);
  expect(device.listPayloads('door.open')).toHaveLength(1);
});

test('a command expires no later than its request', async () => {
  const { owner, agent, doors } = await createTestEstate(api, { isAgentConnected: false });
  const startedAtMs = performance.now();
  const device = await connectScriptedAgent(api, agent);
  api.clock.freezeAt();
  const remainingMs = 200;
  const expiresAt = new Date(api.clock.now().getTime() + remainingMs).toISOString();

  const outcome = openDoor(api, owner, doors.lobby, { expiresAt });
  const { expiresAtUptimeMs } = await device.waitForEvent('door.open');

  expect(expiresAtUptimeMs).toBeLessThanOrEqual(performance.now() - startedAtMs + remainingMs);
  expect(await outcome).toEqual(ACK_TIMEOUT);
});
