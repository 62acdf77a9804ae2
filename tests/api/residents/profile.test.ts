import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { generateEmail } from '../../../dev/fixtures/accounts';
import { uploadPhoto } from '../support/photos';
import { createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { anonymous, getProfile, readCode, registerResident, signIn, verifyCode } =
  createSignInDriver(api);
const { estateId, owner, tenant, neighbors, manager } = await api.createEstate();

async function requestEmailCode(account, email) {
  await api.createClient(account).post('/me/email/code', { email });
  return { email, code: readCode(email) };
}

test('parallel requests each get their own profile', async () => {
  const accounts = [owner, tenant, ...neighbors, owner];
  const profiles = await Promise.all(accounts.map(getProfile));
  expect(profiles).toMatchObject(
    accounts.map(({ id, mobile, unitId }) => ({ id, mobile, unit: { id: unitId } })),
  );
});

test('an email signs in only after the signed-in resident has confirmed it', async () => {
  const resident = await registerResident(estateId);
  await anonymous.post('/auth/code', { identifier: resident.email });
  expect(api.outbox.listMessages(resident.email)).toEqual([]);

  const confirmation = await requestEmailCode(resident, resident.email);
  expect((await verifyCode(resident.email, confirmation.code)).status).toBe(400);
  expect((await api.createClient(owner).post('/me/email/confirm', confirmation)).status).toBe(400);
  const { body } = await api.createClient(resident).post('/me/email/confirm', confirmation);

  expect(body.isEmailConfirmed).toBe(true);
  expect((await getProfile(await signIn(resident.email))).id).toBe(resident.id);
});

test('confirming another email stops a code that was sent to the previous one', async () => {
  const [neighbor] = neighbors;
  await anonymous.post('/auth/code', { identifier: neighbor.email });
  const confirmation = await requestEmailCode(neighbor, generateEmail());
  expect((await getProfile(neighbor)).email).toBe(neighbor.email);
  expect(
    (await api.createClient(neighbor).post('/me/email/confirm', confirmation)).body.email,
  ).toBe(confirmation.email);
  expect((await verifyCode(neighbor.email, readCode(neighbor.email))).status).toBe(400);
});

test('a household can register with one email, which only one account can confirm', async () => {
  const resident = await registerResident(estateId, { email: owner.email });
  const { body } = await api
    .createClient(resident)
    .post('/me/email/confirm', await requestEmailCode(resident, owner.email));
  expect(body.errors).toEqual([{ path: 'email', code: 'email_taken' }]);
});

test('the household lists approved residents without their contact details', async () => {
  await registerResident(estateId);
  expect((await api.createClient(tenant).get('/me/household')).body.items).toEqual([
    { id: owner.id, name: 'Tan Wei Ling', role: 'owner', photoUrl: null },
    { id: tenant.id, name: 'Marcus Lim', role: 'tenant', photoUrl: null },
  ]);
});

test('a resident edits their name and photo, which the household and managers can see', async () => {
  const client = api.createClient(tenant);
  const applicant = await registerResident(estateId);
  const photo = await uploadPhoto(client);
  const getPhotoStatus = async (account) =>
    (await api.createClient(account).get(`/files/${photo.id}`)).status;
  expect((await api.createClient(owner).patch('/me', { photoId: photo.id })).status).toBe(400);

  await client.patch('/me', { photoId: photo.id, role: 'owner' });
  const { body } = await client.patch('/me', { name: ' 林志明 ' });

  expect(body).toMatchObject({ name: '林志明', photoUrl: photo.thumbnailUrl, role: 'tenant' });
  expect(
    await Promise.all([tenant, owner, manager, neighbors[0], applicant].map(getPhotoStatus)),
  ).toEqual([200, 200, 200, 404, 404]);
  expect((await client.patch('/me', { photoId: null })).body.photoUrl).toBeNull();
  expect(await getPhotoStatus(owner)).toBe(404);
});

test('the photo follows a move to another unit and outlasts the purge of the previous row', async () => {
  const estate = await api.createEstate();
  const client = api.createClient(estate.tenant);
  const photo = await uploadPhoto(client);
  const { photoUrl } = (await client.patch('/me', { photoId: photo.id })).body;
  const { unit } = await getProfile(estate.neighbors[0]);

  await api.createClient(estate.manager).patch(`/manager/residents/${estate.tenant.id}`, {
    block: unit.block,
    unitNumber: unit.number,
  });
  await api.advanceTime(367 * DAY_MS);

  const tokens = await signIn(estate.tenant.mobile);
  expect(await getProfile(tokens)).toMatchObject({ photoUrl, unit: { id: unit.id } });
  expect((await api.createClient(tokens).get(`/files/${photo.id}`)).status).toBe(200);
});
