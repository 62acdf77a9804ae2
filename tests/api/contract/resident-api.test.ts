// Installed apps depend on these paths, events and fields. They are literals here, so that a rename
// in the shared contracts cannot pass unnoticed.
import { expect, test } from 'vitest';
import { generateMobile } from '../../../dev/fixtures/accounts';
import { getSuccessBody } from '../../support/http-client';
import { createPassInputs } from '../../support/pass-inputs';
import { createCallEstate } from '../calls/call-helpers';
import { buildApplication, createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const TEXT = expect.stringMatching(/./);
const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/);
const TOKENS = { sessionToken: TEXT, refreshToken: TEXT };

const api = await startTestApi();
const { readCode, signIn } = createSignInDriver(api);

function callRoute(credential, route, body?) {
  const [method, path] = route.split(' ');
  return api.createClient(credential).sendRequest(method, path, body).then(getSuccessBody);
}

test('accounts, from the first code to deletion', async () => {
  const { estateId, manager } = await api.createEstate();
  const identifier = generateMobile();
  const device = { platform: 'ios', name: 'iPhone 16' };

  await callRoute(null, 'POST /auth/code', { identifier });
  const verified = await callRoute(null, 'POST /auth/verify', {
    identifier,
    code: readCode(identifier),
    device,
  });
  expect(verified).toEqual({ registrationToken: TEXT });
  const firstDevice = await callRoute(null, 'POST /residents', {
    ...verified,
    ...buildApplication(estateId),
  });
  expect(firstDevice).toEqual(TOKENS);
  const profile = await callRoute(firstDevice, 'GET /me');
  expect(profile).toMatchObject({
    name: TEXT,
    mobile: identifier,
    email: TEXT,
    role: 'tenant',
    status: 'pending',
    unit: { block: '12', number: '05-12', accessStatus: 'pending' },
    estate: {
      id: estateId,
      enabledFeatures: expect.arrayContaining(['intercom', 'access', 'passes', 'notices']),
      contacts: expect.any(Array),
    },
  });

  const socket = await api.connectSocket(firstDevice);
  await callRoute(manager, 'POST /manager/residents/approve', { residentIds: [profile.id] });
  expect(await socket.waitForEvent('resident.status')).toMatchObject({ status: 'approved' });

  const prefs = { calls: false, notices: true, visitorsDeliveries: false, passUsed: true };
  expect(await callRoute(firstDevice, 'PUT /prefs', prefs)).toEqual(prefs);

  const signedIn = await signIn(identifier);
  expect(signedIn).toEqual(TOKENS);
  const secondDevice = await callRoute(null, 'POST /auth/refresh', {
    refreshToken: signedIn.refreshToken,
  });
  expect(secondDevice).toEqual(TOKENS);
  await callRoute(secondDevice, 'POST /devices/revoke-others', {});
  await expect(callRoute(firstDevice, 'GET /me')).rejects.toThrow('status 401');
  await callRoute(secondDevice, 'POST /deletion', {});
  await expect(callRoute(secondDevice, 'GET /me')).rejects.toThrow('status 401');
});

test('doors, guard logs and activity', async () => {
  const { owner, guard, doors } = await api.createEstate();
  const socket = await api.connectSocket(owner);

  expect((await callRoute(owner, 'GET /doors')).items).toContainEqual(
    expect.objectContaining({ id: doors.mainGate.id, name: 'Main gate', kind: 'gate' }),
  );
  expect(await callRoute(owner, `POST /doors/${doors.mainGate.id}/open`, {})).toEqual({
    result: 'ok',
  });

  const entry = { block: '12', unitNumber: '05-12', type: 'delivery', note: 'Parcel' };
  for (let index = 0; index < 30; index++) await callRoute(guard, 'POST /guard/logs', entry);
  expect(await socket.waitForEvent('guardlog.created')).toMatchObject({
    id: TEXT,
    type: 'delivery',
  });

  const firstPage = await callRoute(owner, 'GET /activity?cursor=');
  expect(firstPage.items).toHaveLength(30);
  expect(await callRoute(owner, `GET /activity?cursor=${firstPage.nextCursor}`)).toMatchObject({
    items: [{ id: TEXT, type: 'door', method: 'app', result: 'ok', at: TIMESTAMP }],
    nextCursor: null,
  });
});

test('passes', async () => {
  const estate = await api.createEstate();
  const { owner } = estate;
  const socket = await api.connectSocket(owner);
  const input = createPassInputs(estate).buildPassInput({
    plate: 'SBA1234G',
    doorIds: [estate.doors.mainGate.id],
  });

  const pass = await callRoute(owner, 'POST /passes', input);
  expect(pass).toMatchObject({
    ...input,
    status: 'active',
    usedEntries: 0,
    code: TEXT,
    shortCode: TEXT,
    url: TEXT,
  });
  expect(await callRoute(owner, 'GET /passes')).toMatchObject({
    items: [{ id: pass.id }],
    nextCursor: null,
  });
  expect(await callRoute(owner, `POST /passes/${pass.id}/revoke`, {})).toMatchObject({
    status: 'revoked',
  });
  expect(await socket.waitForEvent('pass.updated')).toMatchObject({ passId: pass.id });
});

test('notices', async () => {
  const { owner, manager } = await api.createEstate();
  const socket = await api.connectSocket(owner);

  const { id } = await callRoute(manager, 'POST /manager/notices', {
    title: 'Lift works',
    body: '**Monday**',
  });
  expect(await socket.waitForEvent('notice.posted')).toEqual({ noticeId: id });
  expect(await callRoute(owner, 'GET /notices')).toMatchObject({
    items: [{ id, title: 'Lift works', postedAt: TIMESTAMP, isRead: false }],
    nextCursor: null,
  });
  await callRoute(owner, `POST /notices/${id}/read`, {});
  expect((await callRoute(owner, 'GET /notices')).items).toMatchObject([{ isRead: true }]);
});

test('calls', async () => {
  const { estate, panel } = await createCallEstate(api);
  const socket = await api.connectSocket(estate.tenant);

  const { id, videoSessionId } = await panel.startCall();
  expect(await socket.waitForEvent('call.ringing')).toMatchObject({
    id,
    videoSessionId,
    outcome: 'ringing',
  });
  await callRoute(estate.owner, `POST /calls/${id}/answer`, {});
  expect(await socket.waitForEvent('call.answered_elsewhere')).toEqual({ callId: id });
  await callRoute(estate.owner, `POST /calls/${id}/end`, {});
  expect(await socket.waitForEvent('call.ended')).toEqual({ callId: id, outcome: 'answered' });
});
