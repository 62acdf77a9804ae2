import { HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { createPassScenario } from './pass-scenario';
import { ReferencePass } from './reference-model';

const api = await startTestApi();
const DOOR_NAMES = ['mainGate', 'sideGate', 'lobby', 'lift'];

const defineStep = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const maxEntries = fc.integer({ min: 1, max: 4 });
const createStep = defineStep(2, 'create', {
  leadMs: fc.constantFrom(-MINUTE_MS, 0, 0, 3000),
  durationMs: fc.constantFrom(16 * MINUTE_MS, HOUR_MS, 168 * HOUR_MS),
  doors: fc.subarray(DOOR_NAMES, { minLength: 3 }),
  maxEntries,
});
const stepArbitrary = fc.oneof(
  createStep,
  defineStep(24, 'scan', {
    door: fc.constantFrom(...DOOR_NAMES),
    relayStatus: fc.constantFrom('opened', 'opened', 'relay_failed', 'relay_unconfirmed'),
  }),
  defineStep(2, 'admit'),
  defineStep(4, 'edit', {
    remainingMs: fc.constantFrom(0, 3000, HOUR_MS, 168 * HOUR_MS),
    maxEntries,
  }),
  defineStep(2, 'rotate'),
  defineStep(1, 'revoke'),
  defineStep(3, 'suspend', { isSuspended: fc.constantFrom(true, false, false, false) }),
  defineStep(14, 'wait', {
    durationMs: fc.constantFrom(1, 2999, 3000, 3000, MINUTE_MS, 15 * MINUTE_MS),
  }),
);

/** Each step runs on the API and on the model, and compares them. */
function createStepRunners(scenario, testState) {
  const { estate, owner, guard, getTimestamp } = scenario;
  function compareOutcome({ result, reason }, expectedOutcome) {
    expect(reason ?? result).toBe(expectedOutcome);
    testState.outcomes.push(expectedOutcome);
  }
  return {
    async create({ leadMs, durationMs, doors, maxEntries }) {
      if (testState.isSuspended) {
        expect((await owner.post('/passes', scenario.buildPassInput())).status).toBe(403);
        return;
      }
      const startMs = testState.nowMs + leadMs;
      testState.model = new ReferencePass({
        startMs,
        endMs: startMs + durationMs,
        doors,
        maxEntries,
      });
      testState.pass = await scenario.createPass({
        startsAt: getTimestamp(leadMs),
        endsAt: getTimestamp(leadMs + durationMs),
        doorIds: doors.map((door) => estate.doors[door].id),
        maxEntries,
      });
    },
    async scan({ door, relayStatus }) {
      const pulseCount = scenario.getPulseCount(door);
      const expectedOutcome = testState.model.attemptEntry(testState, door, relayStatus);
      scenario.setRelayStatus(door, relayStatus);
      compareOutcome(await scenario.scanPass(door, testState.pass), expectedOutcome);
      expect(scenario.getPulseCount(door) - pulseCount).toBe(expectedOutcome === 'ok' ? 1 : 0);
    },
    async admit() {
      const { body } = await guard.post(`/guard/passes/${testState.pass.id}/admit`);
      compareOutcome(body, testState.model.attemptEntry(testState));
    },
    async edit({ remainingMs, maxEntries }) {
      const { status } = await owner.patch(`/passes/${testState.pass.id}`, {
        endsAt: getTimestamp(remainingMs),
        maxEntries,
      });
      const isAccepted = testState.model.applyEdit(testState, {
        endMs: testState.nowMs + remainingMs,
        maxEntries,
      });
      expect(isAccepted ? [200] : [400, 403, 409]).toContain(status);
    },
    async rotate() {
      const { status, body } = await owner.post(`/passes/${testState.pass.id}/rotate-code`);
      expect(testState.model.isEditable(testState) ? [200] : [403, 409]).toContain(status);
      if (status !== 200) return;
      compareOutcome(await scenario.scanPass('mainGate', testState.pass), 'unknown_code');
      testState.pass = body;
    },
    async revoke() {
      await owner.post(`/passes/${testState.pass.id}/revoke`);
      testState.model.isRevoked = true;
    },
    async suspend({ isSuspended }) {
      await scenario.setUnitStatus(isSuspended ? 'suspended' : 'active');
      testState.isSuspended = isSuspended;
    },
    wait({ durationMs }) {
      api.clock.advanceBy(durationMs);
      testState.nowMs += durationMs;
    },
  };
}

test('random sequences of operations agree with the reference model', {
  timeout: 180_000,
}, async () => {
  const seenOutcomes = new Set();
  const property = fc.asyncProperty(
    createStep.arbitrary,
    fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }),
    async (firstStep, steps) => {
      const scenario = await createPassScenario(api);
      const testState = { nowMs: api.clock.now().getTime(), isSuspended: false, outcomes: [] };
      const runners = createStepRunners(scenario, testState);
      for (const step of [firstStep, ...steps]) {
        await runners[step.type](step);
        expect(await scenario.getPass(testState.pass)).toMatchObject({
          status: testState.model.getStatus(testState.nowMs),
          usedEntries: testState.model.visits.length,
        });
      }
      expect(await scenario.countEvents()).toBe(testState.outcomes.length);
      for (const outcome of testState.outcomes) seenOutcomes.add(outcome);
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 30, unbiased: true, endOnFailure: true });

  expect([...seenOutcomes].sort()).toEqual([
    'ack_timeout',
    'door_not_allowed',
    'duplicate_scan',
    'expired',
    'not_started',
    'ok',
    'relay_failed',
    'revoked',
    'unit_inactive',
    'unknown_code',
    'used_up',
  ]);
});
