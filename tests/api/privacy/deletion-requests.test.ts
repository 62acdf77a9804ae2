import { auditEntries } from '@serambi/api/common/audit/audit.tables';
import { residents } from '@serambi/api/modules/residents/residents.tables';
import { DAY_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { signInResident } from '../../../dev/fixtures/accounts';
import { buildApplication, createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { anonymous, getProfile, registerResident } = createSignInDriver(api);

const countResidentRows = ({ mobile }) => api.db.$count(residents, eq(residents.mobile, mobile));

/** A rejected resident, one who moved out, and a pending one who applied twice. */
async function createUnapprovedResidents() {
  const { estateId, manager, tenant: removed } = await api.createEstate();
  const [rejected, pending] = [await registerResident(estateId), await registerResident(estateId)];
  await api
    .createClient(manager)
    .post(`/manager/residents/${rejected.id}/reject`, { reason: 'Unknown' });
  await api.createClient(manager).post(`/manager/residents/${removed.id}/move-out`);
  await api.createClient(pending).post('/me/application', buildApplication(estateId));
  return [rejected, removed, pending];
}

test('a request signs every device out at once, and the email stops signing in', async () => {
  const { owner, tenant } = await api.createEstate();
  const tablet = await signInResident(api, owner.id);
  const { socket } = await api.connectSocket(tablet);

  expect((await api.createClient(owner).post('/deletion')).status).toBe(204);

  for (const tokens of [owner, tablet]) {
    expect((await getProfile(tokens)).code).toBe('unauthenticated');
    expect((await anonymous.post('/auth/refresh', tokens)).status).toBe(401);
  }
  await expect.poll(() => socket.connected).toBe(false);
  await anonymous.post('/auth/code', { identifier: owner.email });
  expect(api.outbox.listMessages(owner.email)).toEqual([]);
  expect((await api.createClient(tenant).get('/me/household')).body.items).toMatchObject([
    { id: tenant.id },
  ]);
});

test('a request at once hides the posts of an earlier residency', async () => {
  const { owner, tenant, manager } = await api.createEstate();
  const [reader, author] = [owner, tenant].map(api.createClient);
  await reader.put('/community/membership', { displayName: 'Wei Ling', hasAcceptedRules: true });
  await author.put('/community/membership', { displayName: 'Marcus', hasAcceptedRules: true });
  const { body: post } = await author.post('/community/posts', {
    type: 'discussion',
    body: 'Tennis on Sunday?',
  });
  await api
    .createClient(manager)
    .patch(`/manager/residents/${tenant.id}`, { block: '14', unitNumber: '08-03' });
  expect((await reader.get(`/community/posts/${post.id}`)).status).toBe(200);

  await author.post('/deletion');

  expect((await reader.get(`/community/posts/${post.id}`)).status).toBe(404);
});

test('the purge completes the request, and spares a new account with the same number', async () => {
  const { estateId, owner, manager } = await api.createEstate();
  const listRequests = async (status) =>
    (await api.createClient(manager).get(`/manager/deletion-requests?status=${status}`)).body.items;
  await api.createClient(owner).post('/deletion');
  expect(await listRequests('open')).toMatchObject([
    { resident: { name: owner.name, block: '12', number: '05-12' } },
  ]);
  const newAccount = await registerResident(estateId, { mobile: owner.mobile });

  await api.advanceTime(29 * DAY_MS);

  expect(await listRequests('open')).toEqual([]);
  expect(await listRequests('done')).toMatchObject([{ status: 'done', resident: null }]);
  expect(await countResidentRows(owner)).toBe(1);
  const { body: tokens } = await anonymous.post('/auth/refresh', newAccount);
  expect((await getProfile(tokens)).id).toBe(newAccount.id);
});

test('a resident in any status can request deletion, which covers earlier applications', async () => {
  const accounts = await createUnapprovedResidents();
  for (const account of accounts) await api.createClient(account).post('/deletion');
  await api.advanceTime(29 * DAY_MS);
  expect(await Promise.all(accounts.map(countResidentRows))).toEqual([0, 0, 0]);
});

test('a request covers an earlier residency when the latest application expires first', async () => {
  const { estateId, manager, tenant } = await api.createEstate();
  const [managerClient, client] = [manager, tenant].map(api.createClient);
  await managerClient.post(`/manager/residents/${tenant.id}/move-out`);
  const { body: applicant } = await client.post('/me/application', buildApplication(estateId));
  await managerClient.post(`/manager/residents/${applicant.id}/reject`, { reason: 'Unknown' });
  await api.advanceTime(85 * DAY_MS);

  expect((await client.post('/deletion')).status).toBe(204);
  await api.advanceTime(6 * DAY_MS);
  await api.advanceTime(23 * DAY_MS);

  expect(await countResidentRows(tenant)).toBe(0);
});

test('an ended application is purged after 90 days, and a residency and its audit after a year', async () => {
  const accounts = await createUnapprovedResidents();
  await api.advanceTime(89 * DAY_MS);
  expect(await Promise.all(accounts.map(countResidentRows))).toEqual([1, 1, 2]);
  await api.advanceTime(2 * DAY_MS);
  expect(await Promise.all(accounts.map(countResidentRows))).toEqual([0, 1, 1]);
  expect(await api.db.$count(auditEntries)).toBeGreaterThan(0);
  await api.advanceTime(276 * DAY_MS);
  expect(await Promise.all(accounts.map(countResidentRows))).toEqual([0, 0, 1]);
  expect(await api.db.$count(auditEntries)).toBe(0);
});
