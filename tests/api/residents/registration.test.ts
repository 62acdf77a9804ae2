import { randomUUID } from 'node:crypto';
import { residents } from '@serambi/api/modules/residents/residents.tables';
import { MINUTE_MS } from '@serambi/contracts/common';
import { PURPOSE_NOTICE_VERSION } from '@serambi/contracts/residents';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { generateMobile } from '../../../dev/fixtures/accounts';
import { buildApplication, createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { anonymous, getProfile, registerResident, signIn } = createSignInDriver(api);
const { estateId, manager, owner } = await api.createEstate();
const managerClient = api.createClient(manager);

test('the estate list needs no credential, and has blocks and the data protection officer', async () => {
  const { body } = await anonymous.get('/estates');
  expect(body.items.find((estate) => estate.id === estateId)).toEqual({
    id: estateId,
    name: 'Angsana Court',
    address: '8 Angsana Walk, Singapore 579008',
    blocks: ['12', '14', '16'],
    dataProtectionContact: expect.objectContaining({ email: 'dpo@estate.example' }),
  });
});

test('registration normalizes typed input and creates a pending resident', async () => {
  const resident = await registerResident(estateId, {
    email: ' Aisyah@Example.COM ',
    block: 'Blk 12',
    unitNumber: '# 5 – 12',
  });
  expect(resident).toMatchObject({
    status: 'pending',
    email: 'aisyah@example.com',
    isEmailConfirmed: false,
    unit: { id: owner.unitId, block: '12', number: '05-12', accessStatus: 'pending' },
    estate: { id: estateId, name: 'Angsana Court' },
  });
  expect(resident.estate.contacts.at(-1)).toMatchObject({
    kind: 'support',
    email: 'support@serambi.example',
  });
  const [row] = await api.db.select().from(residents).where(eq(residents.id, resident.id));
  expect(row.purposeNoticeVersion).toBe(PURPOSE_NOTICE_VERSION);
  expect((await api.createClient(resident).get('/me/household')).body.code).toBe(
    'resident_not_approved',
  );
});

test.each([
  [{ unitNumber: '99-99' }, { path: 'unitNumber', code: 'unknown_unit' }],
  [{ unitNumber: 'five' }, { path: 'unitNumber', code: 'invalid_unit_number' }],
  [{ block: '12A' }, { path: 'block', code: 'unknown_block' }],
  [{ estateId: randomUUID() }, { path: 'estateId', code: 'unknown_estate' }],
])('%o is a field error that keeps the registration token', async (overrides, expectedError) => {
  const application = buildApplication(estateId, await signIn(generateMobile()));
  for (const path of ['/estates/check-unit', '/residents']) {
    const { status, body } = await anonymous.post(path, { ...application, ...overrides });
    expect([status, body.errors]).toEqual([400, [expectedError]]);
  }
  expect((await anonymous.post('/estates/check-unit', application)).status).toBe(204);
  expect((await anonymous.post('/residents', application)).status).toBe(201);
});

test.each(['name', 'email', 'block', 'unitNumber', 'registrationToken'])(
  'a NUL character in %s is a 400',
  async (path) => {
    const application = buildApplication(estateId, { registrationToken: 'registration_a' });
    const { status, body } = await anonymous.post('/residents', {
      ...application,
      [path]: `${application[path]}\0`,
    });
    expect([status, body.errors[0].path]).toEqual([400, path]);
  },
);

test('a registration token expires', async () => {
  const application = buildApplication(estateId, await signIn(generateMobile()));
  api.clock.advanceBy(30 * MINUTE_MS);
  expect((await anonymous.post('/residents', application)).body.code).toBe('registration_expired');
});

test('parallel registrations of one number create one account', async () => {
  const mobile = generateMobile();
  const [first, second] = [await signIn(mobile), await signIn(mobile)];
  const responses = await Promise.all(
    [first, first, second].map((token) =>
      anonymous.post('/residents', buildApplication(estateId, token)),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 401, 401]);
});

test('a rejected resident sees the reason, and applies again on the same session', async () => {
  const resident = await registerResident(estateId);
  const reason = 'Not on the tenancy agreement';
  await managerClient.post(`/manager/residents/${resident.id}/reject`, { reason });
  expect(await getProfile(await signIn(resident.mobile))).toMatchObject({
    status: 'rejected',
    rejectReason: reason,
  });

  const application = buildApplication(estateId, { block: '14', unitNumber: '8-3' });
  const { body } = await api.createClient(resident).post('/me/application', application);

  expect(body).toMatchObject({ status: 'pending', rejectReason: null, unit: { number: '08-03' } });
  expect(await getProfile(resident)).toEqual(body);
  expect((await managerClient.get(`/manager/residents/${body.id}`)).body.rejectReason).toBe(reason);
});

test('an approval does not cover details that changed after the manager read them', async () => {
  const resident = await registerResident(estateId);
  await api
    .createClient(resident)
    .post('/me/application', buildApplication(estateId, { block: '16', unitNumber: '03-01' }));
  const { body } = await managerClient.post('/manager/residents/approve', {
    residentIds: [resident.id],
  });
  expect(body.approvedIds).toEqual([]);
  expect((await getProfile(resident)).status).toBe('pending');
});

test('a resident applies to another estate only after moving out', async () => {
  const previous = await api.createEstate();
  const client = api.createClient(previous.tenant);
  const application = buildApplication(estateId, { email: previous.tenant.email });
  expect((await client.post('/me/application', application)).status).toBe(409);

  await api
    .createClient(previous.manager)
    .post(`/manager/residents/${previous.tenant.id}/move-out`);

  expect((await client.post('/me/application', application)).body).toMatchObject({
    status: 'pending',
    isEmailConfirmed: true,
    unitJoinedAt: null,
    estate: { id: estateId },
  });
});

test('an application from a recycled number signs its previous holder out', async () => {
  const previous = await api.createEstate();
  await api
    .createClient(previous.manager)
    .post(`/manager/residents/${previous.tenant.id}/move-out`);

  const newHolder = await signIn(previous.tenant.mobile);
  await api.createClient(newHolder).post('/me/application', buildApplication(estateId));

  expect((await getProfile(previous.tenant)).code).toBe('unauthenticated');
  expect(await getProfile(newHolder)).toMatchObject({ status: 'pending', isEmailConfirmed: false });
});
