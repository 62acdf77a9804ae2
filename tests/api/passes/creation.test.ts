import { randomUUID } from 'node:crypto';
import { doors } from '@serambi/api/modules/doors/doors.tables';
import { PassCredentials } from '@serambi/api/modules/passes/pass-credentials';
import { passes } from '@serambi/api/modules/passes/passes.tables';
import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { UNUSUAL_NAMES } from '../../support/pass-inputs';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { createPassScenario, listVisitorNames } from './pass-scenario';

const api = await startTestApi();

test('a new pass has three separate credentials, none of them stored as plain text', async () => {
  const { createPass, getPass, owner } = await createPassScenario(api);
  const pass = await createPass({
    visitorName: '  Aunty Mei ',
    plate: 'sba 1234-g',
    maxEntries: 3,
  });

  expect(pass).toMatchObject({
    kind: 'guest',
    visitorName: 'Aunty Mei',
    plate: 'SBA1234G',
    status: 'active',
    usedEntries: 0,
    maxEntries: 3,
    code: expect.stringMatching(/^VP1[0-9A-F]{32}$/),
    shortCode: expect.stringMatching(/^\d{8}$/),
    url: expect.stringMatching(/\/p\/[0-9a-f]{32}$/),
    creatorName: 'Tan Wei Ling',
    canEdit: true,
    canRevoke: true,
  });
  expect(await getPass(pass)).toEqual(pass);
  const linkToken = pass.url.slice(-32);
  expect(pass.code).not.toContain(linkToken.toUpperCase());
  const storedText = JSON.stringify(
    await api.db.select().from(passes).where(eq(passes.id, pass.id)),
  );
  const listText = JSON.stringify(await listAllItems(owner, '/passes'));
  for (const secret of [pass.code, pass.shortCode, linkToken]) {
    expect(storedText + listText).not.toContain(secret);
  }
});

test('values at each limit are accepted, and values past it name their field', async () => {
  const { owner, buildPassInput, createPass, getTimestamp } = await createPassScenario(api);
  const buildWindow = (startMs, endMs) => ({
    startsAt: getTimestamp(startMs),
    endsAt: getTimestamp(endMs),
  });
  await createPass(buildWindow(0, 168 * HOUR_MS));
  await createPass(buildWindow(90 * DAY_MS, 91 * DAY_MS));
  await createPass({ ...buildWindow(-HOUR_MS, 1), maxEntries: 20 });

  const cases = [
    [buildWindow(0, 168 * HOUR_MS + 1000), 'endsAt', 'pass_too_long'],
    [buildWindow(HOUR_MS, HOUR_MS), 'endsAt', 'end_before_start'],
    [buildWindow(-HOUR_MS, 0), 'endsAt', 'end_in_past'],
    [buildWindow(90 * DAY_MS + 1, 91 * DAY_MS), 'startsAt', 'start_too_far'],
    [{ startsAt: '2027-01-09T09:00' }, 'startsAt', 'invalid'],
    [{ visitorName: '   ' }, 'visitorName', 'required'],
    [{ visitorName: undefined }, 'visitorName', 'required'],
    [{ visitorName: 'W'.repeat(81) }, 'visitorName', 'too_long'],
    [{ visitorName: 'Mei\0' }, 'visitorName', 'invalid_character'],
    [{ maxEntries: 0 }, 'maxEntries', 'too_small'],
    [{ maxEntries: 21 }, 'maxEntries', 'too_big'],
    [{ maxEntries: 1.5 }, 'maxEntries', 'invalid'],
    [{ plate: 'SBA<1234>' }, 'plate', 'invalid_plate'],
    [{ doorIds: [] }, 'doorIds', 'door_required'],
    [{ doorIds: [randomUUID()] }, 'doorIds', 'door_not_allowed'],
  ];
  for (const [overrides, path, code] of cases) {
    const { body } = await owner.post('/passes', buildPassInput(overrides));
    expect(body, JSON.stringify(overrides)).toMatchObject({
      status: 400,
      errors: [{ path, code }],
    });
  }
  expect(await listAllItems(owner, '/passes')).toHaveLength(3);
});

test('names are kept as typed, a doubtful plate is saved, and times are stored in UTC', async () => {
  const { createPass, owner } = await createPassScenario(api);
  for (const visitorName of UNUSUAL_NAMES) {
    expect(await createPass({ visitorName })).toMatchObject({ visitorName });
    expect(await listVisitorNames(owner, '/passes', { q: visitorName })).toEqual([visitorName]);
  }
  const window = { startsAt: '2027-01-09T09:00:00+08:00', endsAt: '2027-01-08T19:00:00-08:00' };
  expect(await createPass({ ...window, plate: 'SAB 4567 C' })).toMatchObject({
    startsAt: '2027-01-09T01:00:00.000Z',
    endsAt: '2027-01-09T03:00:00.000Z',
    plate: 'SAB4567C',
    status: 'scheduled',
  });
  expect(await createPass({ kind: 'delivery', visitorName: undefined, plate: '' })).toMatchObject({
    kind: 'delivery',
    visitorName: null,
    plate: null,
  });
});

test('a pass has only doors that are open to visitors, or none where guards admit', async () => {
  const other = await createPassScenario(api);
  const { estate, owner, buildPassInput, createPass } = await createPassScenario(api);
  const closeToVisitors = (filter) =>
    api.db.update(doors).set({ isVisitorAccessible: false }).where(filter);
  await closeToVisitors(eq(doors.id, estate.doors.sideGate.id));

  for (const door of [estate.doors.sideGate, other.estate.doors.mainGate]) {
    const { body } = await owner.post('/passes', buildPassInput({ doorIds: [door.id] }));
    expect(body.errors).toEqual([{ path: 'doorIds', code: 'door_not_allowed' }]);
  }
  expect((await owner.get('/passes/overview')).body.doors).toHaveLength(3);

  await closeToVisitors(eq(doors.estateId, estate.estateId));
  expect((await createPass({ doorIds: [] })).doorIds).toEqual([]);
});

test('one request sent five times with one Idempotency-Key creates one pass, party or series', async () => {
  const { estate, owner, buildPassInput, buildGroupInput, buildSeriesInput } =
    await createPassScenario(api);
  const inputs = {
    '/passes': buildPassInput(),
    '/pass-groups': buildGroupInput(),
    '/pass-series': buildSeriesInput(),
  };
  for (const [path, input] of Object.entries(inputs)) {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => owner.post(path, input, { 'idempotency-key': 'one' })),
    );
    for (const response of responses)
      expect(response).toMatchObject({ status: 201, body: responses[0].body });
  }
  expect(await api.db.$count(passes, eq(passes.estateId, estate.estateId))).toBe(1 + 3 + 1);
});

test('concurrent requests cannot take a unit past 200 open passes', async () => {
  const { owner, neighbor, buildPassInput, buildGroupInput, createPass, createGroup, scanPass } =
    await createPassScenario(api);
  const sendRepeatedRequest = () =>
    owner.post('/passes', buildPassInput(), { 'idempotency-key': 'first' });
  const { body: firstPass } = await sendRepeatedRequest();
  for (const guestCount of [50, 50, 50, 44])
    await createGroup({ guestNames: Array(guestCount).fill('Guest') });

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => owner.post('/passes', buildPassInput())),
  );

  const refusal = { status: 409, code: 'pass_limit_reached', limit: 200 };
  expect(responses.filter(({ status }) => status !== 201).map(({ body }) => body)).toMatchObject(
    Array(15).fill(refusal),
  );
  expect((await owner.post('/pass-groups', buildGroupInput())).body).toMatchObject(refusal);
  expect((await sendRepeatedRequest()).body.id).toBe(firstPass.id);
  await createPass({}, neighbor);

  await scanPass('mainGate', firstPass);
  api.clock.advanceBy(HOUR_MS);
  await createPass();
  expect((await owner.patch(`/passes/${firstPass.id}`, { maxEntries: 2 })).body).toMatchObject(
    refusal,
  );
});

test('a short code that is already in use is replaced', async () => {
  const { estate, createPass, guard } = await createPassScenario(api);
  const credentials = api.application.get(PassCredentials);
  const shortCodeHash = credentials.hashShortCode(estate.estateId, (await createPass()).shortCode);
  const collidingColumns = { ...credentials.generateColumns(estate.estateId), shortCodeHash };
  const generateColumns = vi
    .spyOn(credentials, 'generateColumns')
    .mockReturnValueOnce(collidingColumns);

  const pass = await createPass();

  expect(generateColumns).toHaveBeenCalledTimes(2);
  expect(
    (await guard.post('/guard/passes/lookup', { query: pass.shortCode })).body.items,
  ).toMatchObject([{ id: pass.id }]);
});
