import { expect, test } from 'vitest';
import { createFileForm } from '../../support/http-client';
import { listAuditDescriptions } from '../support/audit';
import { createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { getProfile, registerResident } = createSignInDriver(api);

test('a manager adds, edits and deletes a unit, but not one that has residents', async () => {
  const { manager, owner } = await api.createEstate();
  const client = api.createClient(manager);
  const takenAddress = { block: '12', number: '5-12' };
  const expectedErrors = [{ path: 'number', code: 'unit_exists' }];

  const { body: unit } = await client.post('/manager/units', { block: 'Blk 12a', number: '#5-12' });
  const path = `/manager/units/${unit.id}`;

  expect(unit).toMatchObject({
    block: '12A',
    number: '05-12',
    accessStatus: 'active',
    residentNames: [],
  });
  expect((await client.post('/manager/units', takenAddress)).body.errors).toEqual(expectedErrors);
  expect((await client.patch(path, takenAddress)).body.errors).toEqual(expectedErrors);
  expect((await client.patch(path, { block: '12A', number: '6-1' })).body.number).toBe('06-01');
  expect((await client.delete(path)).status).toBe(204);
  expect((await client.delete(`/manager/units/${owner.unitId}`)).body.code).toBe('unit_in_use');
  expect(await listAuditDescriptions(api, manager)).toEqual([
    'Added Blk 12A #05-12',
    'Changed Blk 12A #05-12 to Blk 12A #06-01',
    'Deleted Blk 12A #06-01',
  ]);
});

test('units page in address order, and can be searched', async () => {
  const client = api.createClient((await api.createEstate()).manager);
  const numbers = Array.from({ length: 32 }, (_, index) => `01-${90 + index}`);
  const csv = ['block,unit', 'A,01-01', ...numbers.map((number) => `2,${number}`)].join('\n');
  await client.post('/manager/unit-imports', createFileForm(csv, 'units.csv'));
  const listUnits = async (query) =>
    (await client.get(`/manager/units?${new URLSearchParams(query)}`)).body;

  const first = await listUnits({});
  const second = await listUnits({ cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual([
    ...numbers,
    '05-12',
    '11-07',
    '08-03',
    '03-01',
    '01-01',
  ]);
  expect(await listUnits({ q: '12 #5-12' })).toMatchObject({
    items: [{ residentNames: ['Tan Wei Ling', 'Marcus Lim'] }],
    blocks: ['2', '12', '14', '16', 'A'],
    counts: { total: 37, occupied: 4, suspended: 0 },
  });
  expect((await listUnits({ block: '12' })).items).toHaveLength(2);
  expect((await listUnits({ status: 'suspended' })).items).toEqual([]);
});

test('a unit is found without its dash, and is not confused with a block', async () => {
  const client = api.createClient((await api.createEstate()).manager);
  await client.post('/manager/units', { block: '512', number: '01-01' });

  for (const [q, expectedNumbers] of [
    ['1107', ['11-07']],
    ['#1107', ['11-07']],
    ['Blk 12 1107', ['11-07']],
    ['14 1107', []],
    ['0512', ['05-12']],
    ['Unit 0512', ['05-12']],
    ['#512', ['05-12']],
    ['012', ['05-12', '11-07']],
    ['512', ['01-01']],
    ['Blk 512', ['01-01']],
  ]) {
    const { body } = await client.get(`/manager/units?${new URLSearchParams({ q })}`);
    expect(
      body.items.map(({ number }) => number),
      q,
    ).toEqual(expectedNumbers);
  }
});

test('a suspension stops doors live, and only the household learns its reason', async () => {
  const { estateId, manager, owner, doors } = await api.createEstate();
  const client = api.createClient(manager);
  const { waitForEvent } = await api.connectSocket(owner);
  const openGate = async () =>
    (await api.createClient(owner).post(`/doors/${doors.mainGate.id}/open`)).body;

  await client.post(`/manager/units/${owner.unitId}/suspend`, { reason: 'Fees overdue' });

  expect((await waitForEvent('resident.status')).unitAccessStatus).toBe('suspended');
  expect((await getProfile(owner)).unit).toMatchObject({
    accessStatus: 'suspended',
    suspensionReason: 'Fees overdue',
  });
  expect((await registerResident(estateId)).unit).toMatchObject({
    accessStatus: 'pending',
    suspensionReason: null,
  });
  expect((await openGate()).code).toBe('unit_inactive');
  await client.post(`/manager/units/${owner.unitId}/restore`);
  expect((await openGate()).result).toBe('ok');
  expect(await listAuditDescriptions(api, manager)).toEqual([
    'Suspended Blk 12 #05-12',
    'Restored Blk 12 #05-12',
  ]);
});

test('a unit of another estate is not found', async () => {
  const client = api.createClient((await api.createEstate()).manager);
  const path = `/manager/units/${(await api.createEstate()).owner.unitId}`;
  const responses = await Promise.all([
    client.patch(path, { block: '1', number: '01-01' }),
    client.post(`${path}/suspend`, { reason: 'No' }),
    client.post(`${path}/restore`),
    client.delete(path),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});
