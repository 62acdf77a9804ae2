import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createHttpClient, getSuccessBody } from '../../support/http-client';
import { startTestApi } from '../support/test-api';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const api = await startTestApi();
const devClient = createHttpClient(`${api.url}/dev`);
const estate = getSuccessBody(await devClient.sendRequest('POST', '/estates'));

test('an estate has signed-in accounts and four doors that open for every unit', async () => {
  const { owner, tenant, neighbors, manager, guard, doors } = estate;
  const text = expect.any(String);
  expect(neighbors).toHaveLength(3);
  for (const account of [owner, tenant, ...neighbors, manager, guard]) {
    expect(account).toMatchObject({ id: text, mobile: text, email: text, sessionToken: text });
  }
  const residents = [owner, ...neighbors];
  for (const [index, key] of ['mainGate', 'sideGate', 'lobby', 'lift'].entries()) {
    expect(doors[key]).toMatchObject({ id: text, readerToken: text });
    const client = api.createClient(residents[index]);
    expect((await client.get('/doors')).body.items).toHaveLength(4);
    expect((await client.post(`/doors/${doors[key].id}/open`)).body.result).toBe('ok');
  }
});

test.each([undefined, {}])('an estate is created with the JSON body %j', async (body) => {
  const headers = { 'content-type': 'application/json' };
  expect((await devClient.sendRequest('POST', '/estates', body, headers)).status).toBe(200);
});

test('a door is taken offline and brought back', async () => {
  const path = `/doors/${estate.doors.lobby.id}`;
  const client = api.createClient(estate.tenant);
  await devClient.put(path, { isOnline: false });
  expect((await client.post(`${path}/open`)).body.result).toBe('offline');
  await devClient.put(path, { isOnline: true });
  expect((await client.post(`${path}/open`)).body.result).toBe('ok');
});

test('messages are found by a mobile number with or without URL encoding', async () => {
  const { mobile } = estate.owner;
  await api.createClient().post('/auth/code', { identifier: mobile });
  for (const to of [encodeURIComponent(mobile), mobile]) {
    expect((await devClient.get(`/messages?to=${to}`)).body.items, to).toMatchObject([
      { channel: 'sms', to: mobile, text: expect.stringMatching(/\d{6}/) },
    ]);
  }
  expect((await devClient.get(`/messages?to=${randomUUID()}`)).body).toEqual({ items: [] });
});

test.each([
  ['GET', '/messages?to=a&to=b', undefined, 'to'],
  ['GET', '/doors', undefined, 'estateId'],
  ['PUT', '/doors/1', { isOnline: true }, 'id'],
  ['PUT', `/doors/${UNKNOWN_ID}`, { isOnline: 'no' }, 'isOnline'],
  ['POST', '/clock', undefined, 'advanceMs'],
  ['POST', '/clock', { advanceMs: Number.MAX_SAFE_INTEGER }, 'advanceMs'],
  ['POST', '/residents', { estateId: UNKNOWN_ID, unitId: UNKNOWN_ID, name: 'Ivy' }, 'unitId'],
  ['POST', '/residents', { estateId: UNKNOWN_ID, unitId: UNKNOWN_ID, name: '\0' }, 'name'],
  ['POST', '/residents/1/devices', {}, 'id'],
])('%s %s with %j is a 400 for %s', async (method, path, body, fieldPath) => {
  expect(await devClient.sendRequest(method, path, body)).toMatchObject({
    status: 400,
    body: { code: 'invalid_input', errors: [{ path: fieldPath }] },
  });
});

test.each([
  ['PUT', `/doors/${UNKNOWN_ID}`, { isOnline: true }],
  ['POST', `/residents/${UNKNOWN_ID}/devices`, {}],
  ['POST', '/logins/owner', {}],
  ['POST', '/logins/manager', {}],
])('%s %s is a 404', async (method, path, body) => {
  expect((await devClient.sendRequest(method, path, body)).status).toBe(404);
});
