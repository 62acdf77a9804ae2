import { randomUUID } from 'node:crypto';
import { estates } from '@serambi/api/modules/estates/estates.tables';
import { expect, test } from 'vitest';
import { createResident, createStaffAccount } from '../../../dev/fixtures/accounts';
import { insertAccessEvents, insertGuardLogs } from '../logs/log-rows';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

async function listDoneSteps(manager) {
  const { body } = await api.createClient(manager).get('/manager/dashboard');
  return Object.keys(body.setup).filter((step) => body.setup[step]);
}

test('set-up progress follows the manager’s own estate', async () => {
  expect(await listDoneSteps((await api.createEstate()).manager)).toHaveLength(6);
  const [{ id: estateId }] = await api.db
    .insert(estates)
    .values({ name: 'New', address: '1 Road', enabledFeatures: ['access'], createdAt: new Date() })
    .returning();
  const manager = await createStaffAccount(api, { estateId, name: 'Mei', role: 'manager' });
  expect(await listDoneSteps(manager)).toEqual([]);

  const client = api.createClient(manager);
  await client.post('/manager/units', { block: '1', number: '01-01' });
  await client.post('/manager/doors', {
    name: 'Gate',
    kind: 'gate',
    isPerimeter: true,
    isVisitorAccessible: true,
  });

  expect(await listDoneSteps(manager)).toEqual(['hasUnits', 'hasDoors']);
});

test('entries are counted by Singapore date, and a visit counts once', async () => {
  const estate = await api.createEstate();
  api.clock.freezeAt(new Date('2027-01-09T00:30:00+08:00'));
  const visit = { method: 'pass', visitId: randomUUID() };
  await insertAccessEvents(api, estate, [
    { at: new Date('2026-12-26T23:59:59+08:00') },
    { at: new Date('2027-01-08T23:59:59+08:00') },
    { at: new Date('2027-01-09T00:00:00+08:00') },
    { method: 'widget' },
    { method: 'call', callId: randomUUID() },
    visit,
    { ...visit, doorId: estate.doors.lobby.id },
    { ...visit, result: 'denied', reason: 'duplicate_scan' },
    { method: 'pass', result: 'denied', reason: 'expired' },
    { result: 'offline', reason: 'agent_absent' },
  ]);
  await insertGuardLogs(api, estate, ['Parcel']);

  const { days } = (await api.createClient(estate.manager).get('/manager/dashboard')).body;

  expect(days).toHaveLength(14);
  expect(days[0]).toMatchObject({ date: '2026-12-27', residentCount: 0 });
  expect(days.slice(-2)).toEqual([
    { date: '2027-01-08', residentCount: 1, visitorCount: 0, deniedCount: 0, guardLogCount: 0 },
    { date: '2027-01-09', residentCount: 2, visitorCount: 2, deniedCount: 1, guardLogCount: 1 },
  ]);
});

test('attention lists approvals, offline doors, reports and deletions of one estate', async () => {
  const [estate, otherEstate] = await Promise.all([api.createEstate(), api.createEstate()]);
  const { estateId, owner, neighbors, doors } = estate;
  const manager = api.createClient(estate.manager);
  await createResident(api, { estateId, unitId: owner.unitId, name: 'Aaron', status: 'pending' });
  const withdrawn = await createResident(api, {
    estateId,
    unitId: owner.unitId,
    name: 'Ben',
    status: 'pending',
  });
  await api.createClient(withdrawn).post('/deletion');
  await manager.patch(`/manager/doors/${doors.lift.id}`, { isMarkedOffline: true });
  const [author, reporter] = neighbors.map((neighbor) => api.createClient(neighbor));
  await author.put('/community/membership', { displayName: 'Priya', hasAcceptedRules: true });
  await reporter.put('/community/membership', { displayName: 'Farid', hasAcceptedRules: true });
  const { body: post } = await author.post('/community/posts', {
    type: 'discussion',
    body: 'Hello',
  });
  await reporter.post('/community/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
  });

  expect((await manager.get('/manager/attention')).body).toEqual({
    pendingResidentCount: 1,
    offlineDoors: [{ id: doors.lift.id, name: doors.lift.name }],
    openReportCount: 1,
    openDeletionRequestCount: 1,
  });
  expect((await api.createClient(otherEstate.manager).get('/manager/attention')).body).toEqual({
    pendingResidentCount: 0,
    offlineDoors: [],
    openReportCount: 0,
    openDeletionRequestCount: 0,
  });
});
