import { auditEntries } from '@serambi/api/common/audit/audit.tables';
import { units } from '@serambi/api/modules/estates/estates.tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { startTestApi } from '../support/test-api';
import { listDoors, openDoor } from './door-helpers';

const api = await startTestApi();

const GYM = { name: 'Gym', kind: 'door', isPerimeter: false, isVisitorAccessible: false };
const NO_GRANTS = { isEstateWide: false, blocks: [], unitIds: [] };

function replaceGrants(manager, door, grants) {
  return api
    .createClient(manager)
    .put(`/manager/doors/${door.id}/grants`, { ...NO_GRANTS, ...grants });
}

test('a new door is created once, with no agent and no grants', async () => {
  const { manager, owner } = await api.createEstate();
  const createGym = () =>
    api.createClient(manager).post('/manager/doors', GYM, { 'idempotency-key': 'gym' });

  const { body: door } = await createGym();

  expect(door).toMatchObject({
    ...GYM,
    isOnline: false,
    agent: null,
    grants: { isEstateWide: false, blocks: [], unitCount: 0 },
  });
  expect((await createGym()).body).toEqual(door);
  expect(await listDoors(api, owner)).toHaveLength(4);
  expect(await openDoor(api, owner, door)).toEqual({
    result: 'denied',
    reason: 'door_not_allowed',
  });
});

test.each([
  ['isPerimeter', undefined, expect.any(String)],
  ['isVisitorAccessible', undefined, expect.any(String)],
  ['name', ' ', 'required'],
  ['name', 'MAIN GATE', 'door_name_taken'],
])('%s of %j is refused', async (path, value, code) => {
  const { manager } = await api.createEstate();

  const { body } = await api
    .createClient(manager)
    .post('/manager/doors', { ...GYM, [path]: value });

  expect(body).toMatchObject({ status: 400, errors: [{ path, code }] });
});

test('a manager edits a door and marks it offline, and both are audited', async () => {
  const { estateId, manager, owner, doors } = await api.createEstate();
  const updateDoor = (update) =>
    api.createClient(manager).patch(`/manager/doors/${doors.lobby.id}`, update);

  await updateDoor({ name: 'North lobby', isVisitorAccessible: false });
  const { body } = await updateDoor({ isMarkedOffline: true });

  expect(body).toMatchObject({
    name: 'North lobby',
    isVisitorAccessible: false,
    isPerimeter: false,
    isOnline: false,
  });
  expect(await openDoor(api, owner, doors.lobby)).toEqual({
    result: 'offline',
    reason: 'marked_offline',
  });
  expect(
    await api.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.estateId, estateId))
      .orderBy(auditEntries.at),
  ).toMatchObject([
    { description: 'Edited the door North lobby' },
    { description: 'Marked North lobby offline' },
  ]);
});

test('estate and block grants cover units that are added later', async () => {
  const { estateId, manager, owner, neighbors, doors } = await api.createEstate();
  const [block14Resident, block12Resident] = neighbors;
  await replaceGrants(manager, doors.lobby, { blocks: ['14'] });
  await replaceGrants(manager, doors.lift, { unitIds: [owner.unitId, owner.unitId] });
  await replaceGrants(manager, doors.sideGate, {});
  const [unit] = await api.db
    .insert(units)
    .values({ estateId, block: '14', number: '20-01', createdAt: api.clock.now() })
    .returning();
  const newResident = await createResident(api, { estateId, unitId: unit.id, name: 'Lee Hui Min' });
  const listDoorNames = async (account) => (await listDoors(api, account)).map((door) => door.name);

  expect(await listDoorNames(newResident)).toEqual(['Main gate', 'Lobby']);
  expect(await listDoorNames(block14Resident)).toEqual(['Main gate', 'Lobby']);
  expect(await listDoorNames(owner)).toEqual(['Main gate', 'Lift']);
  expect(await listDoorNames(block12Resident)).toEqual(['Main gate']);
  expect(await openDoor(api, newResident, doors.lobby)).toEqual({ result: 'ok' });
  expect((await openDoor(api, block12Resident, doors.lift)).reason).toBe('door_not_allowed');
  expect(
    (await api.createClient(manager).get(`/manager/doors/${doors.lift.id}/grants`)).body,
  ).toEqual({
    isEstateWide: false,
    blocks: [],
    units: [{ id: owner.unitId, block: '12', number: '05-12' }],
    estateBlocks: ['12', '14', '16'],
  });
});

test("an unknown block or another estate's unit or door changes no grant", async () => {
  const [{ manager, owner, doors }, otherEstate] = await Promise.all([
    api.createEstate(),
    api.createEstate(),
  ]);

  expect((await replaceGrants(manager, doors.lobby, { blocks: ['99'] })).body.errors).toMatchObject(
    [{ path: 'blocks' }],
  );
  expect(
    (await replaceGrants(manager, doors.lobby, { unitIds: [otherEstate.owner.unitId] })).body
      .errors,
  ).toMatchObject([{ path: 'unitIds' }]);
  expect((await replaceGrants(otherEstate.manager, doors.lobby, {})).status).toBe(404);
  expect(await listDoors(api, owner)).toHaveLength(4);
});

test('removing a door revokes its reader, frees its name and keeps its history', async () => {
  const { manager, owner, doors } = await api.createEstate();
  const client = api.createClient(manager);
  await openDoor(api, owner, doors.sideGate);

  expect((await client.delete(`/manager/doors/${doors.sideGate.id}`)).status).toBe(204);

  expect((await openDoor(api, owner, doors.sideGate)).status).toBe(404);
  expect((await api.createClient(doors.sideGate.readerToken).get('/doors')).status).toBe(401);
  expect((await client.get('/manager/doors')).body.items).toHaveLength(3);
  expect((await client.post('/manager/doors', { ...GYM, name: 'Side gate' })).status).toBe(201);
  expect((await api.createClient(owner).get('/activity')).body.items).toMatchObject([
    { door: { name: 'Side gate' } },
  ]);
});
