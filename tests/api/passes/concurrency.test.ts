import { randomUUID } from 'node:crypto';
import { AdmissionStore } from '@serambi/api/modules/passes/admission/admission-store';
import { MINUTE_MS } from '@serambi/contracts/common';
import { expect, test, vi } from 'vitest';
import { startTestApi } from '../support/test-api';
import { ADMITTED, buildDenial, createPassScenario } from './pass-scenario';

const api = await startTestApi();
const peer = await api.startPeer();
const selectInstance = (index) => (index % 2 ? api : peer);

test('50 concurrent scans of a one-entry pass, at two gates and two instances, admit once', async () => {
  const { createPass, getPass, scanPass, getPulseCount, countEvents } =
    await createPassScenario(api);
  const pass = await createPass();

  const outcomes = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      scanPass(index % 4 < 2 ? 'mainGate' : 'sideGate', pass, { instance: selectInstance(index) }),
    ),
  );

  expect(outcomes.filter(({ result }) => result !== 'ok')).toEqual(
    Array(49).fill(buildDenial('used_up')),
  );
  expect(getPulseCount('mainGate') + getPulseCount('sideGate')).toBe(1);
  expect(await countEvents()).toBe(50);
  expect((await getPass(pass)).usedEntries).toBe(1);
});

test('50 concurrent guard admissions of a three-entry pass admit three times', async () => {
  const { estate, createPass, getPass, countEvents } = await createPassScenario(api);
  const pass = await createPass({ maxEntries: 3 });

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      selectInstance(index).createClient(estate.guard).post(`/guard/passes/${pass.id}/admit`),
    ),
  );

  expect(responses.filter(({ body }) => body.result === 'ok')).toHaveLength(3);
  expect(await countEvents()).toBe(50);
  expect((await getPass(pass)).usedEntries).toBe(3);
});

test('a repeated scanId returns its stored result and has no effect, also while in flight', async () => {
  const { createPass, getPass, scanPass, getPulseCount, countEvents } =
    await createPassScenario(api);
  const pass = await createPass({ maxEntries: 5 });
  const scanId = randomUUID();

  const outcomes = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      scanPass('mainGate', pass, { scanId, instance: selectInstance(index) }),
    ),
  );
  api.clock.advanceBy(MINUTE_MS);
  outcomes.push(await scanPass('mainGate', pass, { scanId: scanId.toUpperCase() }));

  expect(outcomes).toEqual(Array(11).fill(ADMITTED));
  expect(getPulseCount('mainGate')).toBe(1);
  expect(await countEvents()).toBe(1);
  expect((await getPass(pass)).usedEntries).toBe(1);
});

test('no scan that starts after the revoke response is admitted', async () => {
  const { owner, createPass, scanPass } = await createPassScenario(api);
  for (let round = 0; round < 10; round++) {
    const pass = await createPass({ maxEntries: 20 });
    const [, lateOutcome] = await Promise.all([
      scanPass('mainGate', pass, { instance: peer }),
      owner
        .post(`/passes/${pass.id}/revoke`)
        .then(() => scanPass('lobby', pass, { instance: peer })),
    ]);
    expect(lateOutcome).toEqual(buildDenial('revoked'));
  }
});

test.each([
  ['revoke', 'revoked'],
  ['rotate-code', 'unknown_code'],
])('a %s between a scan’s read and its write wins', async (action, expectedReason) => {
  const { owner, createPass, scanPass, getPulseCount } = await createPassScenario(api);
  const pass = await createPass();
  const store = api.application.get(AdmissionStore);
  vi.spyOn(store, 'saveOpening').mockImplementationOnce(async (...parameters) => {
    await owner.post(`/passes/${pass.id}/${action}`);
    return store.saveOpening(...parameters);
  });

  expect(await scanPass('mainGate', pass)).toEqual(buildDenial(expectedReason));
  expect(getPulseCount('mainGate')).toBe(0);
});

test('two overlapping openings of one visit that both fail return its entry', async () => {
  const { createPass, getPass, scanPass } = await createPassScenario(api);
  const pass = await createPass();
  const sendPulse = vi.spyOn(api.relay, 'sendPulse');
  const pulseResolvers = [];
  const outcomes = [];

  for (const doorName of ['mainGate', 'lobby']) {
    sendPulse.mockImplementationOnce(() => new Promise((resolve) => pulseResolvers.push(resolve)));
    outcomes.push(scanPass(doorName, pass));
    await expect.poll(() => pulseResolvers).toHaveLength(outcomes.length);
  }
  for (const [index, resolvePulse] of pulseResolvers.entries()) {
    resolvePulse({ status: 'relay_failed' });
    expect(await outcomes[index]).toEqual({ result: 'offline', reason: 'relay_failed' });
  }

  expect(await getPass(pass)).toEqual(pass);
});
