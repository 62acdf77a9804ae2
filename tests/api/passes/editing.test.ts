import { HOUR_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { ADMITTED, buildDenial, createPassScenario, listVisitorNames } from './pass-scenario';

const api = await startTestApi();

test('a pass extended from 18:00 to 20:00 admits the same QR at 19:00', async () => {
  const { owner, createPass, scanPass } = await createPassScenario(api);
  api.clock.freezeAt('2027-01-08T16:00:00+08:00');
  const pass = await createPass({ endsAt: '2027-01-08T18:00:00+08:00', plate: 'SBA1234G' });

  const { body } = await owner.patch(`/passes/${pass.id}`, { endsAt: '2027-01-08T20:00:00+08:00' });

  expect(body).toEqual({ ...pass, endsAt: '2027-01-08T12:00:00.000Z' });
  api.clock.freezeAt('2027-01-08T19:00:00+08:00');
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
});

test('an edit obeys the creation limits and keeps the used entries', async () => {
  const { owner, createPass, scanPass, getTimestamp } = await createPassScenario(api);
  const pass = await createPass({ maxEntries: 2, startsAt: getTimestamp(HOUR_MS) });
  const editPass = async (input) => (await owner.patch(`/passes/${pass.id}`, input)).body;

  expect(await editPass({ startsAt: getTimestamp() })).toMatchObject({ status: 'active' });
  await scanPass('mainGate', pass);
  await scanPass('sideGate', pass);
  expect((await editPass({ maxEntries: 1 })).errors).toEqual([
    { path: 'maxEntries', code: 'below_used_entries', limit: 2 },
  ]);
  expect((await editPass({ endsAt: getTimestamp(169 * HOUR_MS) })).errors).toEqual([
    { path: 'endsAt', code: 'pass_too_long', limit: 168 },
  ]);

  api.clock.advanceBy(HOUR_MS);
  expect(await editPass({ maxEntries: 3, plate: 'e 115 b' })).toMatchObject({
    status: 'active',
    usedEntries: 2,
    plate: 'E115B',
  });
  expect(await listVisitorNames(owner, '/passes', { tab: 'active', q: 'e115' })).toEqual([
    'Aunty Mei',
  ]);
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
  expect(await editPass({ plate: null })).toMatchObject({ plate: null });

  api.clock.advanceBy(3 * HOUR_MS);
  expect(await editPass({ endsAt: getTimestamp(HOUR_MS) })).toMatchObject({
    status: 409,
    code: 'pass_ended',
  });
});

test('replacing the link changes all three credentials and keeps the count and history', async () => {
  const { owner, guard, createPass, scanPass } = await createPassScenario(api);
  const pass = await createPass({ maxEntries: 2 });
  await scanPass('mainGate', pass);
  expect((await owner.post(`/passes/${pass.id}/mark-shared`)).body.sharedAt).toBe(pass.createdAt);

  const { body: rotatedPass } = await owner.post(`/passes/${pass.id}/rotate-code`);

  expect(rotatedPass).toMatchObject({ id: pass.id, usedEntries: 1, sharedAt: null });
  expect(await listAllItems(owner, `/passes/${pass.id}/history`)).toMatchObject([
    { result: 'ok', doorName: 'Main gate' },
  ]);
  expect(await scanPass('sideGate', pass)).toEqual(buildDenial('unknown_code'));
  expect((await guard.post('/guard/passes/lookup', { query: pass.shortCode })).body.items).toEqual(
    [],
  );
  expect((await fetch(api.url + new URL(pass.url).pathname)).status).toBe(404);
  expect(await scanPass('sideGate', rotatedPass)).toEqual(ADMITTED);
});

test('revoking is final and idempotent, and ends an open visit', async () => {
  const { owner, createPass, getPass, scanPass } = await createPassScenario(api);
  const pass = await createPass();
  await scanPass('mainGate', pass);
  expect(await getPass(pass)).toMatchObject({ status: 'used_up', canRevoke: true });

  const { body: revokedPass } = await owner.post(`/passes/${pass.id}/revoke`);

  expect(revokedPass).toMatchObject({ status: 'revoked', canEdit: false, canRevoke: false });
  expect(await scanPass('lobby', pass)).toEqual(buildDenial('revoked'));
  api.clock.advanceBy(1000);
  expect((await owner.post(`/passes/${pass.id}/revoke`)).body).toEqual(revokedPass);
  expect((await owner.patch(`/passes/${pass.id}`, { maxEntries: 2 })).body.code).toBe('pass_ended');
  expect((await owner.post(`/passes/${pass.id}/rotate-code`)).body.code).toBe('pass_ended');
});

test('only the creator or an owner of the unit can change a pass', async () => {
  const otherEstateOwner = (await createPassScenario(api)).owner;
  const { owner, tenant, neighbor, createPass } = await createPassScenario(api);
  async function getChangeStatuses(client, { id }) {
    return [
      (await client.patch(`/passes/${id}`, { maxEntries: 2 })).status,
      (await client.post(`/passes/${id}/rotate-code`)).status,
      (await client.post(`/passes/${id}/revoke`)).status,
    ];
  }
  const ownerPass = await createPass();

  expect((await tenant.get(`/passes/${ownerPass.id}`)).body).toMatchObject({
    canEdit: false,
    canRevoke: false,
  });
  expect(await getChangeStatuses(tenant, ownerPass)).toEqual([403, 403, 403]);
  expect(await getChangeStatuses(neighbor, ownerPass)).toEqual([404, 404, 404]);
  expect(await getChangeStatuses(otherEstateOwner, ownerPass)).toEqual([404, 404, 404]);
  expect(await getChangeStatuses(tenant, await createPass({}, tenant))).toEqual([200, 200, 200]);
  expect(await getChangeStatuses(owner, await createPass({}, tenant))).toEqual([200, 200, 200]);
});

test('a suspended unit can revoke a pass, but cannot create or extend one', async () => {
  const { owner, buildPassInput, createPass, setUnitStatus } = await createPassScenario(api);
  const pass = await createPass();
  await setUnitStatus('suspended');

  expect((await owner.post('/passes', buildPassInput())).body.code).toBe('unit_inactive');
  expect((await owner.patch(`/passes/${pass.id}`, { maxEntries: 2 })).body.code).toBe(
    'unit_inactive',
  );
  expect((await owner.post(`/passes/${pass.id}/revoke`)).body.status).toBe('revoked');
});
