import { DAY_MS, HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { buildDenial, createPassScenario, listVisitorNames } from './pass-scenario';

const api = await startTestApi({ config: { rateLimitMultiplier: 1 } });
const lookUpPasses = async (guard, query) =>
  (await guard.post('/guard/passes/lookup', { query })).body;

test('a guard finds a pass by code, short code, name, unit or plate, and nothing is counted', async () => {
  const { estate, guard, neighbor, createPass, getPass, countEvents } =
    await createPassScenario(api);
  const pass = await createPass({ plate: 'SBA1234G' });
  await createPass({ visitorName: 'Plumber' }, neighbor);
  const spacedShortCode = pass.shortCode.replace(/^..../, '$& ');

  for (const query of [
    pass.code.toLowerCase(),
    spacedShortCode,
    'mei',
    '#5-12',
    'Blk 12 05-12',
    '12-05-12',
    '12/5-12',
    '0512',
    '12 #0512',
    'sba 1234 g',
  ]) {
    const { items } = await lookUpPasses(guard, query);
    expect(items, query).toMatchObject([
      { id: pass.id, unit: { block: '12', number: '05-12' }, denialReason: null },
    ]);
    for (const secret of [
      pass.code,
      pass.shortCode,
      pass.url,
      estate.owner.mobile,
      estate.owner.email,
    ]) {
      expect(JSON.stringify(items)).not.toContain(secret);
    }
  }
  expect(await getPass(pass)).toEqual(pass);
  expect(await countEvents()).toBe(0);
});

test('a plate and a unit with the same digits are not confused', async () => {
  const { estate, guard, createPass } = await createPassScenario(api);
  const platePass = await createPass({ plate: 'SBA1107G' });
  const unitPass = await createPass({}, api.createClient(estate.neighbors[1]));

  for (const query of ['#1107', '11-07', '12 1107'])
    expect((await lookUpPasses(guard, query)).items, query).toMatchObject([{ id: unitPass.id }]);
  for (const query of ['1107', '１１０７'])
    expect((await lookUpPasses(guard, query)).items, query).toMatchObject([{ id: platePass.id }]);
  expect((await lookUpPasses(guard, '512')).items).toEqual([]);
});

test('a search covers today only, while a code explains a pass of any day', async () => {
  const { guard, createPass, getTimestamp } = await createPassScenario(api);
  const pastPass = await createPass();
  const futurePass = await createPass({
    startsAt: getTimestamp(2 * DAY_MS),
    endsAt: getTimestamp(3 * DAY_MS),
  });
  api.clock.advanceBy(DAY_MS);

  expect((await lookUpPasses(guard, 'mei')).items).toEqual([]);
  expect((await lookUpPasses(guard, pastPass.code)).items).toMatchObject([
    { denialReason: 'expired' },
  ]);
  expect((await lookUpPasses(guard, futurePass.shortCode)).items).toMatchObject([
    { denialReason: 'not_started' },
  ]);
});

test('another estate’s gate, guard and manager learn nothing about a pass', async () => {
  const { owner, createPass, getPass } = await createPassScenario(api);
  const pass = await createPass();
  const { guard, manager, scanPass } = await createPassScenario(api);

  expect(await scanPass('mainGate', pass)).toEqual(buildDenial('unknown_code'));
  for (const query of [pass.code, pass.shortCode, 'mei', '05-12'])
    expect((await lookUpPasses(guard, query)).items).toEqual([]);
  expect(await listAllItems(guard, '/guard/passes')).toEqual([]);
  expect(await listAllItems(manager, '/manager/passes')).toEqual([]);
  const responses = await Promise.all([
    guard.get(`/guard/passes/${pass.id}`),
    guard.post(`/guard/passes/${pass.id}/admit`),
    manager.get(`/manager/passes/${pass.id}`),
    manager.get(`/manager/passes/${pass.id}/history`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await getPass(pass)).toEqual(pass);
  expect(await listAllItems(owner, `/passes/${pass.id}/history`)).toEqual([]);
});

test('20 unknown short codes pause short code lookups, and right ones do not count', async () => {
  const { guard, createPass } = await createPassScenario(api);
  const pass = await createPass();
  const unknownCode = pass.shortCode.replace(/^./, (digit) => (digit === '1' ? '2' : '1'));

  for (let missCount = 0; missCount < 20; missCount++) {
    expect((await lookUpPasses(guard, pass.shortCode)).items).toHaveLength(1);
    expect((await lookUpPasses(guard, unknownCode)).items).toEqual([]);
  }

  expect((await lookUpPasses(guard, pass.shortCode)).code).toBe('rate_limited');
  expect((await lookUpPasses(guard, pass.code)).items).toHaveLength(1);
});

test('expected visitors are today’s open passes and occurrences, ending soonest first', async () => {
  const { owner, guard, createPass, createGroup, createSeries, getTimestamp } =
    await createPassScenario(api);
  const thursdayLesson = { weekdays: [4], startTime: '20:00', endTime: '21:00' };
  await createGroup({ guestNames: Array(40).fill('Guest') });
  await createSeries({ visitorName: 'Piano teacher', ...thursdayLesson });
  await createSeries({ weekdays: [4] });
  await createPass({ visitorName: 'Courier', endsAt: getTimestamp(HOUR_MS) });

  await createSeries({ visitorName: 'On Fridays' });
  await owner.patch(`/pass-series/${(await createSeries(thursdayLesson)).id}`, { isPaused: true });
  await owner.post(`/passes/${(await createPass()).id}/revoke`);
  await createPass({ startsAt: '2027-01-08T00:00:00+08:00', endsAt: getTimestamp(DAY_MS) });

  expect(await listVisitorNames(guard, '/guard/passes')).toEqual([
    'Courier',
    'Piano teacher',
    ...Array(40).fill('Guest'),
    'Night nurse',
  ]);
});

test('a manager lists, filters and searches every pass, without its credentials', async () => {
  const { estate, manager, neighbor, createPass, getTimestamp } = await createPassScenario(api);
  await createPass({ visitorName: 'Plumber', endsAt: getTimestamp(MINUTE_MS) }, neighbor);
  api.clock.advanceBy(DAY_MS);
  const pass = await createPass({ doorIds: [estate.doors.mainGate.id] });
  const listNames = (query) => listVisitorNames(manager, '/manager/passes', query);

  expect(await listNames({})).toEqual(['Aunty Mei', 'Plumber']);
  expect(await listNames({ tab: 'active' })).toEqual(['Aunty Mei']);
  expect(await listNames({ q: 'plumb' })).toEqual(['Plumber']);
  expect(await listNames({ q: '14 #08-03' })).toEqual(['Plumber']);
  const { body } = await manager.get(`/manager/passes/${pass.id}`);
  expect(body).toMatchObject({ creatorName: 'Tan Wei Ling', doorNames: ['Main gate'] });
  for (const field of ['code', 'shortCode', 'url']) expect(body).not.toHaveProperty(field);
});

test('a manager’s search pages through every match once', async () => {
  const { manager, createPass, createGroup } = await createPassScenario(api);
  await createPass();
  const { guests } = await createGroup({ guestNames: Array(45).fill('Guest') });

  const items = await listAllItems(manager, '/manager/passes', { q: 'birthday', tab: 'active' });

  expect(items.map(({ id }) => id).sort()).toEqual(guests.map(({ id }) => id).sort());
});

test('a guard finds nameless delivery passes by the label that the list shows', async () => {
  const { guard, createPass } = await createPassScenario(api);
  await createPass();
  const { id } = await createPass({ kind: 'delivery', visitorName: undefined });

  expect((await lookUpPasses(guard, 'Delivery')).items).toMatchObject([{ id }]);
});
