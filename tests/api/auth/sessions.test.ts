import { devices, oneTimeCodes, registrationTokens } from '@serambi/api/modules/auth/auth.tables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { generateMobile } from '../../../dev/fixtures/accounts';
import { createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi({ config: { rateLimitMultiplier: 10 } });
const { anonymous, requestCode, signIn } = createSignInDriver(api);
const { owner, tenant, neighbors } = await api.createEstate();

const refreshSession = ({ refreshToken }, retryKey?) =>
  anonymous.post('/auth/refresh', { refreshToken, retryKey });
const getStatus = async (credential) => (await api.createClient(credential).get('/me')).status;

test('a session token lasts an hour, and a refresh replaces both tokens', async () => {
  api.clock.freezeAt();
  const first = await signIn(owner.mobile);
  api.clock.advanceBy(HOUR_MS - 1);
  expect(await getStatus(first)).toBe(200);
  api.clock.advanceBy(1);
  expect(await getStatus(first)).toBe(401);

  const { body: second } = await refreshSession(first);

  expect(await getStatus(second)).toBe(200);
  const tokens = [...Object.values(first), ...Object.values(second)];
  expect(new Set(tokens).size).toBe(4);
  const storedText = JSON.stringify(await api.db.select().from(devices));
  for (const token of tokens) expect(storedText).not.toContain(token.slice(-43));
});

test('neither token works in place of the other', async () => {
  const { sessionToken, refreshToken } = await signIn(owner.mobile);
  expect(await getStatus(refreshToken)).toBe(401);
  expect((await refreshSession({ refreshToken: sessionToken })).body.code).toBe('unauthenticated');
});

test('a refresh token lasts 180 days from its last use', async () => {
  let tokens = await signIn(owner.mobile);
  for (const [days, expectedStatus] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ]) {
    api.clock.advanceBy(days * DAY_MS);
    const { status, body } = await refreshSession(tokens);
    expect(status).toBe(expectedStatus);
    tokens = body;
  }
});

test('parallel refreshes return one pair, and the previous token ends 60 s later', async () => {
  api.clock.freezeAt();
  const first = await signIn(owner.mobile);
  const responses = await Promise.all([1, 2, 3, 4].map(() => refreshSession(first)));
  const second = responses[0].body;
  expect(responses.map(({ body }) => body)).toEqual([second, second, second, second]);
  expect([await getStatus(first), await getStatus(second)]).toEqual([401, 200]);

  api.clock.advanceBy(MINUTE_MS);
  expect((await refreshSession(first)).body).toEqual(second);
  api.clock.advanceBy(1);
  expect((await refreshSession(first)).status).toBe(401);
  expect(await getStatus(second)).toBe(200);
});

test('a lost response can be fetched again for 60 s', async () => {
  api.clock.freezeAt();
  const first = await signIn(owner.mobile);
  const { body: second } = await refreshSession(first);

  api.clock.advanceBy(MINUTE_MS);
  expect((await refreshSession(first)).body).toEqual(second);
  api.clock.advanceBy(1);
  expect((await refreshSession(first)).status).toBe(401);
});

test('a later retry needs the same retry key, and ends once the new pair is used', async () => {
  const tokens = await signIn(owner.mobile);
  await refreshSession(tokens, 'device-key');
  api.clock.advanceBy(3 * DAY_MS);

  for (const retryKey of [undefined, '', 'other-key']) {
    expect((await refreshSession(tokens, retryKey)).status).toBe(401);
  }
  expect(await getStatus((await refreshSession(tokens, 'device-key')).body)).toBe(200);
  expect((await refreshSession(tokens, 'device-key')).status).toBe(401);
});

test('no refresh undoes a sign-out', async () => {
  const first = await signIn(owner.mobile);
  const { body: second } = await refreshSession(first);
  const [signOut] = await Promise.all([
    api.createClient(second).post('/auth/sign-out'),
    refreshSession(first),
  ]);
  expect([signOut.status, await getStatus(second)]).toEqual([204, 401]);
  for (const tokens of [first, second]) expect((await refreshSession(tokens)).status).toBe(401);
  expect(await getStatus(owner)).toBe(200);
});

test('fingerprint login is a setting of one device', async () => {
  const client = api.createClient(await signIn(tenant.mobile));
  await client.patch('/devices/current', { biometricEnabled: true });
  expect((await client.get('/devices')).body.items).toMatchObject([
    { name: 'Pixel 9', platform: 'android', isCurrent: true, biometricEnabled: true },
    { isCurrent: false, biometricEnabled: false },
  ]);
});

test('expired codes, registration tokens and devices are deleted', async () => {
  const [{ id, mobile }] = neighbors;
  await Promise.all([signIn(mobile), signIn(generateMobile()), requestCode(generateMobile())]);
  const countRows = () =>
    Promise.all([
      api.db.$count(oneTimeCodes),
      api.db.$count(registrationTokens),
      api.db.$count(devices, eq(devices.residentId, id)),
    ]);
  expect(await countRows()).toEqual([1, 1, 2]);
  await api.advanceTime(181 * DAY_MS);
  await api.advanceTime(31 * DAY_MS);
  expect(await countRows()).toEqual([0, 0, 1]);
});
