import { HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { createPassScenario, listVisitorNames } from './pass-scenario';

const api = await startTestApi();

test('each pass is under one tab, and a used-up pass stays active during its visit', async () => {
  const { owner, neighbor, createPass, createGroup, createSeries, scanPass, getTimestamp } =
    await createPassScenario(api);
  const listTab = async (tab) =>
    (await listAllItems(owner, '/passes', { tab }))
      .map((item) => `${item.visitorName}: ${item.status}`)
      .sort();
  await createPass({ visitorName: 'Plumber', endsAt: getTimestamp(MINUTE_MS) });
  await createPass({ visitorName: 'Grandpa', startsAt: getTimestamp(HOUR_MS) });
  await scanPass('mainGate', await createPass());
  await owner.post(`/passes/${(await createPass({ visitorName: 'Agent' })).id}/revoke`);
  await createGroup();
  await createSeries();
  await createPass({ visitorName: 'Next door' }, neighbor);
  api.clock.advanceBy(MINUTE_MS);

  expect(await listTab('active')).toEqual(['Aunty Mei: used_up', 'Birthday dinner: active']);
  expect(await listTab('upcoming')).toEqual(['Grandpa: scheduled', 'Night nurse: scheduled']);
  expect(await listTab('expired')).toEqual(['Agent: revoked', 'Plumber: expired']);
  expect((await owner.get('/passes/overview')).body).toMatchObject({
    activeCount: 2,
    upcomingCount: 2,
  });

  api.clock.advanceBy(14 * MINUTE_MS);
  expect(await listVisitorNames(owner, '/passes', { tab: 'expired' })).toEqual([
    'Aunty Mei',
    'Plumber',
    'Agent',
  ]);
});

test('pages hold every pass and party once, also when their times are equal', async () => {
  const { owner, createPass, createGroup, getTimestamp } = await createPassScenario(api);
  const created = await Promise.all(
    Array.from({ length: 70 }, (_, index) =>
      (index % 7 ? createPass : createGroup)({
        startsAt: getTimestamp((1 + (index % 3)) * HOUR_MS),
      }),
    ),
  );
  const getSorted = (items, field) => items.map((item) => item[field]).sort();

  const upcomingItems = await listAllItems(owner, '/passes', { tab: 'upcoming' });
  expect(upcomingItems.map((item) => item.startsAt)).toEqual(getSorted(created, 'startsAt'));
  expect((await owner.get('/passes')).body.items).toHaveLength(30);
  for (const query of [{ tab: 'upcoming' }, { tab: 'active' }, { tab: 'expired' }, {}]) {
    expect(getSorted(await listAllItems(owner, '/passes', query), 'id')).toEqual(
      getSorted(created, 'id'),
    );
    api.clock.advanceBy(3 * HOUR_MS);
  }
});

test('search finds the start of any word, a plate, and a party by title or guest', async () => {
  const { owner, createPass, createGroup } = await createPassScenario(api);
  await createPass({ plate: 'SBA1234G' });
  for (const visitorName of ['陈伟明', 'Zoë O’Brien', 'முருகன்']) await createPass({ visitorName });
  await createGroup();
  const cases = {
    'Aunty Mei': ['MEI', 'mei aun', 'sba 1234 g', '1234'],
    陈伟明: ['陈', '伟明'],
    'Zoë O’Brien': ['zoe', "o'brien"],
    முருகன்: ['முரு'],
    'Birthday dinner': ['dinner', 'siti'],
  };

  for (const [expectedName, queries] of Object.entries(cases)) {
    for (const q of queries)
      expect(await listVisitorNames(owner, '/passes', { q }), q).toEqual([expectedName]);
  }
  for (const q of ['%', "') | !('x", '\\', 'mei siti'])
    expect(await listVisitorNames(owner, '/passes', { q }), q).toEqual([]);
});

test('recent visitors are the resident’s own past guests, each once', async () => {
  const { owner, tenant, createPass } = await createPassScenario(api);
  for (const input of [
    { visitorName: 'grandpa' },
    { visitorName: 'Plumber' },
    { visitorName: 'Grandpa', plate: 'E115B' },
    {},
  ]) {
    await createPass(input);
    await createPass({ visitorName: 'Tenant’s friend' }, tenant);
    api.clock.advanceBy(5 * HOUR_MS);
  }
  await createPass();

  expect((await owner.get('/passes/overview')).body.recentVisitors).toEqual([
    { visitorName: 'Grandpa', plate: 'E115B' },
    { visitorName: 'Plumber', plate: null },
  ]);
});
