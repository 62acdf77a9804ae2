import { passes, passGroups } from '@serambi/api/modules/passes/passes.tables';
import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { ADMITTED, buildDenial, createPassScenario, listVisitorNames } from './pass-scenario';

const api = await startTestApi();

async function listStoredRows({ estateId }) {
  const rows = await Promise.all(
    [passes, passGroups].map((table) =>
      api.db.select().from(table).where(eq(table.estateId, estateId)),
    ),
  );
  return rows.flat();
}

test('moving out revokes that resident’s passes of every kind, and nobody else’s', async () => {
  const { estate, manager, tenant, createPass, createGroup, createSeries, getPass, scanPass } =
    await createPassScenario(api);
  const ownerPass = await createPass();
  const tenantPasses = [
    await createPass({}, tenant),
    await createSeries({}, tenant),
    ...(await createGroup({}, tenant)).guests,
  ];

  await manager.post(`/manager/residents/${estate.tenant.id}/move-out`);

  for (const pass of tenantPasses) {
    expect((await getPass(pass)).status).toBe('revoked');
    expect(await scanPass('mainGate', pass)).toEqual(buildDenial('revoked'));
  }
  expect(await scanPass('mainGate', ownerPass)).toEqual(ADMITTED);
});

test('a resident’s passes are in their data export, and are deleted with their account', async () => {
  const { estate, tenant, createPass, createGroup, getPass } = await createPassScenario(api);
  const ownerPass = await createPass();
  const { guests } = await createGroup({ guestNames: ['Priya'] }, tenant);

  const { body } = await tenant.get('/me/data-export');
  expect(body.passes).toMatchObject([{ visitorName: 'Priya', partyTitle: 'Birthday dinner' }]);
  expect(JSON.stringify(body)).not.toContain(guests[0].code);

  await tenant.post('/deletion');
  expect((await getPass(guests[0])).status).toBe('revoked');
  await api.advanceTime(30 * DAY_MS);
  expect(await listStoredRows(estate)).toMatchObject([{ id: ownerPass.id }]);
});

test('names and plates are erased 90 days after a pass ends, and the pass after 12 months', async () => {
  const { estate, manager, createPass, createGroup, getPass } = await createPassScenario(api);
  const pass = await createPass({ plate: 'SBA1234G' });
  await createGroup();

  await api.advanceTime(90 * DAY_MS + 4 * HOUR_MS - 1);
  expect(await listVisitorNames(manager, '/manager/passes', { q: 'aunty' })).toEqual(['Aunty Mei']);

  await api.advanceTime(1);
  expect(await getPass(pass)).toMatchObject({ status: 'expired', visitorName: null, plate: null });
  expect(JSON.stringify(await listStoredRows(estate))).not.toMatch(
    /aunty|sba1234g|daniel|birthday/i,
  );

  await api.advanceTime(276 * DAY_MS);
  expect(await listStoredRows(estate)).toEqual([]);
});
