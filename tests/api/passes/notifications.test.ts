import { HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import { createPassScenario } from './pass-scenario';

const api = await startTestApi();

test('only the creator gets one push per visit, in their language and with no names', async () => {
  const { estate, owner, tenant, createPass, scanPass } = await createPassScenario(api);
  const ownerDevice = await registerPushDevice(api, estate.owner);
  const tenantDevice = await registerPushDevice(api, estate.tenant, { language: 'zh' });
  const pass = await createPass();

  for (const doorName of ['mainGate', 'mainGate', 'lobby', 'lift']) await scanPass(doorName, pass);
  await scanPass('mainGate', await createPass({}, tenant));
  await owner.put('/prefs', { passUsed: false });
  await scanPass('mainGate', await createPass());

  expect(await ownerDevice.listPushes()).toMatchObject([
    {
      title: 'Pass used',
      body: 'Your visitor has arrived.',
      data: { category: 'passUsed', path: `/passes/${pass.id}` },
    },
  ]);
  expect(await tenantDevice.listPushes()).toMatchObject([{ title: '通行证已使用' }]);
});

test('a party’s pushes collapse into one that opens the party', async () => {
  const { estate, createGroup, scanPass } = await createPassScenario(api);
  const device = await registerPushDevice(api, estate.owner);
  const { id, guests } = await createGroup();

  for (const guest of guests) await scanPass('mainGate', guest);

  expect(await device.listPushes()).toMatchObject(
    Array(3).fill({ collapseId: id, data: { path: `/passes/groups/${id}` } }),
  );
});

test('a refusal that the creator can fix is pushed at most once in 10 minutes', async () => {
  const { estate, owner, createPass, scanPass, getTimestamp } = await createPassScenario(api);
  const device = await registerPushDevice(api, estate.owner);
  const pass = await createPass({ startsAt: getTimestamp(HOUR_MS) });

  await Promise.all(['mainGate', 'sideGate', 'lobby'].map((doorName) => scanPass(doorName, pass)));
  api.clock.advanceBy(10 * MINUTE_MS - 1);
  await scanPass('mainGate', pass);
  expect(await device.listPushes()).toMatchObject([
    { title: 'Your visitor can’t get in', data: { path: `/passes/${pass.id}` } },
  ]);

  api.clock.advanceBy(1);
  await scanPass('mainGate', pass);
  await owner.post(`/passes/${pass.id}/revoke`);
  api.clock.advanceBy(10 * MINUTE_MS);
  await scanPass('mainGate', pass);
  expect(await device.listPushes()).toHaveLength(2);
});

test('pass.updated reaches the household and staff, and no other unit', async () => {
  const { estate, owner, neighbor, createPass, scanPass } = await createPassScenario(api);
  const [neighborSocket, ...sockets] = await Promise.all(
    [estate.neighbors[0], estate.tenant, estate.guard, estate.manager].map(api.connectSocket),
  );

  const pass = await createPass();
  await scanPass('mainGate', pass);
  await scanPass('sideGate', pass);
  await owner.post(`/passes/${pass.id}/revoke`);

  for (const socket of sockets) {
    await expect
      .poll(() => socket.listPayloads('pass.updated'))
      .toEqual(Array(4).fill({ passId: pass.id, groupId: null }));
  }
  const neighborPass = await createPass({}, neighbor);
  await expect
    .poll(() => neighborSocket.listPayloads('pass.updated'))
    .toEqual([{ passId: neighborPass.id, groupId: null }]);
});
