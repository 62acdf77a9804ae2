import { HOUR_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { ADMITTED, buildDenial, createPassScenario } from './pass-scenario';

const api = await startTestApi();

test('each guest has a pass, and the party shows who was sent one and who arrived', async () => {
  const { owner, createGroup, scanPass } = await createPassScenario(api);
  const group = await createGroup();
  const [priya, daniel, siti] = group.guests;

  await owner.post(`/passes/${priya.id}/mark-shared`);
  await owner.post(`/passes/${siti.id}/revoke`);
  expect(await scanPass('mainGate', daniel)).toEqual(ADMITTED);
  expect(await scanPass('mainGate', siti)).toEqual(buildDenial('revoked'));

  expect((await owner.get(`/pass-groups/${group.id}`)).body.guests).toMatchObject([
    { visitorName: 'Priya', status: 'active', sharedAt: expect.any(String) },
    { visitorName: 'Daniel', status: 'used_up', sharedAt: null },
    { visitorName: 'Siti', status: 'revoked' },
  ]);
  expect(await listAllItems(owner, '/passes')).toMatchObject([
    {
      id: group.id,
      kind: 'group',
      visitorName: 'Birthday dinner',
      status: 'active',
      guestCount: 2,
      arrivedCount: 1,
    },
  ]);
  expect(await scanPass('mainGate', priya)).toEqual(ADMITTED);
});

test('extending a party neither revives a revoked guest nor shortens a longer pass', async () => {
  const { owner, createGroup, getTimestamp } = await createPassScenario(api);
  const { id, guests } = await createGroup();
  await owner.patch(`/passes/${guests[1].id}`, { endsAt: getTimestamp(20 * HOUR_MS) });
  await owner.post(`/passes/${guests[2].id}/revoke`);
  const extendGroup = async (hours) =>
    (await owner.patch(`/pass-groups/${id}`, { endsAt: getTimestamp(hours * HOUR_MS) })).body;

  expect((await extendGroup(169)).errors).toMatchObject([{ code: 'pass_too_long' }]);
  expect((await extendGroup(6)).guests).toMatchObject([
    { endsAt: getTimestamp(6 * HOUR_MS), code: guests[0].code },
    { endsAt: getTimestamp(20 * HOUR_MS) },
    { endsAt: getTimestamp(4 * HOUR_MS), status: 'revoked' },
  ]);
  api.clock.advanceBy(6 * HOUR_MS);
  expect((await extendGroup(1)).code).toBe('pass_ended');
});

test('guests are added once per request, up to 50', async () => {
  const { owner, createGroup } = await createPassScenario(api);
  const { id } = await createGroup();
  const addGuests = async (guestNames) =>
    (await owner.post(`/pass-groups/${id}/guests`, { guestNames }, { 'idempotency-key': 'one' }))
      .body;

  api.clock.advanceBy(HOUR_MS);
  const [, group] = await Promise.all([addGuests(['Wei Jie']), addGuests(['Wei Jie'])]);

  expect(group.guests.map((guest) => guest.visitorName)).toEqual([
    'Priya',
    'Daniel',
    'Siti',
    'Wei Jie',
  ]);
  expect(group.guests[3].createdAt).toBe(api.clock.now().toISOString());
  expect((await addGuests(Array(47).fill('Guest'))).errors).toEqual([
    { path: 'guestNames', code: 'too_big', limit: 50 },
  ]);
  expect((await addGuests(Array(46).fill('Guest'))).guests).toHaveLength(50);
});

test('revoking a party ends every pass, and only its creator or an owner can', async () => {
  const { owner, tenant, neighbor, createGroup, scanPass } = await createPassScenario(api);
  const { id, guests } = await createGroup();
  expect((await tenant.post(`/pass-groups/${id}/revoke`)).status).toBe(403);
  expect((await neighbor.post(`/pass-groups/${id}/revoke`)).status).toBe(404);
  expect((await neighbor.get(`/pass-groups/${id}`)).status).toBe(404);

  expect((await owner.post(`/pass-groups/${id}/revoke`)).body).toMatchObject({
    canEdit: false,
    canRevoke: false,
  });

  for (const guest of guests)
    expect(await scanPass('mainGate', guest)).toEqual(buildDenial('revoked'));
  expect((await owner.post(`/pass-groups/${id}/guests`, { guestNames: ['Late'] })).body.code).toBe(
    'pass_ended',
  );
  expect(await listAllItems(owner, '/passes', { tab: 'expired' })).toMatchObject([
    { id, status: 'revoked', guestCount: 3 },
  ]);
});
