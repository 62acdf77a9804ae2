import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MEGABYTE } from '@serambi/contracts/files';
import { expect, test } from 'vitest';
import { createFileForm } from '../../support/http-client';
import { listAuditDescriptions } from '../support/audit';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

async function createImporter() {
  const { manager } = await api.createEstate();
  const client = api.createClient(manager);
  return {
    manager,
    client,
    importUnits: async (content, query = '') =>
      (await client.post(`/manager/unit-imports${query}`, createFileForm(content, 'units.csv')))
        .body,
    countUnits: async () => (await client.get('/manager/units')).body.counts.total,
  };
}

test('the template previews without a change, and imports repeatably', async () => {
  const { manager, client, importUnits, countUnits } = await createImporter();
  const { body: template } = await client.get('/manager/unit-imports/template');

  expect(await importUnits(template, '?dryRun=true')).toEqual({
    units: [
      { block: '12', number: '05-12' },
      { block: '12A', number: 'B1-03' },
    ],
    errors: [],
    newUnitCount: 1,
    isApplied: false,
  });
  expect(await countUnits()).toBe(4);
  expect(await importUnits(template)).toMatchObject({ newUnitCount: 1, isApplied: true });
  expect(await importUnits(template, '?dryRun=false')).toMatchObject({
    newUnitCount: 0,
    isApplied: true,
  });
  expect(await countUnits()).toBe(5);
  expect(await listAuditDescriptions(api, manager)).toEqual([
    'Imported units: 1 new of 2',
    'Imported units: 0 new of 2',
  ]);
});

test('a file with a row error or past the size limit changes nothing', async () => {
  const { importUnits, countUnits } = await createImporter();
  expect(await importUnits('block,unit\n1,01-01\n1,12-May')).toMatchObject({
    errors: [{ row: 3, code: 'converted_to_date' }],
    isApplied: false,
  });
  expect(await importUnits('block,unit\n1,01-01'.padEnd(5 * MEGABYTE + 1))).toMatchObject({
    code: 'file_too_large',
    limit: 5,
  });
  expect(await countUnits()).toBe(4);
});

test('a file is refused when the size limit falls between two chunks', async () => {
  const { manager } = await api.createEstate();
  async function* generateBody() {
    yield '--end\r\ncontent-disposition: form-data; name="file"; filename="units.csv"\r\n\r\n';
    for (const byteCount of [...Array(80).fill(MEGABYTE / 16), 1]) {
      yield 'a'.repeat(byteCount);
      await setImmediate();
    }
    yield '\r\n--end--\r\n';
  }
  const response = await api.application.inject({
    method: 'POST',
    url: '/api/v1/manager/unit-imports',
    headers: {
      authorization: `Bearer ${manager.sessionToken}`,
      'content-type': 'multipart/form-data; boundary=end',
    },
    payload: Readable.from(generateBody(), { objectMode: false }),
  });
  expect(response.json().code).toBe('file_too_large');
});

test('two imports of 20,000 units at once add each unit once', async () => {
  const { importUnits, countUnits } = await createImporter();
  const rows = Array.from({ length: 20_000 }, (_, index) => `1,01-${index + 1}`);
  const results = await Promise.all(
    [rows, rows.toReversed()].map((lines) => importUnits(['block,unit', ...lines].join('\n'))),
  );
  expect(results.map(({ isApplied }) => isApplied)).toEqual([true, true]);
  expect(await countUnits()).toBe(20_004);
});
