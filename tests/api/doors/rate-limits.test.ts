import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';

// A twentieth of the limits of 120 door opens and 1,200 scans a minute.
const api = await startTestApi({ config: { rateLimitMultiplier: 0.05 } });
const { owner, tenant, doors } = await api.createEstate();
const RATE_LIMITED = { status: 429, body: { code: 'rate_limited' } };

test('door opens past the limit are refused without a pulse, for that resident only', async () => {
  const openGate = (account) => api.createClient(account).post(`/doors/${doors.mainGate.id}/open`);
  for (let count = 0; count < 6; count++) expect((await openGate(owner)).status).toBe(200);
  const pulseCount = api.relay.getPulseCount(doors.mainGate.id);

  expect(await openGate(owner)).toMatchObject(RATE_LIMITED);
  expect(api.relay.getPulseCount(doors.mainGate.id)).toBe(pulseCount);
  expect((await openGate(tenant)).body).toEqual({ result: 'ok' });
});

test('scans past the limit are refused, for that reader only', async () => {
  const scanCode = ({ readerToken }) =>
    api
      .createClient(readerToken)
      .post('/hardware/scans', { scanId: randomUUID(), code: 'unknown' });
  for (let count = 0; count < 60; count++)
    expect((await scanCode(doors.mainGate)).status).toBe(200);

  expect(await scanCode(doors.mainGate)).toMatchObject(RATE_LIMITED);
  expect((await scanCode(doors.sideGate)).status).toBe(200);
});
