import { expect, test } from 'vitest';
import { createResident, generateEmail, generateMobile } from '../../../dev/fixtures/accounts';
import { listAuditDescriptions } from '../support/audit';
import { registerPushDevice } from '../support/push';
import { buildApplication, createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { getProfile, registerResident, requestCode, signIn, verifyCode } = createSignInDriver(api);

async function createEstate() {
  const estate = await api.createEstate();
  const client = api.createClient(estate.manager);
  const listResidents = async (query) =>
    (await client.get(`/manager/residents?${new URLSearchParams(query)}`)).body;
  return { ...estate, client, listResidents };
}

test('the queue is live, oldest first, and shows each household', async () => {
  const { estateId, manager, listResidents } = await createEstate();
  const managerSocket = await api.connectSocket(manager);
  const first = await registerResident(estateId, { name: 'Zainal' });
  const second = await registerResident(estateId, {
    name: 'Amy',
    block: '14',
    unitNumber: '08-03',
  });
  await managerSocket.waitForEvent('residents.changed');
  expect(await listResidents({ status: 'pending' })).toMatchObject({
    items: [
      { id: first.id, household: [{ name: 'Tan Wei Ling' }, { name: 'Marcus Lim' }] },
      { id: second.id, household: [{ name: 'Priya Nair', role: 'owner' }] },
    ],
    counts: { pending: 2, approved: 5, rejected: 0, removed: 0 },
  });
});

test('an applicant is listed with the other applicants for the unit, whatever the search', async () => {
  const { estateId, listResidents } = await createEstate();
  await registerResident(estateId, { name: 'Zainal' });
  await registerResident(estateId, { name: 'Amy', block: '14', unitNumber: '08-03' });
  await registerResident(estateId, { name: 'Bala' });
  expect((await listResidents({ status: 'pending', q: 'Zainal' })).items).toMatchObject([
    { name: 'Zainal', otherApplicantNames: ['Bala'] },
  ]);
});

test('bulk approval reaches each resident once, and skips other estates', async () => {
  const [{ estateId, manager, client }, other] = [await createEstate(), await createEstate()];
  const applicants = [
    await registerResident(estateId),
    await registerResident(estateId),
    await registerResident(other.estateId),
  ];
  const { socket, waitForEvent } = await api.connectSocket(applicants[0]);
  const { listPushes } = await registerPushDevice(api, applicants[0]);
  const residentIds = applicants.map(({ id }) => id);

  const responses = await Promise.all(
    [1, 2].map(() => client.post('/manager/residents/approve', { residentIds })),
  );

  expect(responses.flatMap(({ body }) => body.approvedIds).sort()).toEqual(
    residentIds.slice(0, 2).sort(),
  );
  expect(await waitForEvent('resident.status')).toMatchObject({
    status: 'approved',
    unitAccessStatus: 'active',
  });
  await expect.poll(() => socket.connected).toBe(false);
  expect(await listPushes()).toMatchObject([{ title: 'Welcome home' }]);
  expect((await getProfile(applicants[2])).status).toBe('pending');
  expect(await listAuditDescriptions(api, manager)).toEqual([
    'Approved a registration',
    'Approved a registration',
  ]);
});

test('a rejection needs a reason and a pending resident, and pushes follow a resubmission', async () => {
  const { estateId, owner, client } = await createEstate();
  const applicant = await registerResident(estateId);
  const { waitForEvent } = await api.connectSocket(applicant);
  const { listPushes } = await registerPushDevice(api, applicant);
  const rejectResident = async ({ id }, reason) =>
    (await client.post(`/manager/residents/${id}/reject`, { reason })).status;

  expect([
    await rejectResident(applicant, ' '),
    await rejectResident(owner, 'Wrong unit'),
    await rejectResident(applicant, 'Wrong unit'),
  ]).toEqual([400, 409, 204]);
  expect(await waitForEvent('resident.status')).toMatchObject({
    status: 'rejected',
    rejectReason: 'Wrong unit',
  });
  expect(await listPushes()).toMatchObject([{ title: 'Registration not approved' }]);

  const { body } = await api
    .createClient(applicant)
    .post('/me/application', buildApplication(estateId));
  await client.post('/manager/residents/approve', { residentIds: [body.id] });
  expect((await listPushes())[1].title).toBe('Welcome home');
});

test('search matches a name, a number, an email or a unit as typed', async () => {
  const { owner, listResidents } = await createEstate();
  const household = ['Marcus Lim', 'Tan Wei Ling'];
  for (const [q, expectedNames] of [
    ['wei ling TAN', [owner.name]],
    [`${owner.mobile.slice(3, 7)} ${owner.mobile.slice(7)}`, [owner.name]],
    [owner.email.toUpperCase(), [owner.name]],
    ['5-12', household],
    ['Blk 12 #05-12', household],
    ['12 05', household],
    ['blk 14', ['Priya Nair']],
    ['%', []],
  ]) {
    expect(
      (await listResidents({ q })).items.map(({ name }) => name),
      q,
    ).toEqual(expectedNames);
  }
});

test.each(['pending', 'rejected'])(
  '%s residents with one name and time page without gaps',
  async (status) => {
    const { estateId, owner, listResidents } = await createEstate();
    api.clock.freezeAt();
    await Promise.all(
      Array.from({ length: 35 }, () =>
        createResident(api, { estateId, unitId: owner.unitId, name: 'Lee', status }),
      ),
    );
    const first = await listResidents({ status });
    const second = await listResidents({ status, cursor: first.nextCursor });
    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([30, 5, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
  },
);

test('a corrected email needs confirming, and a corrected number signs the devices out', async () => {
  const { owner, tenant, manager, client } = await createEstate();
  const correctTenant = async (details) =>
    (await client.patch(`/manager/residents/${tenant.id}`, details)).body;
  expect(await correctTenant({ role: 'owner', email: tenant.email })).toMatchObject({
    role: 'owner',
    isEmailConfirmed: true,
  });
  expect((await correctTenant({ email: generateEmail() })).isEmailConfirmed).toBe(false);
  for (const address of [{}, { block: '14', unitNumber: '08-03' }]) {
    expect((await correctTenant({ ...address, mobile: owner.mobile })).errors).toEqual([
      { path: 'mobile', code: 'mobile_taken' },
    ]);
  }
  expect((await getProfile(tenant)).id).toBe(tenant.id);

  const { mobile } = await correctTenant({ mobile: generateMobile() });

  expect((await getProfile(tenant)).code).toBe('unauthenticated');
  expect((await getProfile(await signIn(mobile))).id).toBe(tenant.id);
  expect(await listAuditDescriptions(api, manager)).toEqual(
    ['role', 'email', 'mobile'].map((field) => `Corrected a resident’s ${field}`),
  );
});

test.each([{}, { block: '14', unitNumber: '08-03' }])(
  'after a number is corrected with %j, the email stops signing in',
  async (address) => {
    const { tenant, client } = await createEstate();
    const code = await requestCode(tenant.email);

    await client.patch(`/manager/residents/${tenant.id}`, { ...address, mobile: generateMobile() });

    expect((await verifyCode(tenant.email, code)).body.errors).toEqual([
      { path: 'code', code: 'invalid_code' },
    ]);
  },
);

test('a resident moved to another unit keeps their session and settings, and joins it now', async () => {
  const { tenant, client } = await createEstate();
  api.clock.freezeAt();
  await api.createClient(tenant).put('/prefs', { notices: false });
  await client.patch(`/manager/residents/${tenant.id}`, { block: '14', unitNumber: '08-03' });
  expect((await api.createClient(tenant).get('/prefs')).body.notices).toBe(false);
  expect(await getProfile(tenant)).toMatchObject({
    status: 'approved',
    unit: { block: '14', number: '08-03' },
    unitJoinedAt: api.clock.now().toISOString(),
  });
});

test('moving out ends door access at once, for that resident alone', async () => {
  const { owner, tenant, doors, manager, client } = await createEstate();
  const { waitForEvent } = await api.connectSocket(tenant);
  const openGate = async (account) =>
    (await api.createClient(account).post(`/doors/${doors.mainGate.id}/open`)).status;

  await client.post(`/manager/residents/${tenant.id}/move-out`);

  expect((await waitForEvent('resident.status')).status).toBe('removed');
  expect([await openGate(tenant), await openGate(owner)]).toEqual([403, 200]);
  expect(await listAuditDescriptions(api, manager)).toEqual(['Moved a resident out']);
});

test('a resident of another estate is not found', async () => {
  const [{ client }, { owner }] = [await createEstate(), await createEstate()];
  const path = `/manager/residents/${owner.id}`;
  const responses = await Promise.all([
    client.get(path),
    client.patch(path, { name: 'Changed' }),
    client.post(`${path}/reject`, { reason: 'No' }),
    client.post(`${path}/move-out`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});
