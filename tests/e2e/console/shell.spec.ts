import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

test('a manager signs in by keyboard, reaches the page that they asked for, and signs out', async ({
  estate,
  outbox,
  openConsole,
}) => {
  const page = await openConsole(null, { path: '/manager/units' });
  await expect(page.getByLabel('Work email')).toBeFocused();
  await page.keyboard.type(`${estate.manager.email.toUpperCase()}\n`);
  const code = await outbox.waitForCode(estate.manager.email);

  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeFocused();
  await page.keyboard.type(code === '000000' ? '111111\n' : '000000\n');
  await expect(codeField).toHaveAccessibleDescription(/isn’t right/);
  await codeField.fill(code);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Units' })).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe('');

  await page.getByRole('button', { name: 'Switch to dark theme' }).press('Enter');
  await page.getByRole('button', { name: 'Sign out' }).press('Enter');
  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect(page.locator('html')).toHaveClass('dark');
});

test('each role is sent to its own console, and never to another address', async ({
  estate,
  openConsole,
}) => {
  await expect(await openConsole(estate.guard, { path: '/manager/residents' })).toHaveURL(
    '/guardhouse',
  );
  await expect(
    await openConsole(estate.manager, { path: '/sign-in?next=/api/v1/health' }),
  ).toHaveURL('/manager');
});

test('a unit is suspended by keyboard alone, and the focus returns to its row', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, {
    path: '/manager/units',
    reducedMotion: 'no-preference',
  });
  const menuButton = page.getByRole('button', { name: 'Actions for Blk 12 #05-12' });
  await menuButton.waitFor();
  const steps = [
    ['Tab', page.getByRole('link', { name: 'Skip to content' })],
    ['Enter', page.getByRole('main')],
    ['Tab', page.getByRole('button', { name: 'Import units' })],
    ['Tab', page.getByRole('button', { name: 'Add unit' })],
    ['Tab', page.getByRole('searchbox')],
    ['Tab', page.getByLabel('Filter by block')],
    ['Tab', page.getByLabel('Filter by access')],
    ['Tab', menuButton],
    ['Enter', page.getByRole('menuitem', { name: 'Edit' })],
    ['Enter', page.getByRole('textbox', { name: 'Block' })],
    ['Escape', menuButton],
    ['Enter', page.getByRole('menuitem', { name: 'Edit' })],
    ['ArrowDown', page.getByRole('menuitem', { name: 'Suspend' })],
    ['Enter', page.getByLabel('Reason')],
    ['x', page.getByLabel('Reason')],
    ['Tab', page.getByRole('button', { name: 'Cancel' })],
    ['Tab', page.getByRole('button', { name: 'Suspend' })],
    ['Enter', menuButton],
  ];
  for (const [key, expectedFocus] of steps) {
    await page.keyboard.press(key);
    await expect(expectedFocus).toBeFocused();
  }
  await expect(page.getByRole('row', { name: '#05-12' })).toContainText('Suspended');
});

test('on a phone, the menu navigates and a failed load or save loses nothing', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, { viewport: { width: 390, height: 844 } });
  await page.route('**/api/v1/manager/units*', (route) => route.abort('internetdisconnected'));
  await page.getByRole('button', { name: 'Menu' }).click();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Units' }).click();
  await expect(page.getByRole('main').getByRole('alert')).toContainText('Can’t reach Serambi');

  await page.getByRole('button', { name: 'Add unit' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Block').fill('Blk 18a');
  await dialog.getByLabel('Unit number').fill('#2-3');
  await dialog.getByRole('button', { name: 'Add unit' }).click();
  await expect(dialog.getByRole('alert')).toContainText('Can’t reach Serambi');
  await expectAccessible(page);

  await page.unrouteAll();
  await dialog.getByRole('button', { name: 'Add unit' }).click();
  await expect(page.getByRole('row', { name: 'Blk 18A #02-03' })).toBeVisible();
});
