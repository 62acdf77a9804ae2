import { RING_DURATION_MS } from '@serambi/contracts/calls';
import { expect, test } from 'vitest';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import {
  createCallEstate,
  createPanel,
  getCurrentCall,
  HOUSEHOLD_ADDRESS,
  listActivity,
} from './call-helpers';

const api = await startTestApi();

test('a call rings every device of the unit, and is missed after 60 s', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const [ownerSocket, tenantSocket, neighborSocket, panelSocket] = await Promise.all(
    [estate.owner, estate.tenant, estate.neighbors[1], panel.token].map(api.connectSocket),
  );

  const { id, videoSessionId } = await panel.startCall({ block: 'blk 12', unitNumber: '#5-12' });
  for (const socket of [ownerSocket, tenantSocket]) {
    expect(await socket.waitForEvent('call.ringing')).toMatchObject({
      id,
      videoSessionId,
      panelName: 'Main gate panel',
      doorName: 'Main gate',
      unitLabel: 'Blk 12 #05-12',
      claimedBy: null,
    });
  }
  expect(await listActivity(owner)).toEqual([]);

  await api.advanceTime(RING_DURATION_MS);
  expect(await ownerSocket.waitForEvent('call.ended')).toEqual({ callId: id, outcome: 'missed' });
  expect(await panelSocket.waitForEvent('panel.call.updated')).toMatchObject({
    status: 'unanswered',
    hasEnded: true,
  });
  expect(await listActivity(owner)).toMatchObject([{ id, outcome: 'missed', resident: null }]);
  expect(neighborSocket.events.filter(({ name }) => name.startsWith('call.'))).toEqual([]);
});

test('an app that starts 10 s into a ring finds the call with 50 s left', async () => {
  const { owner, panel } = await createCallEstate(api);
  api.clock.freezeAt();
  expect(await getCurrentCall(owner)).toBeNull();
  const { id } = await panel.startCall();

  api.clock.advanceBy(10_000);
  const call = await getCurrentCall(owner);
  expect(call).toMatchObject({ id, outcome: 'ringing' });
  expect(Date.parse(call.expiresAt) - api.clock.now().getTime()).toBe(50_000);
});

test('a call past its deadline cannot be taken and frees its unit, before any job runs', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const { id } = await panel.startCall();
  api.clock.advanceBy(RING_DURATION_MS);

  expect(await getCurrentCall(owner)).toBeNull();
  for (const action of ['answer', 'open']) {
    expect((await owner.post(`/calls/${id}/${action}`)).body.code).toBe('call_ended');
  }
  expect(api.relay.getPulseCount(estate.doors.mainGate.id)).toBe(0);
  const sidePanel = await createPanel(api, estate, estate.doors.sideGate);
  expect(await sidePanel.startCall()).toMatchObject({ status: 'unanswered', hasEnded: false });
});

test('the ring is an urgent push that expires, and its outcome replaces it', async () => {
  const { estate, panel } = await createCallEstate(api);
  const device = await registerPushDevice(api, estate.owner);
  const call = await panel.startCall();
  const [ring] = await device.listPushes();
  expect(ring).toMatchObject({
    title: 'A visitor is calling',
    priority: 'high',
    interruptionLevel: 'time-sensitive',
    channel: 'calls',
    expiresAt: call.expiresAt,
    collapseId: `call:${call.id}`,
  });

  await panel.endCall(call);
  const pushes = await device.listPushes();
  expect(pushes[1]).toMatchObject({
    title: 'Missed intercom call',
    collapseId: ring.collapseId,
    data: { path: `/activity/${call.id}` },
  });
  expect(pushes.map(({ title, body }) => title + body).join()).not.toMatch(/\d|Main gate|Wei Ling/);
});

test('a resident who muted Calls gets no push, but their open app rings', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const [mutedDevice, otherDevice] = await Promise.all(
    [estate.owner, estate.tenant].map((account) => registerPushDevice(api, account)),
  );
  const preferences = (await owner.get('/prefs')).body;
  await owner.put('/prefs', { ...preferences, calls: false });
  const socket = await api.connectSocket(estate.owner);

  const call = await panel.startCall();
  await socket.waitForEvent('call.ringing');
  expect(await otherDevice.listPushes()).toHaveLength(1);
  await panel.endCall(call);
  expect(await mutedDevice.listPushes()).toEqual([]);
});

test('a suspended unit does not ring, and the panel cannot tell it from any other', async () => {
  const { estate, owner, manager, panel } = await createCallEstate(api);
  const device = await registerPushDevice(api, estate.owner);
  await manager.post(`/manager/units/${estate.owner.unitId}/suspend`, { reason: 'Unpaid fees' });
  await manager.post('/manager/units', { block: '12', number: '09-09' });
  const socket = await api.connectSocket(estate.owner);

  const expectedCall = { status: 'unanswered', peerId: null, hasEnded: false };
  expect(await panel.startCall({ block: '14', unitNumber: '08-03' })).toMatchObject(expectedCall);
  expect(await panel.startCall({ block: '12', unitNumber: '09-09' })).toMatchObject(expectedCall);
  const call = await panel.startCall();
  expect(call).toMatchObject(expectedCall);

  expect((await owner.get('/calls/current')).body.code).toBe('unit_inactive');
  for (const action of ['answer', 'open']) {
    expect((await owner.post(`/calls/${call.id}/${action}`)).body.code).toBe('unit_inactive');
  }
  expect(await listActivity(owner, 'door')).toMatchObject([
    { method: 'call', result: 'denied', reason: 'unit_inactive' },
  ]);
  await panel.endCall(call);
  await socket.waitForEvent('call.ended');
  expect(socket.listPayloads('call.ringing')).toEqual([]);
  expect(await device.listPushes()).toEqual([]);
});

test('of two panels that call one unit at once, one is busy and leaves a missed entry', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const sidePanel = await createPanel(api, estate, estate.doors.sideGate);
  const results = await Promise.all([panel.startCall(), sidePanel.startCall()]);

  const busyCall = results.find(({ status }) => status === 'busy');
  const ringingCall = results.find(({ status }) => status === 'unanswered');
  expect(busyCall.hasEnded).toBe(true);
  expect((await getCurrentCall(owner)).id).toBe(ringingCall.id);
  expect(await listActivity(owner)).toMatchObject([{ id: busyCall.id, outcome: 'missed' }]);
});

test('a repeated request rings once, and a new call replaces the panel’s last one', async () => {
  const { owner, panel } = await createCallEstate(api);
  const sendRequest = () =>
    panel.client.post('/hardware/calls', HOUSEHOLD_ADDRESS, { 'idempotency-key': 'first' });
  const firstCall = (await sendRequest()).body;
  expect((await sendRequest()).body).toEqual(firstCall);

  const secondCall = await panel.startCall();
  expect((await panel.client.get('/hardware/calls/current')).body.call).toEqual(secondCall);
  expect(await listActivity(owner)).toMatchObject([{ id: firstCall.id, outcome: 'missed' }]);
});

test('a panel learns its blocks and their letters, and no resident', async () => {
  const { manager, panel } = await createCallEstate(api);
  await manager.post('/manager/units', { block: '2A', number: 'B1-02C' });
  expect((await panel.client.get('/hardware/panel')).body).toEqual({
    name: 'Main gate panel',
    estateName: 'Angsana Court',
    enabledFeatures: expect.arrayContaining(['intercom']),
    blocks: [
      { name: '2A', letters: ['B', 'C'] },
      ...['12', '14', '16'].map((name) => ({ name, letters: [] })),
    ],
  });
});

test('an unknown unit is a field error, and the thirteenth call in a minute is refused', async () => {
  const { panel } = await createCallEstate(api);
  const { body } = await panel.client.post('/hardware/calls', { block: '12', unitNumber: '44-44' });
  expect(body.errors).toMatchObject([{ path: 'unitNumber', code: 'unknown_unit' }]);
  for (let callCount = 1; callCount < 12; callCount++) await panel.startCall();
  expect((await panel.client.post('/hardware/calls', HOUSEHOLD_ADDRESS)).status).toBe(429);
});
