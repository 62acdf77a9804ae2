import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

test('the download has every registration of the resident, and no credential or other person', async () => {
  const { owner, tenant, manager } = await api.createEstate();
  await api
    .createClient(manager)
    .patch(`/manager/residents/${tenant.id}`, { block: '14', unitNumber: '08-03' });

  const { body } = await api.createClient(tenant).get('/me/data-export');

  expect(body).toMatchObject({
    profile: {
      name: tenant.name,
      mobile: tenant.mobile,
      email: tenant.email,
      estate: 'Angsana Court',
      unitNumber: '08-03',
    },
    devices: [{ name: 'iPhone 16', platform: 'ios' }],
    earlierRegistrations: [{ profile: { unitNumber: '05-12', status: 'removed' } }],
  });
  for (const text of [owner.name, owner.mobile, owner.email, 'Hash'])
    expect(JSON.stringify(body)).not.toContain(text);
});
