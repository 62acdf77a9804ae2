import { auditEntries } from '@serambi/api/common/audit/audit.tables';
import { AuditLog } from '@serambi/api/common/audit/audit-log';
import { passes } from '@serambi/api/modules/passes/passes.tables';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { ADMITTED, buildDenial, createPassScenario } from './pass-scenario';

const api = await startTestApi();

test('Admit counts the named pass once, sends no command, and starts a visit', async () => {
  const { guard, manager, createPass, getPass, scanPass, getPulseCount } =
    await createPassScenario(api);
  const [shownPass, namesakePass] = [await createPass({ maxEntries: 2 }), await createPass()];
  await guard.post('/guard/passes/lookup', { query: namesakePass.code });
  const admitVisitor = async () =>
    (await guard.post(`/guard/passes/${shownPass.id}/admit`, {}, { 'idempotency-key': 'one' }))
      .body;

  expect(await Promise.all([admitVisitor(), admitVisitor()])).toMatchObject(
    Array(2).fill({ result: 'ok', pass: { id: shownPass.id, usedEntries: 1 } }),
  );

  expect(await getPass(namesakePass)).toEqual(namesakePass);
  expect(getPulseCount('mainGate')).toBe(0);
  expect(await listAllItems(manager, `/manager/passes/${shownPass.id}/history`)).toMatchObject([
    { result: 'ok', doorName: null },
  ]);
  expect(await scanPass('lobby', shownPass)).toEqual(ADMITTED);
  expect((await getPass(shownPass)).usedEntries).toBe(1);
});

test('an entry that a guard counted is not returned when the lobby then fails to open', async () => {
  const { guard, createPass, getPass, scanPass, setRelayStatus } = await createPassScenario(api);
  const pass = await createPass();
  await guard.post(`/guard/passes/${pass.id}/admit`);

  setRelayStatus('lobby', 'relay_failed');
  expect((await scanPass('lobby', pass)).reason).toBe('relay_failed');

  expect((await getPass(pass)).usedEntries).toBe(1);
});

test('an entry and its audit row are stored together or not at all', async () => {
  const { guard, createPass, getPass } = await createPassScenario(api);
  const pass = await createPass();
  const admitVisitor = () =>
    guard.post(`/guard/passes/${pass.id}/admit`, {}, { 'idempotency-key': 'one' });
  vi.spyOn(api.application.get(AuditLog), 'recordAction').mockRejectedValueOnce(
    new Error('Audit insert failed'),
  );

  expect((await admitVisitor()).status).toBe(500);
  expect(await getPass(pass)).toEqual(pass);

  expect((await admitVisitor()).body).toMatchObject({ result: 'ok', pass: { usedEntries: 1 } });
  expect(await api.db.$count(auditEntries, eq(auditEntries.targetId, pass.id))).toBe(1);
});

test('a pass that its creator’s move-out missed is refused on the card and at the gate', async () => {
  const { estate, guard, manager, tenant, createPass, scanPass } = await createPassScenario(api);
  const pass = await createPass({}, tenant);
  await manager.post(`/manager/residents/${estate.tenant.id}/move-out`);
  // The state of a pass that was inserted while the move-out was revoking the others.
  await api.db.update(passes).set({ revokedAt: null }).where(eq(passes.id, pass.id));

  expect((await guard.get(`/guard/passes/${pass.id}`)).body.denialReason).toBe('revoked');
  expect((await guard.post(`/guard/passes/${pass.id}/admit`)).body.reason).toBe('revoked');
  expect(await scanPass('mainGate', pass)).toEqual(buildDenial('revoked'));
});
