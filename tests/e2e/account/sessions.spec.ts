import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { expectHome, readStorage, signInWithCode } from './account-steps';

async function presentFinger(page, finger) {
  await getButton(page, 'Sign in with fingerprint').click();
  await getButton(page, `Use ${finger} finger`).click();
}

test('signing out other devices sends them to sign-in', { tag: '@acceptance-11' }, async ({
  api,
  estate,
  openApp,
}) => {
  const otherDevice = await openApp(await api.addDevice(estate.owner, 'Pixel 9'));
  await expectHome(otherDevice);
  const page = await openApp(estate.owner, { path: '/account' });
  await expect(page.getByText('Pixel 9')).toBeVisible();

  await getButton(page, 'Sign out other devices').click();
  await getButton(page, 'Sign them out').click();

  await expect(otherDevice.getByText('This phone was signed out')).toBeVisible();
  await expect(otherDevice.getByLabel('Mobile number or email')).toBeVisible();
  await expect.poll(() => readStorage(otherDevice)).not.toMatch(/sessionToken|Tan Wei Ling/);
  await expect(page.getByText('Pixel 9')).toBeHidden();
  await expect(page.getByText('This device')).toBeVisible();
});

test('fingerprint login falls back to a code, and cannot revive a revoked device', async ({
  api,
  estate,
  openApp,
  outbox,
}) => {
  const page = await openApp(estate.owner, { path: '/account' });
  await page.getByRole('switch', { name: 'Fingerprint login' }).click();
  await getButton(page, 'Use enrolled finger').click();
  await expect(page.getByRole('switch', { name: 'Fingerprint login' })).toBeChecked();
  await expect.poll(() => readStorage(page)).toContain(estate.owner.mobile);

  await page.reload();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect(page.getByText(estate.owner.name)).toHaveCount(0);
  await presentFinger(page, 'enrolled');
  await expectHome(page);

  await page.reload();
  for (const expectedText of ['2 tries left', '1 try left', 'Sign in with a code instead']) {
    await presentFinger(page, 'wrong');
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await expect(getButton(page, 'Sign in with fingerprint')).toHaveCount(0);
  await signInWithCode(page, outbox, estate.owner.mobile);
  await expectHome(page);
  expect((await api.createClient(estate.owner).get('/me')).status).toBe(401);

  await page.reload();
  await getButton(page, 'Sign in with fingerprint').click();
  await api.createClient(await api.addDevice(estate.owner)).post('/devices/revoke-others');
  await expect(page.getByText('This phone was signed out')).toBeVisible();
  await getButton(page, 'Use enrolled finger').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('signing in as another resident shows nothing of the first', async ({
  estate,
  openApp,
  outbox,
}) => {
  const firstResidentData = /Tan Wei Ling|Marcus Lim|"05-12"|#05-12/;
  const page = await openApp(estate.owner, { path: '/account' });
  await expect.poll(() => readStorage(page)).toContain('Marcus Lim');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, /Sign in$/).click();
  expect(await readStorage(page)).not.toMatch(firstResidentData);

  // Without a response, the screen could show only what is left in a cache.
  await page.route('**/me/household', () => {});
  await signInWithCode(page, outbox, estate.neighbors[0].email);
  await getButton(page, 'Account').click();
  await expect(getButton(page, /^Priya Nair/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(firstResidentData);
  await expect.poll(() => readStorage(page)).toContain('Priya Nair');
  expect(await readStorage(page)).not.toMatch(firstResidentData);
});

test('a sign-out that missed the server is sent at the next start', async ({
  api,
  estate,
  openApp,
}) => {
  const getStatus = async () => (await api.createClient(estate.owner).get('/me')).status;
  const page = await openApp(estate.owner, { path: '/account' });
  await page.route('**/auth/sign-out', (route) => route.abort('internetdisconnected'));
  const failure = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/sign-out'),
  );
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await failure;
  expect(await getStatus()).toBe(200);

  await page.unroute('**/auth/sign-out');
  await page.reload();

  await expect(getButton(page, 'Scan estate QR')).toBeVisible();
  await expect.poll(getStatus).toBe(401);
  await expect.poll(() => readStorage(page)).not.toContain('sessionToken');
});

test('an expired session token is refreshed, also after a restart', async ({
  clock,
  estate,
  openApp,
  outbox,
}) => {
  const page = await openApp(null, { path: '/sign-in' });
  await signInWithCode(page, outbox, estate.tenant.mobile);
  await expectHome(page);

  for (const _restart of [1, 2]) {
    await clock.advanceBy(2 * 60 * 60 * 1000);
    await page.goto('/account');
    await expect(page.getByText('This device')).toBeVisible();
  }
});
