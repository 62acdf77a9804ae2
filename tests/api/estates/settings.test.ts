import { expect, test } from 'vitest';
import { listAuditDescriptions } from '../support/audit';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { estateId, manager, guard, owner } = await api.createEstate();
const client = api.createClient(manager);

test('features and contacts change live, and a disabled feature is refused', async () => {
  const connections = [await api.connectSocket(owner), await api.connectSocket(guard)];
  const settings = {
    name: 'Angsana Court',
    enabledFeatures: ['community', 'notices', 'access', 'intercom'],
    contacts: [{ kind: 'management', name: 'Office', note: '', phone: '6123 4567', email: ' ' }],
  };

  await client.patch('/manager/estate', settings);
  const { body: saved } = await client.patch('/manager/estate', settings);

  for (const { waitForEvent } of connections)
    expect(await waitForEvent('estate.updated')).toEqual({ estateId });
  expect(saved.contacts).toEqual([
    { kind: 'management', name: 'Office', note: null, phone: '+6561234567', email: null },
  ]);
  expect((await client.get('/manager/estate')).body).toEqual(saved);
  expect((await api.createClient(owner).get('/me')).body.estate).toMatchObject({
    enabledFeatures: ['intercom', 'access', 'notices', 'community'],
    contacts: [...saved.contacts, { kind: 'support' }],
  });
  expect((await api.createClient(owner).get('/passes')).body.code).toBe('feature_disabled');
  expect(await listAuditDescriptions(api, manager)).toEqual([
    'Changed the estate’s contacts',
    'Turned passes off',
  ]);
});

test.each([
  [{}, { path: 'contacts.0.phone', code: 'phone_or_email_required' }],
  [{ phone: '123' }, { path: 'contacts.0.phone', code: 'invalid_phone' }],
  [{ email: 'dpo' }, { path: 'contacts.0.email', code: 'invalid_email' }],
  [
    { kind: 'support', phone: '61234567' },
    { path: 'contacts.0.kind', code: 'invalid' },
  ],
])('a contact with %j is refused', async (fields, expectedError) => {
  const contacts = [{ kind: 'data_protection', name: 'Officer', ...fields }];
  expect((await client.patch('/manager/estate', { contacts })).body.errors).toEqual([
    expectedError,
  ]);
});
