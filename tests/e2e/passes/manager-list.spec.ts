import { UNUSUAL_NAMES } from '../../support/pass-inputs';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { expectNoOverflow } from '../support/layout';
import { createPass } from '../support/pass-screens';

test('a manager searches the passes and follows one pass’s history live', async ({
  api,
  estate,
  openConsole,
  hardware,
}) => {
  const pass = await createPass(api, estate, { plate: 'SBA1234G' });
  await createPass(api, estate, { visitorName: 'Plumber' });
  const page = await openConsole(estate.manager, { path: '/manager/passes' });
  const rows = page.locator('tbody tr');
  await expect(rows).toHaveText([/Plumber/, /Aunty Mei.*Blk 12 #05-12.*Tan Wei Ling.*Active/]);
  await expectAccessible(page);

  await page.getByLabel('Filter by status').selectOption('Ended');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByLabel('Filter by status').selectOption('Active');
  await page.getByRole('searchbox').fill('sba 1234');
  await expect(rows).toHaveText([/Aunty Mei/]);

  await page.getByRole('button', { name: 'Details of Aunty Mei' }).click();
  const sheet = page.getByRole('dialog', { name: 'Aunty Mei' });
  await expect(sheet).toContainText('Nobody has used this pass.');
  await hardware.scanCode(estate.doors.mainGate, pass.code);
  await hardware.scanCode(estate.doors.sideGate, pass.code);
  await expect(sheet.getByRole('listitem')).toHaveText([
    /No entries leftSide gate/,
    /Let inMain gate/,
  ]);
  await expect(sheet).toContainText('1 of 1 used');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});

test('staff see unusual names as typed, with no overflow', async ({ api, estate, openConsole }) => {
  for (const visitorName of UNUSUAL_NAMES) await createPass(api, estate, { visitorName });
  const viewport = { width: 320, height: 700 };
  const managerPage = await openConsole(estate.manager, { path: '/manager/passes', viewport });
  const guardPage = await openConsole(estate.guard, { path: '/guardhouse', viewport });

  for (const name of UNUSUAL_NAMES) {
    await expect(managerPage.getByText(name, { exact: true })).toBeVisible();
    await guardPage.getByRole('button', { name }).click();
    await expect(guardPage.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await expectNoOverflow(managerPage);
  await expectNoOverflow(guardPage);
});
