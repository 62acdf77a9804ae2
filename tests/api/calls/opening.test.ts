import { expect, test, vi } from 'vitest';
import { listAccessEvents } from '../doors/door-helpers';
import { startTestApi } from '../support/test-api';
import { createCallEstate, getCurrentCall, listActivity } from './call-helpers';

const api = await startTestApi();

test('Open door without answering claims the call and opens only the panel’s door', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const [tenantSocket, panelSocket] = await Promise.all(
    [estate.tenant, panel.token].map(api.connectSocket),
  );
  const { id } = await panel.startCall();

  const { body } = await owner.post(`/calls/${id}/open`, { doorId: estate.doors.lobby.id });
  expect(body).toEqual({ result: 'ok' });
  expect(Object.values(estate.doors).map((door) => api.relay.getPulseCount(door.id))).toEqual([
    1, 0, 0, 0,
  ]);
  await tenantSocket.waitForEvent('call.answered_elsewhere');
  await panelSocket.waitForEvent('panel.call.updated', ({ status }) => status === 'door_opened');
  expect(await listActivity(owner)).toMatchObject([{ outcome: 'door_opened' }]);
  expect(await listActivity(owner, 'door')).toMatchObject([{ method: 'call', result: 'ok' }]);

  await api.advanceTime(6000);
  expect(await tenantSocket.waitForEvent('call.ended')).toEqual({
    callId: id,
    outcome: 'door_opened',
  });
});

test('an answered call lasts 20 s more once the door has opened', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const socket = await api.connectSocket(estate.owner);
  api.clock.freezeAt();
  const { id } = await panel.startCall();
  await owner.post(`/calls/${id}/answer`);
  await owner.post(`/calls/${id}/open`);

  const { expiresAt } = await socket.waitForEvent(
    'call.updated',
    ({ outcome }) => outcome === 'door_opened',
  );
  expect(Date.parse(expiresAt) - api.clock.now().getTime()).toBe(20_000);
});

test('an answer while the door is opening also leaves 20 s to talk', async () => {
  const { owner, panel } = await createCallEstate(api);
  api.clock.freezeAt();
  const { id } = await panel.startCall();
  vi.spyOn(api.relay, 'sendPulse').mockImplementationOnce(async () => {
    await owner.post(`/calls/${id}/answer`);
    return { status: 'opened' };
  });

  expect((await owner.post(`/calls/${id}/open`)).body).toEqual({ result: 'ok' });
  const { expiresAt } = await getCurrentCall(owner);
  expect(Date.parse(expiresAt) - api.clock.now().getTime()).toBe(20_000);
});

test('an offline door leaves the call going, to talk or to try again', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const doorId = estate.doors.mainGate.id;
  const getPanelStatus = async () =>
    (await panel.client.get('/hardware/calls/current')).body.call.status;
  const { id } = await panel.startCall();

  for (const [relayStatus, reason] of [
    ['relay_failed', 'relay_failed'],
    ['relay_unconfirmed', 'ack_timeout'],
  ]) {
    api.relay.setStatus(doorId, relayStatus);
    expect((await owner.post(`/calls/${id}/open`)).body).toEqual({ result: 'offline', reason });
    expect(await getCurrentCall(owner)).toMatchObject({
      outcome: 'answered',
      claimedBy: 'this_device',
    });
  }
  expect(await getPanelStatus()).toBe('unanswered');
  await owner.post(`/calls/${id}/answer`);
  expect(await getPanelStatus()).toBe('answered');

  api.relay.setStatus(doorId, 'opened');
  expect((await owner.post(`/calls/${id}/open`)).body).toEqual({ result: 'ok' });
  expect(await getPanelStatus()).toBe('door_opened');
});

test('a late request and a door without a grant are denied, and the call keeps ringing', async () => {
  const { estate, owner, tenant, manager, panel } = await createCallEstate(api);
  const doorId = estate.doors.mainGate.id;
  const { id } = await panel.startCall();

  const expiresAt = new Date(api.clock.now().getTime() - 1).toISOString();
  expect((await owner.post(`/calls/${id}/open`, { expiresAt })).body.reason).toBe(
    'request_expired',
  );
  await manager.put(`/manager/doors/${doorId}/grants`, {
    isEstateWide: false,
    blocks: ['14'],
    unitIds: [],
  });
  expect((await owner.post(`/calls/${id}/open`)).body.reason).toBe('door_not_allowed');

  expect(api.relay.getPulseCount(doorId)).toBe(0);
  expect(await listActivity(owner, 'door')).toMatchObject([
    { result: 'denied' },
    { result: 'denied' },
  ]);
  expect(await getCurrentCall(tenant)).toMatchObject({ outcome: 'ringing', claimedBy: null });
});

test('Open door is recorded as denied once the call is taken or over, or calls are off', async () => {
  const { estate, owner, tenant, manager, panel } = await createCallEstate(api);
  const call = await panel.startCall();
  const getOpenError = async (client) => (await client.post(`/calls/${call.id}/open`)).body.code;

  await owner.post(`/calls/${call.id}/answer`);
  expect(await getOpenError(tenant)).toBe('call_answered_elsewhere');
  await panel.endCall(call);
  expect(await getOpenError(owner)).toBe('call_ended');
  await manager.patch('/manager/estate', { enabledFeatures: ['access'] });
  expect(await getOpenError(owner)).toBe('feature_disabled');

  const denial = { method: 'call', callId: call.id, result: 'denied' };
  expect(await listAccessEvents(api, estate.estateId)).toMatchObject([
    { ...denial, residentId: estate.tenant.id, reason: 'request_expired' },
    { ...denial, residentId: estate.owner.id, reason: 'request_expired' },
    { ...denial, residentId: estate.owner.id, reason: 'feature_disabled' },
  ]);
  expect(api.relay.getPulseCount(estate.doors.mainGate.id)).toBe(0);
});

test('an estate with only the intercom feature opens its door from a call', async () => {
  const { owner, manager, panel } = await createCallEstate(api);
  await manager.patch('/manager/estate', { enabledFeatures: ['intercom'] });
  const { id } = await panel.startCall();

  expect((await owner.post(`/calls/${id}/open`)).body).toEqual({ result: 'ok' });
});
