import { randomUUID } from 'node:crypto';
import { doorGrants, doors } from '@serambi/api/modules/doors/doors.tables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createHardwareDevice } from '../../../dev/fixtures/doors';
import { listAllItems } from '../support/pagination';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import { ADMITTED, buildDenial, createPassScenario } from './pass-scenario';

const api = await startTestApi();

test('one entry is one visit: gate, lobby and lift, each once', async () => {
  const { owner, createPass, getPass, scanPass } = await createPassScenario(api);
  const pass = await createPass();
  const steps = [
    ['19:00:00', 'mainGate', ADMITTED],
    ['19:00:01', 'mainGate', buildDenial('used_up')],
    ['19:02:00', 'sideGate', buildDenial('used_up')],
    ['19:06:00', 'lobby', ADMITTED],
    ['19:07:00', 'lift', ADMITTED],
    ['19:08:00', 'lobby', buildDenial('used_up')],
  ];
  for (const [time, doorName, expectedOutcome] of steps) {
    api.clock.freezeAt(`2027-01-07T${time}+08:00`);
    expect(await scanPass(doorName, pass), `${time} ${doorName}`).toEqual(expectedOutcome);
    expect(await getPass(pass)).toMatchObject({ status: 'used_up', usedEntries: 1 });
  }

  const history = (await listAllItems(owner, `/passes/${pass.id}/history`)).reverse();
  expect(history).toMatchObject(steps.map(([, , outcome]) => outcome));
  const visitId = history[0].id;
  expect(history.map((attempt) => attempt.visitId)).toEqual([
    visitId,
    null,
    null,
    visitId,
    visitId,
    null,
  ]);
});

test('a visit opens interior doors for less than 15 minutes', async () => {
  const { createPass, scanPass } = await createPassScenario(api);
  const pass = await createPass();
  await scanPass('mainGate', pass);
  api.clock.advanceBy(15 * MINUTE_MS - 1);
  expect(await scanPass('lobby', pass)).toEqual(ADMITTED);
  api.clock.advanceBy(1);
  expect(await scanPass('lift', pass)).toEqual(buildDenial('used_up'));
});

test('a pass admits nobody 30 days early, a millisecond early, or at its end', async () => {
  const { guard, createPass, getPass, scanPass, getTimestamp, getPulseCount } =
    await createPassScenario(api);
  const pass = await createPass({
    startsAt: getTimestamp(30 * DAY_MS),
    endsAt: getTimestamp(30 * DAY_MS + HOUR_MS),
    maxEntries: 5,
  });

  expect(await scanPass('mainGate', pass)).toEqual(buildDenial('not_started'));
  expect((await guard.post(`/guard/passes/${pass.id}/admit`)).body).toMatchObject(
    buildDenial('not_started'),
  );
  api.clock.advanceBy(30 * DAY_MS - 1);
  expect(await scanPass('mainGate', pass)).toEqual(buildDenial('not_started'));
  expect(getPulseCount('mainGate')).toBe(0);
  api.clock.advanceBy(1);
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
  api.clock.advanceBy(HOUR_MS - 1);
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
  api.clock.advanceBy(1);
  expect(await scanPass('lobby', pass)).toEqual(buildDenial('expired'));
  expect(await getPass(pass)).toMatchObject({ status: 'expired', usedEntries: 2 });
});

test('a five-entry pass read every second for 7 s is one entry, one pulse and one push', async () => {
  const { estate, createPass, getPass, scanPass, getPulseCount } = await createPassScenario(api);
  const device = await registerPushDevice(api, estate.owner);
  const pass = await createPass({ maxEntries: 5 });

  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
  for (let second = 1; second <= 7; second++) {
    api.clock.advanceBy(1000);
    expect(await scanPass('mainGate', pass)).toEqual(buildDenial('duplicate_scan'));
  }

  expect((await getPass(pass)).usedEntries).toBe(1);
  expect(getPulseCount('mainGate')).toBe(1);
  expect(await device.listPushes()).toHaveLength(1);
  api.clock.advanceBy(3000);
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
});

test('doors, the unit and the feature are checked again at each scan', async () => {
  const { estate, createPass, scanPass, setUnitStatus, disableFeatures, countEvents } =
    await createPassScenario(api);
  const { mainGate, lobby, lift } = estate.doors;
  const pass = await createPass({ doorIds: [mainGate.id, lobby.id, lift.id], maxEntries: 5 });
  await api.db.delete(doorGrants).where(eq(doorGrants.doorId, lobby.id));
  await api.db.update(doors).set({ isVisitorAccessible: false }).where(eq(doors.id, lift.id));

  for (const doorName of ['sideGate', 'lobby', 'lift']) {
    expect(await scanPass(doorName, pass)).toEqual(buildDenial('door_not_allowed'));
  }
  await setUnitStatus('suspended');
  expect(await scanPass('mainGate', pass)).toEqual(buildDenial('unit_inactive'));
  await setUnitStatus('active');
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
  await disableFeatures();
  expect(await scanPass('mainGate', pass)).toEqual(buildDenial('feature_disabled'));
  expect(await countEvents()).toBe(6);
});

test('a reader accepts only the QR payload, in any case, and only in time', async () => {
  const { estate, createPass, scanPass, getTimestamp } = await createPassScenario(api);
  const pass = await createPass();

  for (const code of [pass.shortCode, pass.url, pass.url.slice(-32), '', `${pass.code}0`]) {
    expect(await scanPass('mainGate', { code })).toEqual(buildDenial('unknown_code'));
  }
  expect(await scanPass('mainGate', pass, { expiresAt: getTimestamp(-1) })).toEqual(
    buildDenial('request_expired'),
  );

  const panel = await createHardwareDevice(api, {
    estateId: estate.estateId,
    kind: 'panel',
    name: 'Gate panel',
    doorId: estate.doors.mainGate.id,
  });
  const scan = { scanId: randomUUID(), code: ` ${pass.code.toLowerCase()}\r\n` };
  expect((await api.createClient(panel.token).post('/hardware/scans', scan)).body).toEqual(
    ADMITTED,
  );
});

test('a door that is known not to have opened spends no entry and sends no push', async () => {
  const { estate, createPass, getPass, scanPass, setRelayStatus } = await createPassScenario(api);
  const device = await registerPushDevice(api, estate.owner);
  const pass = await createPass();
  await api.db
    .update(doors)
    .set({ isMarkedOffline: true })
    .where(eq(doors.id, estate.doors.sideGate.id));
  setRelayStatus('mainGate', 'relay_failed');

  expect(await scanPass('sideGate', pass)).toEqual({ result: 'offline', reason: 'marked_offline' });
  expect(await scanPass('mainGate', pass)).toEqual({ result: 'offline', reason: 'relay_failed' });

  expect(await getPass(pass)).toEqual(pass);
  expect(await device.listPushes()).toEqual([]);
  setRelayStatus('mainGate', 'opened');
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
});

test('an unacknowledged opening keeps its entry and allows one retry at that door', async () => {
  const { createPass, getPass, scanPass, setRelayStatus } = await createPassScenario(api);
  const timeout = { result: 'offline', reason: 'ack_timeout' };
  for (const [retryStatus, expectedOutcome] of [
    ['opened', ADMITTED],
    ['relay_unconfirmed', timeout],
  ]) {
    const pass = await createPass();
    setRelayStatus('mainGate', 'relay_unconfirmed');
    expect(await scanPass('mainGate', pass)).toEqual(timeout);
    expect((await getPass(pass)).usedEntries).toBe(1);
    expect(await scanPass('sideGate', pass)).toEqual(buildDenial('used_up'));

    setRelayStatus('mainGate', retryStatus);
    api.clock.advanceBy(4000);
    expect(await scanPass('mainGate', pass)).toEqual(expectedOutcome);
    api.clock.advanceBy(4000);
    expect(await scanPass('mainGate', pass)).toEqual(buildDenial('used_up'));
  }
});
