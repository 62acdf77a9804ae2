import { RING_DURATION_MS, TALK_DURATION_MS } from '@serambi/contracts/calls';
import { expect, onTestFinished, test } from 'vitest';
import { signInResident } from '../../../dev/fixtures/accounts';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import { createCallEstate, getCurrentCall, listActivity } from './call-helpers';

const api = await startTestApi();

test('of three devices that answer at once through two API processes, one wins', async () => {
  const peer = await api.startPeer();
  onTestFinished(peer.close);
  const { estate, panel } = await createCallEstate(api);
  const accounts = [estate.owner, estate.tenant, await signInResident(api, estate.owner.id)];
  const phones = await Promise.all(
    accounts.map(async (account, index) => {
      const instance = index === 0 ? api : peer;
      return { client: instance.createClient(account), ...(await instance.connectSocket(account)) };
    }),
  );

  for (let round = 0; round < 5; round++) {
    const { id } = await panel.startCall();
    const isThisCall = ({ callId }) => callId === id;
    const responses = await Promise.all(
      phones.map(({ client }) => client.post(`/calls/${id}/answer`)),
    );
    expect(responses.map(({ body }) => body.claimedBy ?? body.code).sort()).toEqual([
      'call_answered_elsewhere',
      'call_answered_elsewhere',
      'this_device',
    ]);

    const winner = phones[responses.findIndex(({ status }) => status === 200)];
    for (const phone of phones.filter((candidate) => candidate !== winner)) {
      await phone.waitForEvent('call.answered_elsewhere', isThisCall);
      expect((await getCurrentCall(phone.client)).claimedBy).toBe('other_device');
    }
    await winner.client.post(`/calls/${id}/end`);
    await winner.waitForEvent('call.ended', isThisCall);
    expect(winner.listPayloads('call.answered_elsewhere').filter(isThisCall)).toEqual([]);
  }
});

test('after one device answered, another cannot decline, end or open', async () => {
  const { estate, owner, tenant, panel } = await createCallEstate(api);
  const device = await registerPushDevice(api, estate.tenant);
  const { id } = await panel.startCall();
  await device.listPushes();
  const answeredCall = (await owner.post(`/calls/${id}/answer`)).body;

  expect((await tenant.post(`/calls/${id}/decline`)).status).toBe(204);
  expect((await tenant.post(`/calls/${id}/end`)).status).toBe(204);
  expect((await tenant.post(`/calls/${id}/open`)).body.code).toBe('call_answered_elsewhere');
  expect(api.relay.getPulseCount(estate.doors.mainGate.id)).toBe(0);
  expect((await owner.post(`/calls/${id}/answer`)).body).toEqual(answeredCall);

  await owner.post(`/calls/${id}/end`);
  expect(await listActivity(tenant)).toMatchObject([
    { outcome: 'answered', resident: { name: 'Tan Wei Ling' } },
  ]);
  expect(await device.listPushes()).toMatchObject([
    { interruptionLevel: 'time-sensitive' },
    { interruptionLevel: 'passive', collapseId: `call:${id}` },
  ]);
});

test('a decline silences one device, and the call is declined once all have', async () => {
  const { estate, owner, tenant, panel } = await createCallEstate(api);
  await api.createClient(await signInResident(api, estate.owner.id)).post('/auth/sign-out');
  const socket = await api.connectSocket(estate.owner);
  const { id } = await panel.startCall();

  await owner.post(`/calls/${id}/decline`);
  await owner.post(`/calls/${id}/decline`);
  expect(await getCurrentCall(owner)).toBeNull();
  expect(await getCurrentCall(tenant)).toMatchObject({ id, outcome: 'ringing' });

  await tenant.post(`/calls/${id}/decline`);
  expect(await socket.waitForEvent('call.ended')).toEqual({ callId: id, outcome: 'declined' });

  const secondCall = await panel.startCall();
  await Promise.all(
    [owner, tenant].map((client) => client.post(`/calls/${secondCall.id}/decline`)),
  );
  expect(await listActivity(owner)).toMatchObject([
    { outcome: 'declined' },
    { outcome: 'declined' },
  ]);
});

test('a declined call rings at the panel for the full 60 s, and nobody can take it', async () => {
  const { estate, owner, tenant, panel } = await createCallEstate(api);
  const device = await registerPushDevice(api, estate.tenant);
  const panelSocket = await api.connectSocket(panel.token);
  const call = await panel.startCall();
  await device.listPushes();
  for (const client of [owner, tenant]) await client.post(`/calls/${call.id}/decline`);
  const pushes = await device.listPushes();
  expect(pushes.map(({ title }) => title)).toEqual([
    'A visitor is calling',
    'Intercom call declined',
  ]);

  const newPhone = api.createClient(await signInResident(api, estate.owner.id));
  expect(await getCurrentCall(newPhone)).toBeNull();
  for (const action of ['answer', 'open']) {
    expect((await newPhone.post(`/calls/${call.id}/${action}`)).body.code).toBe('call_ended');
  }
  expect(api.relay.getPulseCount(estate.doors.mainGate.id)).toBe(0);
  expect((await panel.client.get('/hardware/calls/current')).body.call).toEqual(call);

  await api.advanceTime(RING_DURATION_MS);
  expect(await panelSocket.waitForEvent('panel.call.updated')).toEqual({ ...call, hasEnded: true });
  expect(await listActivity(owner)).toMatchObject([{ outcome: 'declined' }]);
  expect(await device.listPushes()).toEqual(pushes);
});

test.each([
  ['while it rings', false, 'missed'],
  ['while talking', true, 'answered'],
])('the panel hangs up %s', async (_name, isAnswered, outcome) => {
  const { estate, owner, panel } = await createCallEstate(api);
  const socket = await api.connectSocket(estate.owner);
  const call = await panel.startCall();
  if (isAnswered) await owner.post(`/calls/${call.id}/answer`);

  expect((await panel.endCall(call)).hasEnded).toBe(true);
  expect(await socket.waitForEvent('call.ended')).toEqual({ callId: call.id, outcome });
  for (const action of ['answer', 'open']) {
    expect((await owner.post(`/calls/${call.id}/${action}`)).body.code).toBe('call_ended');
  }
});

test('an answered call outlasts the ring, and ends after 3 minutes', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const socket = await api.connectSocket(estate.owner);
  const { id } = await panel.startCall();
  await owner.post(`/calls/${id}/answer`);

  await api.advanceTime(RING_DURATION_MS);
  expect(await getCurrentCall(owner)).toMatchObject({ id, claimedBy: 'this_device' });
  await api.advanceTime(TALK_DURATION_MS - RING_DURATION_MS);
  expect(await socket.waitForEvent('call.ended')).toEqual({ callId: id, outcome: 'answered' });
});

test('revoking the device that answered ends its call', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const lostPhone = api.createClient(await signInResident(api, estate.owner.id));
  await lostPhone.post(`/calls/${(await panel.startCall()).id}/answer`);

  await owner.post('/devices/revoke-others');
  expect((await panel.client.get('/hardware/calls/current')).body.call).toBeNull();
});

test('revoking a panel ends its call, which can no longer open the door', async () => {
  const { estate, owner, manager, panel } = await createCallEstate(api);
  const socket = await api.connectSocket(estate.owner);
  const { id } = await panel.startCall();

  await manager.post(`/manager/hardware-devices/${panel.id}/revoke`);
  expect((await owner.post(`/calls/${id}/open`)).body.code).toBe('call_ended');
  expect(await socket.waitForEvent('call.ended')).toEqual({ callId: id, outcome: 'missed' });
});
