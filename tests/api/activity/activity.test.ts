import { Database } from '@serambi/api/common/database/database';
import { EventBus } from '@serambi/api/common/events/event-bus';
import { accessEvents } from '@serambi/api/modules/doors/access-events.tables';
import { guardLogs } from '@serambi/api/modules/guard-logs/guard-logs.tables';
import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { listAccessEvents, openDoor } from '../doors/door-helpers';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

async function listActivity(account, query = '') {
  return (await api.createClient(account).get(`/activity?${query}`)).body;
}

function insertGuardLogs({ estateId, owner, guard }, rowCount) {
  const row = {
    estateId,
    unitId: owner.unitId,
    staffId: guard.id,
    type: 'delivery',
    note: 'Two boxes',
    at: api.clock.now(),
  };
  return api.db.insert(guardLogs).values(Array(rowCount).fill(row));
}

function dispatchEvent(name, event) {
  return api.application
    .get(Database)
    .runTransaction((tx) => api.application.get(EventBus).dispatch(tx, name, event));
}

test('openings, pass uses and guard logs merge newest first, and filter by type', async () => {
  const estate = await api.createEstate();
  const { owner, tenant, doors } = estate;
  api.clock.freezeAt();
  const startsAt = api.clock.now();
  const { body: pass } = await api.createClient(owner).post('/passes', {
    visitorName: '陈伟明',
    startsAt,
    endsAt: new Date(startsAt.getTime() + HOUR_MS),
    maxEntries: 5,
    doorIds: [doors.sideGate.id],
  });
  const scanPass = () =>
    api
      .createClient(doors.sideGate.readerToken)
      .post('/hardware/scans', { scanId: crypto.randomUUID(), code: pass.code });
  for (const runStep of [
    () => openDoor(api, owner, doors.lift),
    scanPass,
    scanPass,
    () => insertGuardLogs(estate, 1),
  ]) {
    api.clock.advanceBy(1000);
    await runStep();
  }

  const { items, nextCursor } = await listActivity(tenant);

  expect(nextCursor).toBeNull();
  expect(items).toMatchObject([
    {
      type: 'guard_log',
      logType: 'delivery',
      note: 'Two boxes',
      at: api.clock.now().toISOString(),
    },
    {
      type: 'pass',
      method: 'pass',
      result: 'ok',
      door: { name: 'Side gate' },
      pass: { id: pass.id, visitorName: '陈伟明' },
    },
    {
      type: 'door',
      method: 'app',
      result: 'ok',
      door: { name: 'Lift', kind: 'lift' },
      resident: { name: owner.name },
    },
  ]);
  for (const item of items) {
    expect((await listActivity(tenant, `type=${item.type}`)).items).toEqual([item]);
    expect((await api.createClient(tenant).get(`/activity/${item.id}`)).body).toEqual(item);
  }
  expect((await listActivity(tenant, 'type=call')).items).toEqual([]);
});

test('65 mixed events at one instant page as 30, 30 and 5', async () => {
  const estate = await api.createEstate();
  const { estateId, owner, doors } = estate;
  api.clock.freezeAt();
  const event = {
    estateId,
    unitId: owner.unitId,
    doorId: doors.lobby.id,
    result: 'ok',
    at: api.clock.now(),
  };
  await api.db
    .insert(accessEvents)
    .values(['app', 'widget', 'pass'].flatMap((method) => Array(15).fill({ ...event, method })));
  await insertGuardLogs(estate, 20);

  const pages = [await listActivity(owner)];
  api.clock.advanceBy(1);
  await openDoor(api, owner, doors.lobby);
  while (pages.at(-1).nextCursor)
    pages.push(await listActivity(owner, `cursor=${pages.at(-1).nextCursor}`));

  expect(pages.map((page) => page.items.length)).toEqual([30, 30, 5]);
  expect(new Set(pages.flatMap((page) => page.items.map((item) => item.id))).size).toBe(65);
});

test('a new tenant and another unit see nothing of the history', async () => {
  const estate = await api.createEstate();
  const { estateId, owner, neighbors, doors } = estate;
  await openDoor(api, owner, doors.lobby);
  await insertGuardLogs(estate, 1);
  const { items: earlierItems } = await listActivity(owner);
  expect(earlierItems).toHaveLength(2);
  api.clock.advanceBy(1);
  const newTenant = await createResident(api, {
    estateId,
    unitId: owner.unitId,
    name: 'Lee Hui Min',
    role: 'tenant',
  });

  for (const account of [newTenant, neighbors[0]]) {
    expect((await listActivity(account)).items).toEqual([]);
    for (const { id } of earlierItems) {
      expect((await api.createClient(account).get(`/activity/${id}`)).status).toBe(404);
    }
  }
  await openDoor(api, owner, doors.lift);
  expect((await listActivity(newTenant)).items).toMatchObject([{ door: { name: 'Lift' } }]);
});

test("the household sees an applicant's refused attempt without the name that they typed", async () => {
  const { estateId, owner, doors } = await api.createEstate();
  const applicant = await createResident(api, {
    estateId,
    unitId: owner.unitId,
    name: 'Aaron Koh',
    status: 'pending',
    unitJoinedAt: null,
  });

  await openDoor(api, applicant, doors.mainGate);

  expect((await listActivity(owner)).items).toMatchObject([
    { result: 'denied', reason: 'resident_not_approved', resident: null },
  ]);
});

test.each(['type', 'cursor'])('an invalid %s is a 400 that names it', async (path) => {
  const { owner } = await api.createEstate();

  expect(await listActivity(owner, `${path}=unknown`)).toMatchObject({
    status: 400,
    errors: [{ path }],
  });
});

test("a resident's own openings are exported, and anonymised by a purge", async () => {
  const { estateId, owner, tenant, doors } = await api.createEstate();
  await openDoor(api, owner, doors.lobby);
  await openDoor(api, tenant, doors.lift);
  const sections = new Map();

  await dispatchEvent('resident.exporting', {
    residentId: tenant.id,
    addSection: (name, data) => sections.set(name, data),
  });
  await dispatchEvent('resident.purging', { estateId, residentId: tenant.id });

  expect(sections.get('doorOpenings')).toMatchObject([
    { door: 'Lift', method: 'app', result: 'ok' },
  ]);
  expect(await listAccessEvents(api, estateId)).toMatchObject([
    { residentId: owner.id },
    { residentId: null },
  ]);
});

test('access events are deleted after 12 months', async () => {
  const { estateId, owner, doors } = await api.createEstate();
  await openDoor(api, owner, doors.lobby);

  await api.advanceTime(364 * DAY_MS);
  await openDoor(api, owner, doors.lift);
  expect(await listAccessEvents(api, estateId)).toHaveLength(2);

  await api.advanceTime(3 * DAY_MS);
  expect(await listAccessEvents(api, estateId)).toMatchObject([{ doorId: doors.lift.id }]);
});
