import { API_BASE_PATH } from '@serambi/contracts/common';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { insertAccessEvents, insertGuardLogs } from './log-rows';

const api = await startTestApi();

async function exportLog({ manager }, logName, query = '') {
  const response = await fetch(
    `${api.url}${API_BASE_PATH}/manager/logs/${logName}/export?${query}`,
    {
      headers: { authorization: `Bearer ${manager.sessionToken}` },
    },
  );
  const text = Buffer.from(await response.arrayBuffer()).toString();
  return { headers: response.headers, text, rows: parse(text, { bom: true, columns: true }) };
}

test('the file has the filtered entries in Singapore time and plain words', async () => {
  const estate = await api.createEstate();
  api.clock.freezeAt(new Date('2027-01-08T17:30:05Z'));
  await insertAccessEvents(api, estate, [{}, { result: 'denied', reason: 'unit_inactive' }]);

  const { headers, text, rows } = await exportLog(estate, 'access', 'result=denied');

  expect(headers.get('content-disposition')).toBe('attachment; filename="Door log 2027-01-09.csv"');
  expect(text.codePointAt(0)).toBe(0xfeff);
  expect(rows).toEqual([
    {
      'Time (Singapore)': '2027-01-09 01:30:05',
      Who: 'Tan Wei Ling',
      Unit: 'Blk 12 #05-12',
      Door: 'Main gate',
      Method: 'App',
      Result: 'Refused',
      Reason: 'Unit suspended',
    },
  ]);
});

test('text that a spreadsheet would evaluate stays text', async () => {
  const estate = await api.createEstate();
  const formulas = ['=1+1', '+65 9123 4567', '-2', '@SUM(A1)', '\t=1'];
  const plainTexts = ['陈伟明', 'Said "hi", left\nat 6', 'box;=1+1'];
  await insertGuardLogs(api, estate, [...formulas, ...plainTexts]);

  const { rows } = await exportLog(estate, 'guard');

  expect(rows.map((row) => row.Note)).toEqual([
    ...formulas.map((text) => `'${text}`),
    ...plainTexts,
  ]);
});

test.each([0, 2000, 4001])('%i entries with one time are each exported once', async (rowCount) => {
  const estate = await api.createEstate();
  if (rowCount > 0) await insertAccessEvents(api, estate, Array(rowCount).fill({}));
  expect((await exportLog(estate, 'access')).rows).toHaveLength(rowCount);
});

test('an export is audited', async () => {
  const estate = await api.createEstate();
  await exportLog(estate, 'guard');
  const { body } = await api.createClient(estate.manager).get('/manager/logs/audit');
  expect(body.items).toMatchObject([{ staff: 'Grace Koh', detail: 'Exported the guard log' }]);
});
