// The access matrix checks the log of every route, and the fault tests that of real processes.
import { createPinoLogger } from '@serambi/api/adapters/pino-logger';
import { expect, test } from 'vitest';
import { findLogLeaks } from '../../support/log-leaks';
import { startTestApi } from '../support/test-api';

const logLines = [];
const api = await startTestApi({
  adapters: { logger: createPinoLogger('debug', { write: (line) => logLines.push(line) }) },
});

test('a failed statement is logged with its request id and without its values', async () => {
  const { owner } = await api.createEstate();
  const name = 'Siti Nurhaliza';
  await api.db.execute(`alter table residents add constraint injected check (name <> '${name}')`);

  const { status, headers } = await api.createClient(owner).patch('/me', { name });

  expect(status).toBe(500);
  expect(JSON.parse(logLines.findLast((line) => line.includes('Request failed')))).toMatchObject({
    requestId: headers.get('x-request-id'),
    error: { cause: { code: '23514', constraint: 'injected' } },
  });
  expect(await findLogLeaks(api, logLines, [name])).toEqual([]);
});

test('the check finds each kind of value', async () => {
  const { name, mobile, email, sessionToken } = (await api.createEstate()).owner;
  for (const value of [name, mobile, email, sessionToken, '048213', api.config.secretKey]) {
    const line = JSON.stringify({ level: 50, error: { message: `Received ${value} here` } });
    expect(await findLogLeaks(api, [line])).toContain(value);
  }
});
