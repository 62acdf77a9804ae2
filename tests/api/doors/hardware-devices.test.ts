import { hardwareDevices } from '@serambi/api/modules/doors/doors.tables';
import { expect, test } from 'vitest';
import { connectDoorAgent } from '../../../dev/fixtures/door-agent';
import { startTestApi } from '../support/test-api';
import { isDoorOnline, openDoor } from './door-helpers';
import { connectScriptedAgent } from './scripted-agent';

const api = await startTestApi();
const PATH = '/manager/hardware-devices';

async function registerDevice(manager, kind, doors, headers?) {
  const input = { kind, name: 'North post', doorIds: doors.map((door) => door.id) };
  return (await api.createClient(manager).post(PATH, input, headers)).body;
}

test('a token is shown once and stored hashed, and its agent takes over only its doors', async () => {
  const { manager, owner, doors } = await api.createEstate();

  const agent = await registerDevice(manager, 'door_agent', [doors.sideGate]);

  expect(await isDoorOnline(api, owner, doors.sideGate)).toBe(false);
  expect(await isDoorOnline(api, owner, doors.mainGate)).toBe(true);
  await connectDoorAgent(api, agent);
  expect(await openDoor(api, owner, doors.sideGate)).toEqual({ result: 'ok' });
  const { items } = (await api.createClient(manager).get(PATH)).body;
  expect(items.slice(0, 2)).toMatchObject([
    { doorIds: [doors.mainGate.id, doors.lobby.id, doors.lift.id] },
    { id: agent.id, doorIds: [doors.sideGate.id], isConnected: true },
  ]);
  expect(JSON.stringify([items, await api.db.select().from(hardwareDevices)])).not.toContain(
    agent.token,
  );
});

test('a repeated registration gives one device, whose latest token alone works', async () => {
  const { manager, doors } = await api.createEstate();
  const registerPanel = () =>
    registerDevice(manager, 'panel', [doors.mainGate], { 'idempotency-key': 'panel' });

  const [first, second] = [await registerPanel(), await registerPanel()];

  expect(second.id).toBe(first.id);
  await expect(api.connectSocket(first.token)).rejects.toThrow('unauthenticated');
  expect((await api.connectSocket(second.token)).socket.connected).toBe(true);
});

test('a reader has exactly one door of its own estate, and can be moved', async () => {
  const [{ manager, doors }, otherEstate] = await Promise.all([
    api.createEstate(),
    api.createEstate(),
  ]);
  for (const invalidDoors of [[], [doors.lobby, doors.lift], [otherEstate.doors.lobby]]) {
    expect(await registerDevice(manager, 'reader', invalidDoors)).toMatchObject({
      status: 400,
      errors: [{ path: 'doorIds' }],
    });
  }
  const { id } = await registerDevice(manager, 'reader', [doors.lobby]);
  const update = { name: 'Lift car', doorIds: [doors.lift.id] };

  expect((await api.createClient(otherEstate.manager).post(`${PATH}/${id}/revoke`)).status).toBe(
    404,
  );
  expect((await api.createClient(manager).put(`${PATH}/${id}`, update)).body).toMatchObject(update);
});

test('revoking closes the sockets of an agent and a panel in another API process', async () => {
  const peer = await api.startPeer();
  const { manager, owner, doors } = await api.createEstate();
  const agent = await registerDevice(manager, 'door_agent', [doors.lobby]);
  const panel = await registerDevice(manager, 'panel', [doors.lobby]);
  const connections = [
    await connectScriptedAgent(peer, agent),
    await peer.connectSocket(panel.token),
  ];

  for (const { id } of [agent, panel]) await api.createClient(manager).post(`${PATH}/${id}/revoke`);

  await expect
    .poll(() => connections.map(({ socket }) => socket.connected))
    .toEqual([false, false]);
  await expect(connectScriptedAgent(peer, agent)).rejects.toThrow('unauthenticated');
  expect(await openDoor(peer, owner, doors.lobby)).toEqual({
    result: 'offline',
    reason: 'agent_absent',
  });
});

test("the agents' namespace admits only a door agent that reports its uptime", async () => {
  const { owner, agent, doors } = await api.createEstate();

  for (const token of [undefined, owner.sessionToken, doors.lobby.readerToken]) {
    await expect(connectScriptedAgent(api, { token })).rejects.toThrow('unauthenticated');
  }
  await expect(connectScriptedAgent(api, agent, { uptimeMs: -1 })).rejects.toThrow('invalid_input');
});
