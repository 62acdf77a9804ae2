import { estates, units } from '@serambi/api/modules/estates/estates.tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { createTestEstate } from '../../../dev/fixtures/create-test-estate';
import { createHttpClient } from '../../support/http-client';
import { startTestApi } from '../support/test-api';
import { isDoorOnline, listAccessEvents, listDoors, openDoor } from './door-helpers';

const api = await startTestApi();
const devClient = createHttpClient(`${api.url}/dev`);

test('an open request pulses the relay once and tells only the unit and the managers', async () => {
  const { estateId, owner, tenant, neighbors, manager, doors } = await api.createEstate();
  const [household, neighbor, office] = await Promise.all(
    [tenant, neighbors[0], manager].map(api.connectSocket),
  );
  expect(await listDoors(api, owner)).toMatchObject(
    ['Main gate', 'Side gate', 'Lobby', 'Lift'].map((name) => ({ name, isOnline: true })),
  );

  expect(await openDoor(api, owner, doors.mainGate)).toEqual({ result: 'ok' });

  const events = await listAccessEvents(api, estateId);
  expect(events).toMatchObject([
    {
      method: 'app',
      result: 'ok',
      pendingUntil: null,
      residentId: owner.id,
      unitId: owner.unitId,
      doorId: doors.mainGate.id,
    },
  ]);
  const { items } = (await devClient.get(`/doors?estateId=${estateId}`)).body;
  expect(items.map((door) => door.pulseCount)).toEqual([1, 0, 0, 0]);
  expect(await household.waitForEvent('access.recorded')).toEqual({ eventId: events[0].id });
  expect(await office.waitForEvent('access.recorded')).toEqual({ eventId: events[0].id });

  await openDoor(api, neighbors[0], doors.lobby);
  expect(await neighbor.waitForEvent('access.recorded')).not.toEqual({ eventId: events[0].id });
});

test('a command reaches an agent that is connected to another API process', async () => {
  const peer = await api.startPeer();
  const { owner, doors } = await api.createEstate();

  const outcomes = await Promise.all(
    Array.from({ length: 10 }, () => openDoor(peer, owner, doors.lobby)),
  );

  expect(outcomes).toEqual(Array(10).fill({ result: 'ok' }));
  expect(api.relay.getPulseCount(doors.lobby.id)).toBe(10);
  await peer.close();
});

test('a door that is marked offline receives no command until it is restored', async () => {
  const { estateId, owner, doors } = await api.createEstate();
  const expectedOutcome = { result: 'offline', reason: 'marked_offline' };
  const { waitForEvent } = await api.connectSocket(owner);

  await devClient.put(`/doors/${doors.mainGate.id}`, { isOnline: false });

  await waitForEvent('doors.updated');
  expect(await isDoorOnline(api, owner, doors.mainGate)).toBe(false);
  expect(await openDoor(api, owner, doors.mainGate)).toEqual(expectedOutcome);
  expect(await listAccessEvents(api, estateId)).toMatchObject([expectedOutcome]);

  await devClient.put(`/doors/${doors.mainGate.id}`, { isOnline: true });
  expect(await openDoor(api, owner, doors.mainGate)).toEqual({ result: 'ok' });
  expect(api.relay.getPulseCount(doors.mainGate.id)).toBe(1);
});

test('an absent agent gives offline', async () => {
  const { owner, doors } = await createTestEstate(api, { isAgentConnected: false });

  expect(await isDoorOnline(api, owner, doors.lift)).toBe(false);
  expect(await openDoor(api, owner, doors.lift)).toEqual({
    result: 'offline',
    reason: 'agent_absent',
  });
});

test.each([
  ['relay_failed', 'relay_failed'],
  ['unknown_door', 'command_refused'],
  ['relay_unconfirmed', 'ack_timeout'],
])('relay status %s gives offline with reason %s', async (status, reason) => {
  const { owner, doors } = await api.createEstate();
  api.relay.setStatus(doors.lift.id, status);

  expect(await openDoor(api, owner, doors.lift)).toEqual({ result: 'offline', reason });
});

test('a request is valid until expiresAt and denied after it', async () => {
  const { estateId, owner, doors } = await api.createEstate();
  api.clock.freezeAt();
  const expiresAt = new Date(api.clock.now().getTime() + 3000).toISOString();
  const expectedDenial = { result: 'denied', reason: 'request_expired' };

  expect(await openDoor(api, owner, doors.lobby, { expiresAt })).toEqual({ result: 'ok' });
  api.clock.advanceBy(3001);
  expect(await openDoor(api, owner, doors.lobby, { expiresAt })).toEqual(expectedDenial);

  expect(api.relay.getPulseCount(doors.lobby.id)).toBe(1);
  expect(await listAccessEvents(api, estateId)).toMatchObject([{ result: 'ok' }, expectedDenial]);
});

test('an invalid expiresAt is a 400 that names the field', async () => {
  const { owner, doors } = await api.createEstate();

  expect(await openDoor(api, owner, doors.lobby, { expiresAt: 'soon' })).toMatchObject({
    status: 400,
    errors: expect.arrayContaining([{ path: 'expiresAt', code: 'invalid' }]),
  });
});

test.each([
  [
    'resident_not_approved',
    ({ estateId, owner }) =>
      createResident(api, {
        estateId,
        unitId: owner.unitId,
        name: 'Lee Hui Min',
        status: 'pending',
        unitJoinedAt: null,
      }),
  ],
  [
    'unit_inactive',
    async ({ owner }) => {
      await api.db
        .update(units)
        .set({ accessStatus: 'suspended' })
        .where(eq(units.id, owner.unitId));
      return owner;
    },
  ],
  [
    'feature_disabled',
    async ({ estateId, owner }) => {
      await api.db
        .update(estates)
        .set({ enabledFeatures: ['notices'] })
        .where(eq(estates.id, estateId));
      return owner;
    },
  ],
])('%s is a 403 that still writes an event', async (code, prepareAccount) => {
  const estate = await api.createEstate();
  const account = await prepareAccount(estate);

  expect(await openDoor(api, account, estate.doors.mainGate)).toMatchObject({ status: 403, code });

  expect(await listAccessEvents(api, estate.estateId)).toMatchObject([
    { result: 'denied', reason: code, residentId: account.id },
  ]);
  expect(api.relay.getPulseCount(estate.doors.mainGate.id)).toBe(0);
});

test("another estate's door is a 404", async () => {
  const [{ owner }, { doors }] = await Promise.all([api.createEstate(), api.createEstate()]);

  expect(await openDoor(api, owner, doors.mainGate)).toMatchObject({ status: 404 });
  expect(api.relay.getPulseCount(doors.mainGate.id)).toBe(0);
});
