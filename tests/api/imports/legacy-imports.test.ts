import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { startTestApi } from '../support/test-api';
import { createLegacyEstate } from './legacy-estate';

const api = await startTestApi();
const estate = await createLegacyEstate(api);

test('the preview shows the grants that each account would add, and stores nothing', async () => {
  expect(await estate.importAccounts([{}], '?dryRun=true')).toEqual({
    accounts: [
      {
        row: 2,
        legacyId: 'A1',
        name: 'Chua Bee Lian',
        mobile: estate.mobile,
        block: '14',
        number: '08-03',
        role: 'tenant',
        change: 'new',
        addedDoorNames: ['Gym'],
      },
    ],
    errors: [],
    isApplied: false,
  });
  expect(await estate.listAccounts()).toEqual([]);
});

test('a workbook with numeric cells gives the same preview as the template', async () => {
  const { body: template } = await estate.client.get('/manager/legacy-imports/template');
  const workbook = await writeExcelFile([
    ['Doors', 'Account ID', 'Full name', 'Mobile No.', 'Blk', 'Unit', 'Role'],
    ['Main gate, Lobby', 'A1001', 'Tan Wei Ling', 6591234567, 12, '05-12', 'OWNER'],
  ]).toBuffer();
  const preview = await estate.importFile(template, '?dryRun=true');
  expect(preview).toMatchObject({ accounts: [{ mobile: '+6591234567' }], errors: [] });
  expect(await estate.importFile(workbook, '?dryRun=true')).toEqual(preview);
});

test.each([
  ['mobile', '6.59123E+09', 'scientific_notation'],
  ['mobile', '6591230000', 'scientific_notation'],
  ['mobile', '61234567', 'invalid_mobile'],
  ['mobile', '8111 1111', 'duplicate_value'],
  ['id', 'A1', 'duplicate_value'],
  ['id', '1.23457E+11', 'scientific_notation'],
  ['name', '', 'required'],
  ['name', 'A\0B', 'invalid_text'],
  ['unit', '8-Mar', 'converted_to_date'],
  ['unit', '99-99', 'unknown_unit'],
  ['role', 'helper', 'invalid_role'],
  ['doors', 'Gym|Pool', 'unknown_door'],
  ['doors', 'Lobby,Gym', 'extra_cells'],
])('%s %j is the row error %s, and nothing is imported', async (column, value, code) => {
  const rows = [{ mobile: '81111111' }, { id: 'A2', [column]: value }];
  expect(await estate.importAccounts(rows)).toMatchObject({
    errors: [{ row: 3, column, code }],
    isApplied: false,
  });
  expect(await estate.listAccounts()).toEqual([]);
});

test('a second import updates records without renewing or deleting them', async () => {
  const { importAccounts, listAccounts } = await createLegacyEstate(api);
  await importAccounts([{}, { id: 'A2', name: 'Ravi Kumar', mobile: '82222222', doors: '' }]);
  expect((await importAccounts()).accounts[0].change).toBe('unchanged');
  api.clock.advanceBy(91 * DAY_MS);

  expect((await importAccounts([{ role: 'owner' }])).accounts[0].change).toBe('updated');

  expect(await listAccounts('?status=stale')).toMatchObject([
    { legacyId: 'A1', role: 'owner', doorNames: ['Gym', 'Main gate'] },
    { legacyId: 'A2', doorNames: [] },
  ]);
  expect(await listAccounts('?q=ravi')).toMatchObject([{ legacyId: 'A2' }]);
  await api.advanceTime(276 * DAY_MS);
  expect(await listAccounts()).toEqual([]);
});
