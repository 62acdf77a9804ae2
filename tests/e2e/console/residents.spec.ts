import { expect, test } from '../support/fixtures';
import { chooseRowAction, submitDialog } from './console-steps';

test('applicants are approved one by one or in bulk, or rejected with a reason', async ({
  api,
  estate,
  openConsole,
}) => {
  const { estateId, owner } = estate;
  for (const name of ['Aaron Koh', 'Bala Raj', '陈伟明', '<b>x</b>']) {
    await api.createResident({ estateId, unitId: owner.unitId, name, status: 'pending' });
  }
  const page = await openConsole(estate.manager);
  await page.getByRole('link', { name: '4 residents are waiting' }).click();
  const firstRow = page.getByRole('row', { name: 'Approve Aaron Koh' });
  await expect(firstRow).toContainText('Marcus Lim (Tenant)');
  await expect(firstRow).toContainText(/Also applying: .*Bala Raj/);

  await page.getByRole('button', { name: 'Approve Aaron Koh' }).click();
  await expect(page.getByLabel('Select Aaron Koh')).toBeHidden();
  // The second click of a double click, which lands on the next applicant.
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await page.getByRole('button', { name: 'Reject <b>x</b>' }).click();
  await submitDialog(page, 'Reject');
  await expect(page.getByLabel('Reason')).toHaveAccessibleDescription(/Give a reason/);
  await page.getByRole('button', { name: 'Wrong unit' }).click();
  await submitDialog(page, 'Reject');
  await expect(page.getByRole('row')).toHaveCount(3);

  await page.getByLabel('Select all on this page').check();
  await page.getByRole('button', { name: 'Approve 2 selected' }).click();
  await expect(page.getByText('Nobody is waiting')).toBeVisible();

  await page.getByRole('link', { name: 'Residents' }).click();
  await expect(page.getByRole('tab', { name: 'Living here · 8' })).toBeVisible();
  await page.getByRole('tab', { name: 'Rejected · 1' }).click();
  await expect(page.getByRole('row', { name: '<b>x</b>' })).toContainText('check your block');
});

test('a resident is found, corrected and moved out, and the audit log shows it', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, { path: '/manager/residents' });
  await page.getByRole('searchbox').fill('priya');
  await expect(page.getByRole('row')).toHaveCount(2);

  await chooseRowAction(page, 'Priya Nair', 'Correct details');
  await submitDialog(page, 'Save', { Name: 'Priya Menon', 'Unit number': '99-99' });
  await expect(page.getByLabel('Unit number')).toHaveAccessibleDescription(/isn’t in the estate/);
  await submitDialog(page, 'Save', { 'Unit number': '8-3' });

  await chooseRowAction(page, 'Priya Menon', 'Move out');
  await submitDialog(page, 'Move out');
  await expect(page.getByRole('tab', { name: 'Moved out · 1' })).toBeVisible();

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row', { name: /Grace Koh.*Priya Menon/ })).toHaveCount(2);
});

test('a deletion request reaches the open dashboard', async ({ api, estate, openConsole }) => {
  const page = await openConsole(estate.manager);
  await expect(page.getByText('All clear')).toBeVisible();
  await api.createClient(estate.tenant).post('/deletion');
  await page.getByRole('link', { name: '1 deletion request' }).click();
  await expect(page.getByRole('row', { name: 'Marcus Lim' })).toContainText('Account closed');
});
