import { randomUUID } from 'node:crypto';
import { widgetCredentials } from '@serambi/api/modules/widgets/widgets.tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { signInResident } from '../../../dev/fixtures/accounts';
import { getSuccessBody } from '../../support/http-client';
import { listAccessEvents, openDoor } from '../doors/door-helpers';
import { buildApplication } from '../support/sign-in';
import { startTestApi } from '../support/test-api';
import { createWidgetToken } from '../support/widgets';

const WIDGET_PATH = '/devices/current/widget';
const OPENED = { result: 'ok' };
const NOT_ALLOWED = { result: 'denied', reason: 'door_not_allowed' };
const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };
const NO_GRANTS = { isEstateWide: false, blocks: [], unitIds: [] };

const api = await startTestApi();

/** The owner's widget has the main gate and the lobby. */
async function createWidgetEstate() {
  const estate = await api.createEstate();
  const { owner, doors } = estate;
  return {
    ...estate,
    token: await createWidgetToken(api, owner, [doors.mainGate, doors.lobby]),
    ownerClient: api.createClient(owner),
    managerClient: api.createClient(estate.manager),
  };
}

function listCredentials(resident) {
  return api.db
    .select()
    .from(widgetCredentials)
    .where(eq(widgetCredentials.residentId, resident.id));
}

test('a widget opens only its doors, and each tap is recorded with its method', async () => {
  const { estateId, owner, doors, token } = await createWidgetEstate();

  expect(await openDoor(api, token, doors.mainGate)).toEqual(OPENED);
  expect(await openDoor(api, token, doors.sideGate)).toEqual(NOT_ALLOWED);

  expect([doors.mainGate, doors.sideGate].map(({ id }) => api.relay.getPulseCount(id))).toEqual([
    1, 0,
  ]);
  expect(await listAccessEvents(api, estateId)).toMatchObject([
    { method: 'widget', residentId: owner.id, ...OPENED },
    { method: 'widget', residentId: owner.id, ...NOT_ALLOWED },
  ]);
});

test('the token is stored hashed, and is neither a refresh token nor a socket credential', async () => {
  const { owner, token } = await createWidgetEstate();

  expect(JSON.stringify(await listCredentials(owner))).not.toContain(token.slice(-20));
  expect(
    (await api.createClient().post('/auth/refresh', { refreshToken: token })).body,
  ).toMatchObject(UNAUTHENTICATED);
  await expect(api.connectSocket(token)).rejects.toThrow();
});

test('saving with the current token keeps it, and saving with any other replaces it', async () => {
  const { owner, tenant, doors, token } = await createWidgetEstate();

  expect(await createWidgetToken(api, owner, [doors.lift], token)).toBe(token);
  expect(await openDoor(api, token, doors.lift)).toEqual(OPENED);
  expect(await createWidgetToken(api, tenant, [doors.mainGate], token)).not.toBe(token);
  expect(await openDoor(api, token, doors.mainGate)).toEqual(NOT_ALLOWED);

  const replacement = await createWidgetToken(api, owner, [doors.lobby], 'widget_unknown');
  expect(await openDoor(api, replacement, doors.lobby)).toEqual(OPENED);
  for (const refusedToken of [token, 'widget_unknown']) {
    expect(await openDoor(api, refusedToken, doors.lobby)).toMatchObject(UNAUTHENTICATED);
  }
});

test('an invalid door list is refused and leaves the widget as it was', async () => {
  const { doors, token, ownerClient, managerClient } = await createWidgetEstate();
  await managerClient.put(`/manager/doors/${doors.lift.id}/grants`, NO_GRANTS);
  const listErrors = async (doorIds) =>
    (await ownerClient.put(WIDGET_PATH, { doorIds })).body.errors;

  expect(await listErrors([])).toMatchObject([{ path: 'doorIds' }]);
  expect(await listErrors(Array.from({ length: 5 }, () => randomUUID()))).toMatchObject([
    { path: 'doorIds', limit: 4 },
  ]);
  expect(await listErrors([doors.lobby.id, doors.lift.id])).toEqual([
    { path: 'doorIds', code: 'door_not_granted' },
  ]);
  expect(await openDoor(api, token, doors.mainGate)).toEqual(OPENED);
});

test("each tap checks the unit's status, the grant, the feature and the deadline", async () => {
  const { owner, doors, token, managerClient } = await createWidgetEstate();

  await managerClient.post(`/manager/units/${owner.unitId}/suspend`, { reason: 'Unpaid fees' });
  expect(await openDoor(api, token, doors.mainGate)).toMatchObject({
    status: 403,
    code: 'unit_inactive',
  });
  await managerClient.post(`/manager/units/${owner.unitId}/restore`);
  expect(await openDoor(api, token, doors.lobby)).toEqual(OPENED);

  const expiresAt = new Date(api.clock.now().getTime() - 1).toISOString();
  expect(await openDoor(api, token, doors.mainGate, { expiresAt })).toEqual({
    result: 'denied',
    reason: 'request_expired',
  });

  await managerClient.put(`/manager/doors/${doors.lobby.id}/grants`, NO_GRANTS);
  expect(await openDoor(api, token, doors.lobby)).toEqual(NOT_ALLOWED);

  await managerClient.patch('/manager/estate', { enabledFeatures: ['notices'] });
  expect(await openDoor(api, token, doors.mainGate)).toMatchObject({
    status: 403,
    code: 'feature_disabled',
  });
  expect(api.relay.getPulseCount(doors.mainGate.id)).toBe(0);
});

test.each(
  Object.entries({
    'removing its doors': ({ ownerClient }) => ownerClient.delete(WIDGET_PATH),
    'signing out': ({ ownerClient }) => ownerClient.post('/auth/sign-out'),
    'a deletion request': ({ ownerClient }) => ownerClient.post('/deletion'),
    'a move-out': ({ owner, managerClient }) =>
      managerClient.post(`/manager/residents/${owner.id}/move-out`),
    'a move to another unit': ({ owner, managerClient }) =>
      managerClient.patch(`/manager/residents/${owner.id}`, { block: '14', unitNumber: '08-03' }),
  }),
)("%s ends the widget's credential and no other", async (_name, sendRequest) => {
  const estate = await createWidgetEstate();
  const { owner, tenant, doors, token } = estate;
  const tenantToken = await createWidgetToken(api, tenant, [doors.mainGate]);

  getSuccessBody(await sendRequest(estate));

  expect(await openDoor(api, token, doors.mainGate)).toMatchObject(UNAUTHENTICATED);
  expect(await listCredentials(owner)).toEqual([]);
  expect(await openDoor(api, tenantToken, doors.mainGate)).toEqual(OPENED);
});

test("signing out other devices ends their widgets and keeps this device's", async () => {
  const { owner, doors, token, ownerClient } = await createWidgetEstate();
  const otherToken = await createWidgetToken(api, await signInResident(api, owner.id), [
    doors.mainGate,
  ]);
  const rows = await listCredentials(owner);

  await ownerClient.post('/devices/revoke-others');
  expect(await listCredentials(owner)).toHaveLength(1);
  // A save that was in flight during the revocation would leave this row.
  await api.db.insert(widgetCredentials).values(rows).onConflictDoNothing();

  expect(await openDoor(api, otherToken, doors.mainGate)).toMatchObject(UNAUTHENTICATED);
  expect(await openDoor(api, token, doors.mainGate)).toEqual(OPENED);
});

test('approval of a new application does not revive the previous credential', async () => {
  const { estateId, owner, doors, token, ownerClient, managerClient } = await createWidgetEstate();
  const rows = await listCredentials(owner);
  await managerClient.post(`/manager/residents/${owner.id}/move-out`);
  const { id } = getSuccessBody(
    await ownerClient.post('/me/application', buildApplication(estateId)),
  );
  await managerClient.post('/manager/residents/approve', { residentIds: [id] });
  await api.db.insert(widgetCredentials).values(rows);

  expect(await openDoor(api, token, doors.mainGate)).toMatchObject(UNAUTHENTICATED);
  const newToken = await createWidgetToken(api, owner, [doors.mainGate]);
  expect(await openDoor(api, newToken, doors.mainGate)).toEqual(OPENED);
});

test("the data export lists the widget's doors", async () => {
  const { ownerClient } = await createWidgetEstate();

  expect((await ownerClient.get('/me/data-export')).body.widgetDoors).toEqual([
    { deviceName: 'iPhone 16', doorName: 'Lobby' },
    { deviceName: 'iPhone 16', doorName: 'Main gate' },
  ]);
});
