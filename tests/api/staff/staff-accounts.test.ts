import { buildManagerFilter, staffAccounts } from '@serambi/api/modules/staff/staff.tables';
import { DAY_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createStaffAccount, generateEmail } from '../../../dev/fixtures/accounts';
import { listAuditDescriptions } from '../support/audit';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

test('a retried request adds one account and sends one invitation', async () => {
  const { manager } = await api.createEstate();
  const client = api.createClient(manager);
  const input = { name: 'Azman Ali', email: generateEmail(), role: 'guard' };
  const createAccount = (key) => client.post('/manager/staff', input, { 'idempotency-key': key });

  expect((await createAccount('a')).body).toEqual((await createAccount('a')).body);

  expect((await createAccount('b')).body.errors).toEqual([{ path: 'email', code: 'email_taken' }]);
  expect((await client.get('/manager/staff')).body.items).toMatchObject([
    { name: 'Grace Koh', isCurrent: true },
    { ...input, lastSignedInAt: null },
    { name: 'Suresh Pillai' },
  ]);
  await api.waitForJobs();
  expect(api.outbox.listMessages(input.email)).toMatchObject([
    { subject: 'Angsana Court: Your Serambi account is ready' },
  ]);
  expect(await listAuditDescriptions(api, manager)).toEqual(['Added Azman Ali as a guard']);
});

test('a change of role signs the account out', async () => {
  const { manager, guard } = await api.createEstate();
  const { body } = await api
    .createClient(manager)
    .patch(`/manager/staff/${guard.id}`, { role: 'manager' });
  expect(body).toMatchObject({ name: guard.name, role: 'manager' });
  expect((await api.createClient(guard).get('/staff/me')).status).toBe(401);
});

test('the last manager can be neither removed nor made a guard', async () => {
  const [{ manager }, other] = [await api.createEstate(), await api.createEstate()];
  const client = api.createClient(manager);
  const path = `/manager/staff/${manager.id}`;
  expect((await client.delete(path)).body.code).toBe('last_manager');
  expect((await client.patch(path, { role: 'guard' })).body.code).toBe('last_manager');
  expect((await api.createClient(other.manager).delete(path)).status).toBe(404);
  expect((await client.get('/staff/me')).body.role).toBe('manager');
});

test('one manager remains when all of them leave at once', async () => {
  const { estateId, manager } = await api.createEstate();
  const others = await Promise.all(
    [...'ABCDE'].map((name) => createStaffAccount(api, { estateId, name, role: 'manager' })),
  );
  const responses = await Promise.all(
    [manager, ...others].map((account) =>
      api.createClient(account).delete(`/manager/staff/${account.id}`),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 409]);
  expect(await api.db.$count(staffAccounts, buildManagerFilter(estateId))).toBe(1);
});

test('a removed account is signed out, frees its email, and loses its name after a year', async () => {
  const { manager, guard } = await api.createEstate();
  const client = api.createClient(manager);
  const { socket } = await api.connectSocket(guard);

  await client.delete(`/manager/staff/${guard.id}`);

  await expect.poll(() => socket.connected).toBe(false);
  expect((await client.post('/manager/staff', { ...guard, role: 'guard' })).status).toBe(201);
  expect((await api.createClient(guard).get('/staff/me')).status).toBe(401);
  await api.advanceTime(367 * DAY_MS);
  expect(
    await api.db.select().from(staffAccounts).where(eq(staffAccounts.id, guard.id)),
  ).toMatchObject([{ name: 'Former staff member', email: '' }]);
});
