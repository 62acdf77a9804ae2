import { HOUR_MS } from '@serambi/contracts/common';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createPanel } from '../calls/call-helpers';
import { ADMITTED, buildDenial, createPassScenario } from '../passes/pass-scenario';
import { startTestApi } from '../support/test-api';
import { listAccessEvents, openDoor } from './door-helpers';

const api = await startTestApi();
const peer = await api.startPeer();
const EXPIRED = buildDenial('request_expired');

/** Blocks the request at its first statement on `tableName` while the clock advances. */
async function sendDelayedRequest(tableName, delayMs, sendRequest) {
  let response;
  await peer.db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${sql.identifier(tableName)}`);
    response = sendRequest();
    await expect
      .poll(() =>
        peer.db.$count(
          sql`pg_stat_activity`,
          // The job that settles abandoned openings reads both tables every minute.
          sql`datname = current_database() and wait_event = 'relation'
            and query not like 'select "access_events"."id", %'`,
        ),
      )
      .toBe(1);
    api.clock.advanceBy(delayMs);
  });
  return response;
}

// Authentication reads estates, and the attempt is stored in access_events.
describe.each([
  ['access_events', 1, 0, EXPIRED],
  ['access_events', 2000, undefined, ADMITTED],
  ['access_events', 5001, HOUR_MS, EXPIRED],
  ['estates', 5001, undefined, EXPIRED],
])(
  'after waiting on %s for %i ms, with a lifetime of %s ms',
  (tableName, delayMs, lifetimeMs, expectedOutcome) => {
    test.each(['app', 'call', 'pass'])(
      `an opening by %s is ${expectedOutcome.result}`,
      async (method) => {
        const { estate, owner, createPass, getPass, scanPass, getPulseCount, getTimestamp } =
          await createPassScenario(api);
        const pass = await createPass();
        const request = lifetimeMs === undefined ? {} : { expiresAt: getTimestamp(lifetimeMs) };
        const expectedPulseCount = expectedOutcome === ADMITTED ? 1 : 0;
        const call = await (await createPanel(api, estate)).startCall();
        await api.waitForJobs();
        const sendRequest = {
          app: () => openDoor(api, estate.owner, estate.doors.mainGate, request),
          call: async () => (await owner.post(`/calls/${call.id}/open`, request)).body,
          pass: () => scanPass('mainGate', pass, request),
        }[method];

        const outcome = await sendDelayedRequest(tableName, delayMs, sendRequest);

        expect(outcome).toEqual(expectedOutcome);
        expect(await listAccessEvents(api, estate.estateId)).toMatchObject([
          { method, ...expectedOutcome },
        ]);
        expect(getPulseCount('mainGate')).toBe(expectedPulseCount);
        expect((await getPass(pass)).usedEntries).toBe(method === 'pass' ? expectedPulseCount : 0);
      },
    );
  },
);
