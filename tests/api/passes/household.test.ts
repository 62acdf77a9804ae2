import { HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { openDoor } from '../doors/door-helpers';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { createPassScenario, listVisitorNames } from './pass-scenario';

const api = await startTestApi();

/** Returns the client of an owner who joins the unit an hour from now. */
async function approveNewOwner({ estateId, owner }) {
  api.clock.advanceBy(HOUR_MS);
  return api.createClient(
    await createResident(api, { estateId, unitId: owner.unitId, name: 'Newcomer' }),
  );
}

test('a new resident sees open passes, and nothing of the unit’s earlier history', async () => {
  const { estate, createPass, createGroup, scanPass, getTimestamp } = await createPassScenario(api);
  const endedPass = await createPass({ visitorName: 'Plumber', endsAt: getTimestamp(MINUTE_MS) });
  const endedGroup = await createGroup({ endsAt: getTimestamp(MINUTE_MS) });
  const openPass = await createPass({ maxEntries: 2 });
  await scanPass('mainGate', openPass);
  const newOwner = await approveNewOwner(estate);

  expect(await listVisitorNames(newOwner, '/passes')).toEqual(['Aunty Mei']);
  expect(await listAllItems(newOwner, `/passes/${openPass.id}/history`)).toEqual([]);
  for (const path of [
    `/passes/${endedPass.id}`,
    `/passes/${endedPass.id}/history`,
    `/pass-groups/${endedGroup.id}`,
  ]) {
    expect((await newOwner.get(path)).status).toBe(404);
  }
});

test('a pass or a party that ends after a resident joined stays visible to them', async () => {
  const { estate, createPass, createGroup } = await createPassScenario(api);
  const paths = [`/passes/${(await createPass()).id}`, `/pass-groups/${(await createGroup()).id}`];
  const newOwner = await approveNewOwner(estate);
  api.clock.advanceBy(MINUTE_MS);
  const expectedResponse = { status: 200, body: { revokedAt: api.clock.now().toISOString() } };

  for (const path of paths) {
    expect(await newOwner.post(`${path}/revoke`), path).toMatchObject(expectedResponse);
    expect(await newOwner.post(`${path}/revoke`), path).toMatchObject(expectedResponse);
  }
  expect(await listAllItems(newOwner, '/passes', { tab: 'expired' })).toHaveLength(2);
});

test('a new owner cannot change a party that ended before they joined', async () => {
  const { estate, owner, createGroup, getTimestamp } = await createPassScenario(api);
  const { id } = await createGroup({ endsAt: getTimestamp(MINUTE_MS) });
  const newOwner = await approveNewOwner(estate);

  expect((await newOwner.post(`/pass-groups/${id}/revoke`)).status).toBe(404);
  expect((await owner.get(`/pass-groups/${id}`)).body.revokedAt).toBeNull();
});

test('a refused attempt names neither a former resident nor their visitor to a new one', async () => {
  const { estate, manager, owner, tenant, createPass, scanPass } = await createPassScenario(api);
  const pass = await createPass({}, tenant);
  await manager.post(`/manager/residents/${estate.tenant.id}/move-out`);
  const newOwner = await approveNewOwner(estate);

  await openDoor(api, estate.tenant, estate.doors.lobby);
  api.clock.advanceBy(MINUTE_MS);
  await scanPass('mainGate', pass);

  expect(await listAllItems(newOwner, '/activity')).toMatchObject([
    { reason: 'revoked', pass: null },
    { reason: 'resident_not_approved', resident: null },
  ]);
  expect(await listAllItems(owner, '/activity', { type: 'pass' })).toMatchObject([
    { pass: { id: pass.id, visitorName: 'Aunty Mei' } },
  ]);
});
