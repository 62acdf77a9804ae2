import { AccessEventsService } from '@serambi/api/modules/doors/access-events.service';
import { createApiClient, createFixedCredentials, createOpenRequest } from '@serambi/api-client';
import { MINUTE_MS, SECOND_MS } from '@serambi/contracts/common';
import { expect, test, vi } from 'vitest';
import { createPanel, HOUSEHOLD_ADDRESS } from '../calls/call-helpers';
import { ADMITTED, buildDenial, createPassScenario } from '../passes/pass-scenario';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import { listAccessEvents, openDoor } from './door-helpers';

const api = await startTestApi();
const settleAttempt = vi.spyOn(api.application.get(AccessEventsService), 'settleAttempt');

function dropNextOutcomeWrite() {
  settleAttempt.mockImplementationOnce((_attempt, _outcome, tx = api.db) =>
    tx.execute('select pg_terminate_backend(pg_backend_pid())'),
  );
}

/** Leaves a one-entry pass as a process does that dies while the main gate opens. */
async function abandonOpening() {
  const scenario = await createPassScenario(api);
  const { estateId, owner, doors } = scenario.estate;
  const { listPushes } = await registerPushDevice(api, owner);
  const pass = await scenario.createPass({ maxEntries: 1 });
  settleAttempt.mockResolvedValueOnce(false);
  await scenario.scanPass('mainGate', pass);
  expect(await listAccessEvents(api, estateId)).toMatchObject([
    { doorId: doors.mainGate.id, pendingUntil: expect.any(Date) },
  ]);
  return { ...scenario, pass, listPushes };
}

test.each(['door', 'call'])('a %s open request that is sent again opens once', async (kind) => {
  const estate = await api.createEstate();
  const door = estate.doors.mainGate;
  const credentials = createFixedCredentials(estate.owner.sessionToken);
  const client = createApiClient({ serverUrl: api.url, credentials });
  const call =
    kind === 'call' && (await (await createPanel(api, estate)).startCall(HOUSEHOLD_ADDRESS));
  const path = call ? `/calls/${call.id}/open` : `/doors/${door.id}/open`;
  const sendRequest = async (request) => (await client.http.POST(path, request)).data;
  const request = createOpenRequest(client);

  const outcomes = await Promise.all([sendRequest(request), sendRequest(request)]);
  outcomes.push(await sendRequest(request));

  expect(outcomes).toEqual([ADMITTED, ADMITTED, ADMITTED]);
  expect(await listAccessEvents(api, estate.estateId)).toHaveLength(1);
  expect(api.relay.getPulseCount(door.id)).toBe(1);
  expect(await sendRequest(createOpenRequest(client))).toEqual(ADMITTED);
  expect(api.relay.getPulseCount(door.id)).toBe(2);
});

test('an acknowledged opening is stored although its connection drops', async () => {
  const { estateId, owner, doors } = await api.createEstate();
  dropNextOutcomeWrite();

  expect(await openDoor(api, owner, doors.mainGate)).toEqual(ADMITTED);
  expect(await listAccessEvents(api, estateId)).toMatchObject([ADMITTED]);
});

test('a failed relay returns the entry although the connection drops', async () => {
  const { createPass, scanPass, getPass, setRelayStatus } = await createPassScenario(api);
  const pass = await createPass({ maxEntries: 1 });
  setRelayStatus('mainGate', 'relay_failed');
  dropNextOutcomeWrite();

  expect(await scanPass('mainGate', pass)).toEqual({ result: 'offline', reason: 'relay_failed' });
  expect(await getPass(pass)).toMatchObject({ usedEntries: 0 });
});

test('an abandoned opening allows one rescan at its door, as an unacknowledged one does', async () => {
  const { pass, scanPass, getPass, listPushes } = await abandonOpening();

  api.clock.advanceBy(10 * SECOND_MS);
  expect(await scanPass('sideGate', pass)).toEqual(buildDenial('used_up'));
  expect(await scanPass('mainGate', pass)).toEqual(ADMITTED);
  api.clock.advanceBy(10 * SECOND_MS);
  expect(await scanPass('mainGate', pass)).toEqual(buildDenial('used_up'));

  expect(await getPass(pass)).toMatchObject({ usedEntries: 1 });
  // One for the visit and one for the refusals.
  expect(await listPushes()).toHaveLength(2);
});

test('the resident is told once of an abandoned opening', async () => {
  const { pass, listPushes } = await abandonOpening();
  expect(await listPushes()).toEqual([]);

  await api.advanceTime(MINUTE_MS);
  await api.advanceTime(MINUTE_MS);

  expect(await listPushes()).toMatchObject([{ data: { path: `/passes/${pass.id}` } }]);
});
