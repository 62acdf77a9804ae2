import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { chooseRowAction, readDownload, submitDialog } from './console-steps';

function chooseFile(page, lines) {
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  return page.getByLabel('Spreadsheet file').setInputFiles(file);
}

test('800 units are imported after the file’s errors are shown by row', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, { path: '/manager/units' });
  await page.getByRole('button', { name: 'Import units' }).click();
  const dialog = page.getByRole('dialog');
  const [header] = (await readDownload(page, 'Download template')).split(/\r?\n/);

  await chooseFile(page, ['x'.repeat(6 * 1024 * 1024)]);
  await expect(dialog.getByRole('alert')).toContainText('larger than 5 MB');

  await chooseFile(page, [header, '20,01-01', '20,12-May']);
  await expect(dialog.getByRole('listitem')).toHaveText(/Row 3.*turned this into a date/);
  await expect(dialog.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await expectAccessible(page);

  const rows = Array.from(
    { length: 800 },
    (_, index) => `20,#${Math.floor(index / 20) + 1}-${(index % 20) + 1}`,
  );
  await chooseFile(page, [header, '12,05-12', ...rows]);
  await expect(dialog).toContainText('Found 801 units. 1 is already in the list.');
  await submitDialog(page, 'Import 800 units');
  await expect(page.getByText('804', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(page.getByRole('row').nth(1)).toContainText('Blk 20 #02-07');
  await chooseRowAction(page, 'Blk 20 #02-07', 'Delete');
  await submitDialog(page, 'Delete');
  await expect(page.getByRole('row').nth(1)).toContainText('Blk 20 #02-08');

  await page.getByLabel('Filter by block').selectOption('20');
  await expect(page.getByRole('row').nth(1)).toContainText('Blk 20 #01-01');
});

test('earlier-app accounts are previewed and imported', async ({ estate, openConsole }) => {
  const page = await openConsole(estate.manager, { path: '/manager/legacy-accounts' });
  await page.getByRole('button', { name: 'Import accounts' }).click();
  await chooseFile(page, [
    'ID,Name,Mobile,Block,Unit,Role,Doors',
    'A-1,Lee Siew Lan,8765 0001,14,#08-03,Tenant,Main gate',
  ]);
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText(
    /Lee Siew Lan.*Blk 14 #08-03.*New/,
  );
  await submitDialog(page, 'Import 1 account');
  await expect(page.getByRole('row', { name: 'Lee Siew Lan' })).toContainText('Not signed in yet');
});
