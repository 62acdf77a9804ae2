import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { expectHome, readStorage, signInWithCode } from './account-steps';

test('profile, notification and display settings are saved', async ({ api, estate, openApp }) => {
  const client = api.createClient(estate.owner);
  const page = await openApp(estate.owner, { path: '/account' });
  await page.getByRole('switch', { name: 'Visitors and deliveries' }).click();
  await expect
    .poll(async () => (await client.get('/prefs')).body)
    .toEqual({ calls: true, notices: true, visitorsDeliveries: false, passUsed: true });
  await expectAccessible(page);

  await getButton(page, /^Tan Wei Ling/).click();
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const buffer = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await (await fileChooser).setFiles({ name: 'portrait.png', mimeType: 'image/png', buffer });
  await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();
  await page.getByLabel('Full name').fill('陈伟玲');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^陈伟玲/)).toBeVisible();
  expect((await client.get('/me')).body).toMatchObject({
    name: '陈伟玲',
    photoUrl: expect.any(String),
  });

  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click();
  await expect(page.getByRole('heading', { name: 'Unit Saya' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Akaun' })).toHaveCSS(
    'color',
    'rgb(243, 244, 246)',
  );
});

test('a resident downloads their data and then deletes the account', async ({
  api,
  estate,
  openApp,
}) => {
  const page = await openApp(estate.owner, { path: '/account' });
  await getButton(page, 'Download my data').click();
  const download = page.waitForEvent('download');
  await getButton(page.getByRole('dialog', { name: 'Share' }), 'Save').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(estate.owner.mobile);

  await getButton(page, 'Request data deletion').click();
  await expect(getButton(page, 'Delete my data')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await getButton(page, 'Delete my data').click();
  await expect(page.getByText('Your account is closed')).toBeVisible();
  expect((await api.createClient(estate.owner).get('/me')).status).toBe(401);
});

test('disabled features, a suspension and a move-out show without a restart', async ({
  api,
  estate,
  openApp,
}) => {
  const manager = api.createClient(estate.manager);
  const page = await openApp(estate.owner, { path: '/passes/new' });
  await expect(page.getByRole('heading', { name: 'New pass' })).toBeVisible();

  await manager.patch('/manager/estate', { enabledFeatures: ['access'] });
  await expectHome(page);
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Activity/, /More/]);
  await expect(getButton(page, 'New pass')).toHaveCount(0);
  await manager.patch('/manager/estate', { enabledFeatures: ['access', 'passes', 'notices'] });
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Passes/, /Activity/, /Notices/, /More/]);

  await manager.post(`/manager/units/${estate.owner.unitId}/suspend`, {
    reason: 'Renovation works',
  });
  await expect(page.getByText('Your unit’s access is suspended')).toBeVisible();
  await expect(getButton(page, /Main gate/)).toBeDisabled();

  await manager.post(`/manager/residents/${estate.owner.id}/move-out`);
  await expect(page.getByRole('heading', { name: 'Your access has ended' })).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Main gate');
});

test('a cold start without the server shows cached data, then recovers', async ({
  api,
  estate,
  openApp,
}) => {
  await api
    .createClient(estate.manager)
    .post('/manager/notices', { title: 'Lift repairs', body: 'On Friday.' });
  await api.createClient(estate.owner).post(`/doors/${estate.doors.sideGate.id}/open`);
  const page = await openApp(estate.owner, { path: '/notices' });
  await expect(page.getByText('Lift repairs')).toBeVisible();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText(/Side gate/)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  // Writes are throttled, and the doors can be stored before Activity has loaded.
  const [opening] = (await api.createClient(estate.owner).get('/activity')).body.items;
  for (const expectedText of ['Lift repairs', opening.id, 'Main gate']) {
    await expect.poll(() => readStorage(page)).toContain(expectedText);
  }

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  for (const [path, expectedText] of [
    ['/notices', 'Lift repairs'],
    ['/activity', 'Side gate'],
    ['/', 'Main gate'],
  ]) {
    await page.goto(path);
    await expect(page.getByTestId('offline-chip')).toHaveText(/Offline/);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await expect(getButton(page, /Main gate/)).toBeDisabled();
  await expect(getButton(page, 'New pass')).toBeDisabled();

  await page.unroute('**/api/**');
  await expect(page.getByTestId('offline-chip')).toHaveCount(0);
  await expect(getButton(page, /Main gate/)).toBeEnabled();
});

test('tapping a notification opens its screen', async ({ api, estate, openApp, outbox }) => {
  const page = await openApp(null, { path: '/sign-in', showsPushes: true });
  await Promise.all([
    page.waitForResponse('**/push-token'),
    signInWithCode(page, outbox, estate.owner.mobile),
  ]);
  await api
    .createClient(estate.manager)
    .post('/manager/notices', { title: 'Pool closed', body: 'Until Monday.' });
  await page.getByTestId('push-banner').click();
  await expect(page.getByRole('heading', { name: 'Pool closed' })).toBeVisible();
});
