import { expect, test } from '../support/fixtures';
import { chooseRowAction, readDownload, submitDialog } from './console-steps';

test('a double click opens a dialog once and sends its request once', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, {
    path: '/manager/units',
    reducedMotion: 'no-preference',
  });
  const importUrls = [];
  page.on('request', (request) => {
    if (request.url().includes('dryRun=false')) importUrls.push(request.url());
  });
  await page.getByRole('button', { name: 'Add unit' }).dblclick({ delay: 100 });
  await expect(page.getByRole('textbox', { name: 'Block' })).toBeFocused();
  await page.mouse.click(5, 5);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Import units' }).click();
  const rows = Array.from({ length: 70 }, (_, index) => `20,#02-${index + 1}`);
  const buffer = Buffer.from(['Block,Unit', ...rows].join('\n'));
  await page
    .getByLabel('Spreadsheet file')
    .setInputFiles({ name: 'units.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Import 70 units' }).dblclick();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  expect(importUrls).toHaveLength(1);
});

test('searches, filters and tabs survive Back and a reload', async ({ estate, openConsole }) => {
  const page = await openConsole(estate.manager, { path: '/manager/units?status=unknown' });
  await page.getByLabel('Filter by block').selectOption('12');
  await page.getByRole('searchbox').fill('05-12');
  await expect(page).toHaveURL(/q=05-12/);
  await chooseRowAction(page, 'Blk 12 #05-12', 'See residents');
  await expect(page.getByRole('row')).toHaveText([/Lives with/, /Marcus Lim/, /Tan Wei Ling/]);
  await page.goBack();
  await expect(page.getByLabel('Filter by block')).toHaveValue('12');
  await expect(page.getByRole('searchbox')).toHaveValue('05-12');

  await page.getByRole('link', { name: 'Logs', exact: true }).click();
  await page.getByLabel('Result').selectOption('Refused');
  await page.getByLabel('From').fill('2026-01-31');
  await page.getByRole('tab', { name: 'Guard log' }).click();
  await expect(page).toHaveURL('/manager/logs?from=2026-01-31&tab=guard');
  await page.reload();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Guard log');
  await expect(page.getByLabel('From')).toHaveValue('2026-01-31');
});

test('an edited notice survives Enter, Discard and the end of the session', async ({
  api,
  estate,
  outbox,
  openConsole,
}) => {
  const client = api.createClient(estate.manager);
  await client.post('/manager/notices', { title: 'Fogging', body: 'On Friday', attachmentIds: [] });
  const page = await openConsole(estate.manager, { path: '/manager/notices' });
  await page.getByRole('link', { name: 'Edit' }).click();
  await page.getByLabel('Title').fill('Fogging moved');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Message')).toBeFocused();
  await page.getByRole('button', { name: 'Discard' }).click();
  await submitDialog(page, 'Cancel');

  await page.context().clearCookies();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await page.getByLabel('Work email').fill(estate.manager.email);
  await page.keyboard.press('Enter');
  await page.getByLabel('6-digit code').fill(await outbox.waitForCode(estate.manager.email));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Edit notice' })).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Fogging moved');

  await page.getByRole('button', { name: 'Discard' }).click();
  await submitDialog(page, 'Discard');
  await expect(page.getByText('Fogging', { exact: true })).toBeVisible();
});

test('a new token stays on screen after Escape, and its file downloads', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, { path: '/manager/devices' });
  await page.getByRole('button', { name: 'Register device' }).click();
  await page.getByRole('dialog').getByRole('checkbox').first().check();
  await submitDialog(page, 'Register', { Name: 'Pump room' });
  const token = await page.getByRole('figure', { name: 'Token' }).getByRole('code').innerText();
  await page.keyboard.press('Escape');
  expect(JSON.parse(await readDownload(page, 'Download file'))).toMatchObject({ token });
});

test('a link that is followed offline opens when the connection returns', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, { path: '/manager/units' });
  await expect(page.getByRole('row', { name: '#05-12' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByText('this page may be out of date')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
  await expect(page.getByText('this page may be out of date')).toBeHidden();
});
