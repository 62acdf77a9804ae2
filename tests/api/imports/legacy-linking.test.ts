import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { buildApplication, createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';
import { createLegacyEstate } from './legacy-estate';

const LEGACY_UNIT = { block: '14', unitNumber: '08-03' };
const api = await startTestApi();
const { getProfile, registerResident, signIn } = createSignInDriver(api);

async function hasGymDoor(account) {
  return (await api.createClient(account).get('/doors')).body.items.some(
    ({ name }) => name === 'Gym',
  );
}

async function listLinkMails(staff) {
  await api.waitForJobs();
  return api.outbox.listMessages(staff.email).filter(({ subject }) => subject.includes('linked'));
}

test('verifying the number links the account once, approved and with its doors', async () => {
  const { mobile, manager, guard, neighbors, importAccounts, listAccounts } =
    await createLegacyEstate(api);
  await importAccounts();
  expect(await hasGymDoor(neighbors[0])).toBe(false);
  api.clock.advanceBy(89 * DAY_MS);

  const tokens = await signIn(mobile);

  const profile = await getProfile(tokens);
  expect(profile).toMatchObject({
    name: 'Chua Bee Lian',
    role: 'tenant',
    status: 'approved',
    purposeNoticeVersion: null,
    unit: { number: '08-03' },
  });
  expect(await hasGymDoor(tokens)).toBe(true);
  expect(await getProfile(await signIn(mobile))).toEqual(profile);
  expect(await listAccounts()).toMatchObject([{ status: 'linked', name: 'Chua Bee Lian' }]);
  expect(await listLinkMails(manager)).toMatchObject([
    { subject: 'Angsana Court: Account linked for Blk 14 #08-03' },
  ]);
  expect(await listLinkMails(guard)).toEqual([]);
});

test('a record over 90 days old leads to Pending, and its doors follow the approval', async () => {
  const { mobile, client, manager, neighbors, importAccounts } = await createLegacyEstate(api);
  await importAccounts();
  api.clock.advanceBy(91 * DAY_MS);

  const { id, status } = await getProfile(await signIn(mobile));

  expect([status, await hasGymDoor(neighbors[0])]).toEqual(['pending', false]);
  expect((await listLinkMails(manager))[0].text).toContain('waiting for your approval');
  expect((await client.get(`/manager/residents/${id}`)).body.legacyAccountId).toBe('A1');
  await client.post('/manager/residents/approve', { residentIds: [id] });
  expect(await hasGymDoor(neighbors[0])).toBe(true);
});

test('a linked applicant who applies again keeps the record and its doors', async () => {
  const { estateId, mobile, client, neighbors, importAccounts } = await createLegacyEstate(api);
  await importAccounts();
  api.clock.advanceBy(91 * DAY_MS);
  const applicant = api.createClient(await signIn(mobile));

  const { id } = (await applicant.post('/me/application', buildApplication(estateId, LEGACY_UNIT)))
    .body;

  expect((await client.get(`/manager/residents/${id}`)).body.legacyAccountId).toBe('A1');
  expect(await hasGymDoor(neighbors[0])).toBe(false);
  await client.post('/manager/residents/approve', { residentIds: [id] });
  expect(await hasGymDoor(neighbors[0])).toBe(true);
});

test('a linked applicant who is corrected to another unit adds no doors to the recorded unit', async () => {
  const { mobile, client, neighbors, importAccounts } = await createLegacyEstate(api);
  await importAccounts();
  api.clock.advanceBy(91 * DAY_MS);
  const { id } = await getProfile(await signIn(mobile));
  const details = { email: '', block: '12', unitNumber: '05-12' };
  expect((await client.patch(`/manager/residents/${id}`, details)).status).toBe(200);
  await client.post('/manager/residents/approve', { residentIds: [id] });
  expect(await hasGymDoor(neighbors[0])).toBe(false);
});

test.each([
  [LEGACY_UNIT, { status: 'approved', role: 'tenant' }],
  [
    { block: '12', unitNumber: '05-12' },
    { status: 'pending', role: 'owner' },
  ],
])('an applicant as owner of %j becomes %j', async (address, expected) => {
  const { estateId, mobile, importAccounts } = await createLegacyEstate(api);
  const { id } = await registerResident(estateId, { ...address, mobile, role: 'owner' });
  await importAccounts();
  expect(await getProfile(await signIn(mobile))).toMatchObject({ id, ...expected });
});

test('an applicant who corrected their own details still links', async () => {
  const { estateId, mobile, importAccounts } = await createLegacyEstate(api);
  const resident = await registerResident(estateId, { mobile });
  await api.createClient(resident).post('/me/application', buildApplication(estateId, LEGACY_UNIT));
  await importAccounts();

  expect(await hasGymDoor(await signIn(mobile))).toBe(true);
});

test('a resident who is already approved gains the doors', async () => {
  const {
    neighbors: [neighbor],
    importAccounts,
    listAccounts,
  } = await createLegacyEstate(api);
  await importAccounts([{ mobile: neighbor.mobile }]);
  expect(await listAccounts()).toMatchObject([{ status: 'registered' }]);
  expect(await hasGymDoor(await signIn(neighbor.mobile))).toBe(true);
  expect(await getProfile(neighbor)).toMatchObject({ name: neighbor.name, role: 'owner' });
});

test('a rejected resident never links, even after applying again', async () => {
  const { estateId, mobile, client, importAccounts } = await createLegacyEstate(api);
  const resident = await registerResident(estateId, { ...LEGACY_UNIT, mobile });
  await client.post(`/manager/residents/${resident.id}/reject`, { reason: 'Tenancy ended' });
  await importAccounts();
  expect((await getProfile(await signIn(mobile))).status).toBe('rejected');
  await api.createClient(resident).post('/me/application', buildApplication(estateId, LEGACY_UNIT));
  expect((await getProfile(await signIn(mobile))).status).toBe('pending');
});

test('a resident who moved out never links, even after their purge', async () => {
  const {
    neighbors: [{ id, mobile }],
    client,
    importAccounts,
  } = await createLegacyEstate(api);
  await client.post(`/manager/residents/${id}/move-out`);
  await importAccounts([{ mobile }]);
  expect((await getProfile(await signIn(mobile))).status).toBe('removed');
  await api.advanceTime(360 * DAY_MS);
  await importAccounts([{ id: 'A2', mobile }]);
  await api.advanceTime(7 * DAY_MS);
  expect(Object.keys(await signIn(mobile))).toEqual(['registrationToken']);
});

test('a used id stays used after a purge and a second import', async () => {
  const { mobile, importAccounts, listAccounts } = await createLegacyEstate(api);
  await importAccounts();
  await api.createClient(await signIn(mobile)).post('/deletion');
  await api.advanceTime(30 * DAY_MS);

  expect((await importAccounts()).accounts).toMatchObject([{ change: 'used', addedDoorNames: [] }]);

  expect(await listAccounts()).toMatchObject([
    { legacyId: 'A1', status: 'closed', name: null, mobile: null },
  ]);
  expect(Object.keys(await signIn(mobile))).toEqual(['registrationToken']);
});
