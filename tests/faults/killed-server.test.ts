import { randomUUID } from 'node:crypto';
import { NetworkError } from '@serambi/api-client';
import { expect, test } from 'vitest';
import { createHardwareDevice } from '../../dev/fixtures/doors';
import { HOUSEHOLD_ADDRESS } from '../api/calls/call-helpers';
import { createCluster } from './support/cluster';
import { createEstateClient } from './support/estate-client';
import { expectInvariants } from './support/invariants';
import { startScenario } from './support/scenario';

const cluster = await createCluster();

async function countSendingPools() {
  const { rowCount } = await cluster.context.db.execute(`
    select distinct locked_by from graphile_worker.jobs
    where task_identifier = 'push:send' and locked_by is not null`);
  return rowCount;
}

test('a server is killed during a scan, while it is sending pushes', async () => {
  const scenario = await startScenario(cluster);
  const { socketServer, estate, client, agent, phone } = scenario;
  const { lobby, mainGate } = estate.doors;
  const pass = await client.createPass(estate.owner);
  cluster.webhook.fault = 'timeout';
  await expect.poll(countSendingPools).toBe(2);

  agent.relay.heldDoorId = lobby.id;
  const scanId = randomUUID();
  const scanError = createEstateClient(socketServer.url, estate)
    .scanPass(pass, lobby, scanId)
    .catch((error) => error);
  await expect.poll(() => agent.relay.listPulses(lobby)).toHaveLength(1);
  await cluster.stopServer(socketServer, 'SIGKILL');
  agent.relay.listPulses(lobby)[0].sendResponse();
  cluster.webhook.fault = null;

  expect(await scanError).toBeInstanceOf(NetworkError);
  await expect
    .poll(() => client.scanPass(pass, lobby, scanId))
    .toEqual({
      result: 'offline',
      reason: 'ack_timeout',
    });
  await expect
    .poll(() => client.scanPass(pass, mainGate))
    .toEqual({ result: 'denied', reason: 'used_up' });
  await expectInvariants(scenario);
  expect(agent.relay.listPulses(lobby)).toHaveLength(1);
  expect(phone.syncCount).toBe(2);
});

test('a server is killed while a call rings', async () => {
  const scenario = await startScenario(cluster);
  const { socketServer, otherServer, estate, client, agent, phone, listPushes } = scenario;
  const { estateId, owner, tenant, doors } = estate;
  const panelValues = { estateId, kind: 'panel', name: 'Lobby', doorId: doors.lobby.id };
  const { token: panelToken } = await createHardwareDevice(cluster.context, panelValues);
  const panel = await scenario.connectDevice(panelToken, socketServer);
  const tenantPhone = await scenario.connectDevice(tenant, otherServer);
  const expectEvent = (device, event) =>
    expect.poll(() => device.events).toContainEqual(expect.objectContaining(event));

  const { id, videoSessionId } = await createEstateClient(socketServer.url, estate).post(
    panelToken,
    '/hardware/calls',
    HOUSEHOLD_ADDRESS,
  );
  await expectEvent(phone, { name: 'call.ringing', id });
  await cluster.stopServer(socketServer, 'SIGKILL');

  await expect.poll(() => [phone.syncCount, panel.syncCount]).toEqual([2, 2]);
  await expect.poll(() => client.openDoor(owner, doors.lift)).toEqual({ result: 'ok' });
  expect(await client.sendRequest(owner, 'GET', '/calls/current')).toMatchObject({
    call: { id, outcome: 'ringing' },
  });
  await client.post(owner, `/calls/${id}/answer`);
  await expectEvent(tenantPhone, { name: 'call.answered_elsewhere', callId: id });
  phone.socket.emit('call.signal', {
    videoSessionId,
    connectionId: '1',
    signal: { type: 'offer', sdp: 'v=0' },
  });
  await expectEvent(panel, { name: 'call.signal', videoSessionId });
  expect(await client.post(owner, `/calls/${id}/open`)).toEqual({ result: 'ok' });
  await expectEvent(panel, { name: 'panel.call.updated', status: 'door_opened' });

  await expectInvariants(scenario);
  expect(agent.relay.listPulses(doors.lobby)).toHaveLength(1);
  expect(listPushes('calls').at(-1)).toMatchObject({ interruptionLevel: 'passive' });
});
