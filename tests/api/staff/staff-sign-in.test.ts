import { HOUR_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi({ config: { publicUrl: 'https://serambi.example' } });
const { anonymous, readCode } = createSignInDriver(api);
const { estateId, manager, guard, owner } = await api.createEstate();

async function signInStaff({ email }) {
  await anonymous.post('/staff/auth/code', { email: email.toUpperCase() });
  const { body, headers } = await anonymous.post('/staff/auth/verify', {
    email,
    code: readCode(email),
  });
  const [cookie, ...attributes] = headers.get('set-cookie').split('; ');
  return { body, cookie, attributes };
}

test('the token is only in an HttpOnly cookie, which lasts 14 hours', async () => {
  api.clock.freezeAt();
  const { body, cookie, attributes } = await signInStaff(guard);
  expect(body).toMatchObject({ id: guard.id, role: 'guard', estate: { id: estateId } });
  expect(JSON.stringify(body)).not.toContain(cookie.split('=')[1]);
  expect(attributes.sort()).toEqual([
    'HttpOnly',
    'Max-Age=50400',
    'Path=/',
    'SameSite=Strict',
    'Secure',
  ]);

  api.clock.advanceBy(14 * HOUR_MS - 1);
  expect((await anonymous.get('/staff/me', { cookie })).body).toEqual(body);
  api.clock.advanceBy(1);
  expect((await anonymous.get('/staff/me', { cookie })).status).toBe(401);
});

test('the session lookup succeeds with and without a session', async () => {
  const path = '/staff/auth/session';
  expect(await anonymous.get(path)).toMatchObject({ status: 200, body: { role: null } });
  expect((await api.createClient(manager).get(path)).body).toEqual({ role: 'manager' });
});

test('signing out works only from the console, and revokes the token', async () => {
  const { cookie } = await signInStaff(manager);
  const signOutFrom = (origin) => anonymous.post('/staff/auth/sign-out', {}, { cookie, origin });
  expect((await signOutFrom('https://other.serambi.example')).status).toBe(401);
  expect((await signOutFrom('https://serambi.example')).headers.get('set-cookie')).toContain(
    'Max-Age=0',
  );
  expect((await anonymous.get('/staff/me', { cookie })).status).toBe(401);
});

test('an email without a staff account gets the same response and no code', async () => {
  expect((await anonymous.post('/staff/auth/code', { email: owner.email })).status).toBe(204);
  expect(api.outbox.listMessages(owner.email)).toEqual([]);
});
