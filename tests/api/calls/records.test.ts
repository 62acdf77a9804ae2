import { calls } from '@serambi/api/modules/calls/calls.tables';
import { files } from '@serambi/api/modules/files/files.tables';
import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { createFileForm } from '../../support/http-client';
import { createImage } from '../support/photos';
import { startTestApi } from '../support/test-api';
import { createCallEstate, createPanel, listActivity } from './call-helpers';

const SNAPSHOT = await createImage().jpeg().toBuffer();

const api = await startTestApi();

function uploadSnapshot(panel, call, content = SNAPSHOT) {
  return panel.client.post(`/hardware/calls/${call.id}/snapshot`, createFileForm(content, 'blob'));
}

async function createAnsweredCall() {
  const context = await createCallEstate(api);
  const { owner, panel } = context;
  const call = await panel.startCall();
  expect((await uploadSnapshot(panel, call)).status).toBe(204);
  await owner.post(`/calls/${call.id}/answer`);
  await panel.endCall(call);
  const [{ snapshotId }] = await listActivity(owner);
  return { ...context, call, snapshotId };
}

test('a snapshot is for the household at the time of the call, and for managers', async () => {
  const { estate, manager, snapshotId } = await createAnsweredCall();
  const getStatus = async (account) =>
    (await api.createClient(account).get(`/files/${snapshotId}`)).status;
  api.clock.advanceBy(HOUR_MS);
  const unit = { estateId: estate.estateId, unitId: estate.owner.unitId };
  const newResident = await createResident(api, { ...unit, name: 'Next Tenant' });
  const applicant = await createResident(api, {
    ...unit,
    name: 'Aaron',
    status: 'pending',
    unitJoinedAt: null,
  });
  const otherManager = (await api.createEstate()).manager;

  for (const account of [estate.owner, estate.tenant, estate.manager]) {
    expect(await getStatus(account)).toBe(200);
  }
  await manager.post(`/manager/residents/${estate.tenant.id}/move-out`);
  for (const account of [
    estate.tenant,
    estate.neighbors[1],
    newResident,
    applicant,
    otherManager,
  ]) {
    expect(await getStatus(account)).toBe(404);
  }
});

test('only its own panel adds a call’s snapshot, once, even after hanging up', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const sidePanel = await createPanel(api, estate, estate.doors.sideGate);
  const call = await panel.startCall();
  expect((await sidePanel.client.post(`/hardware/calls/${call.id}/end`)).status).toBe(404);
  expect((await uploadSnapshot(sidePanel, call)).status).toBe(404);
  expect((await uploadSnapshot(panel, call, 'plain text')).body.code).toBe(
    'photo_format_unsupported',
  );

  await panel.endCall(call);
  await uploadSnapshot(panel, call);
  const [{ snapshotId }] = await listActivity(owner);
  expect(snapshotId).not.toBeNull();
  await uploadSnapshot(panel, call);
  expect(await listActivity(owner)).toMatchObject([{ snapshotId }]);
});

test('a snapshot is deleted after 30 days, and its call after 12 months', async () => {
  const { owner, snapshotId } = await createAnsweredCall();
  await api.advanceTime(29 * DAY_MS);
  expect((await owner.get(`/files/${snapshotId}`)).status).toBe(200);

  await api.advanceTime(DAY_MS);
  expect((await owner.get(`/files/${snapshotId}`)).status).toBe(404);
  await api.advanceTime(330 * DAY_MS);
  expect(await api.db.$count(files, eq(files.id, snapshotId))).toBe(0);
  expect(await listActivity(owner)).toMatchObject([{ outcome: 'answered', snapshotId: null }]);

  await api.advanceTime(7 * DAY_MS);
  expect(await listActivity(owner)).toEqual([]);
});

test('a resident’s calls are in their export, and are anonymised by their deletion', async () => {
  const { owner, tenant, call } = await createAnsweredCall();
  expect((await owner.get('/me/data-export')).body.answeredCalls).toMatchObject([
    { panel: 'Main gate panel', outcome: 'answered' },
  ]);
  expect((await tenant.get('/me/data-export')).body.answeredCalls).toEqual([]);

  await owner.post('/deletion');
  await api.advanceTime(30 * DAY_MS);
  expect(await api.db.select().from(calls).where(eq(calls.id, call.id))).toMatchObject([
    { outcome: 'answered', residentId: null, deviceId: null },
  ]);
});

test('the manager’s call log filters and exports', async () => {
  const { estate, manager, panel } = await createAnsweredCall();
  await panel.startCall();
  await (await createPanel(api, estate, estate.doors.sideGate)).startCall();
  const listEntries = async (query) =>
    (await manager.get(`/manager/logs/calls?${query}`)).body.items;

  expect(await listEntries('')).toHaveLength(2);
  expect(await listEntries('q=wei+ling')).toMatchObject([{ result: 'answered' }]);
  expect(await listEntries('result=missed')).toMatchObject([{ door: 'Side gate', detail: 'busy' }]);
  const lines = (await manager.get('/manager/logs/calls/export')).body.trim().split(/\r?\n/);
  expect(lines.map((line) => line.replaceAll('"', '').split(',').slice(1))).toEqual([
    ['Unit', 'Door', 'Outcome', 'Answered by', 'Note'],
    ['Blk 12 #05-12', 'Side gate', 'Missed', '', 'Unit was on another call'],
    ['Blk 12 #05-12', 'Main gate', 'Answered', 'Tan Wei Ling', ''],
  ]);
});
