import { guardLogs } from '@serambi/api/modules/guard-logs/guard-logs.tables';
import { DAY_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const DELIVERY = { block: 'Blk 12', unitNumber: '#5-12', type: 'delivery', note: 'Two parcels' };

test('a log reaches the unit once; muting stops its push and not its Activity entry', async () => {
  const { owner, tenant, neighbors, guard } = await api.createEstate();
  const devices = await Promise.all(
    [owner, tenant, neighbors[0]].map((account) => registerPushDevice(api, account)),
  );
  await api.createClient(tenant).put('/prefs', { visitorsDeliveries: false });
  const socket = await api.connectSocket(tenant);
  const sendLog = () =>
    api.createClient(guard).post('/guard/logs', DELIVERY, { 'idempotency-key': 'one' });

  const [{ body: log }, { body: repeatedLog }] = await Promise.all([sendLog(), sendLog()]);

  expect(log).toMatchObject({
    unit: { block: '12', number: '05-12' },
    note: 'Two parcels',
    guardName: guard.name,
  });
  expect(repeatedLog).toEqual(log);
  expect(await socket.waitForEvent('guardlog.created')).toEqual({ id: log.id, type: 'delivery' });
  expect(await Promise.all(devices.map((device) => device.listPushes()))).toMatchObject([
    [{ title: 'You have a delivery', data: { category: 'visitorsDeliveries', path: '/activity' } }],
    [],
    [],
  ]);
  expect((await api.createClient(tenant).get('/activity')).body.items).toMatchObject([
    { id: log.id },
  ]);
  expect((await api.createClient(neighbors[0]).get('/activity')).body.items).toEqual([]);
});

test('an unknown unit or a long note is refused by field', async () => {
  const guard = api.createClient((await api.createEstate()).guard);
  const cases = [
    ['block', '99', 'unknown_block'],
    ['unitNumber', '08-03', 'unknown_unit'],
    ['unitNumber', 'five', 'invalid_unit_number'],
    ['note', 'x'.repeat(201), 'too_long'],
  ];
  for (const [path, value, code] of cases) {
    expect(
      (await guard.post('/guard/logs', { ...DELIVERY, [path]: value })).body.errors,
    ).toMatchObject([{ path, code }]);
  }
  expect((await guard.get('/guard/logs')).body.items).toEqual([]);
});

test('guards see a log for a day; its note lasts 90 days and the entry 12 months', async () => {
  const guard = api.createClient((await api.createEstate()).guard);
  const { body: log } = await guard.post('/guard/logs', DELIVERY);
  const selectLog = () => api.db.select().from(guardLogs).where(eq(guardLogs.id, log.id));
  expect((await guard.get('/guard/logs')).body.items).toEqual([log]);

  await api.advanceTime(DAY_MS + 1000);
  expect((await guard.get('/guard/logs')).body.items).toEqual([]);
  expect(await selectLog()).toMatchObject([{ note: 'Two parcels' }]);
  await api.advanceTime(89 * DAY_MS);
  expect(await selectLog()).toMatchObject([{ note: '' }]);
  await api.advanceTime(277 * DAY_MS);
  expect(await selectLog()).toEqual([]);
});

test("a purge clears the unit's notes from that residency, and keeps later ones", async () => {
  const estate = await api.createEstate();
  const guard = api.createClient(estate.guard);
  await guard.post('/guard/logs', DELIVERY);
  await guard.post('/guard/logs', {
    ...DELIVERY,
    block: '14',
    unitNumber: '08-03',
    note: 'Another unit',
  });
  await api.createClient(estate.tenant).post('/deletion');
  api.clock.advanceBy(DAY_MS);
  await guard.post('/guard/logs', { ...DELIVERY, note: 'Later' });

  await api.advanceTime(29 * DAY_MS);

  const rows = await api.db
    .select()
    .from(guardLogs)
    .where(eq(guardLogs.estateId, estate.estateId))
    .orderBy(guardLogs.at);
  expect(rows.map((row) => row.note)).toEqual(['', 'Another unit', 'Later']);
});
