import { HOUR_MS } from '@serambi/contracts/common';
import sharp from 'sharp';
import { UNUSUAL_NAMES } from '../../support/pass-inputs';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createPass, getOpenPass, getTicket } from '../support/pass-screens';
import { readQrCode } from '../support/qr-codes';

test('a pass is extended, given a plate, replaced, revoked and copied', async ({
  api,
  estate,
  openApp,
  hardware,
}) => {
  const pass = await createPass(api, estate, { doorIds: [estate.doors.mainGate.id] });
  const page = await openApp(estate.owner, {
    path: `/passes/${pass.id}`,
    reducedMotion: 'no-preference',
  });

  await getButton(page, 'Extend').click();
  await page.getByRole('radio', { name: '2 hours' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save new end').click();
  await getButton(page, 'Pass options').click();
  await page.getByRole('button', { name: 'Add plate' }).click();
  await page.getByLabel('Vehicle plate').fill('sba 1234 g');
  await getButton(page, 'Save').click();
  await expect(page.getByText('SBA1234G')).toBeVisible();

  await getButton(page, 'Pass options').click();
  await page.getByRole('button', { name: 'Replace link' }).click();
  await getButton(page, 'Replace link').click();
  await expect(page.getByText('Link replaced')).toBeVisible();
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const changedPass = await getOpenPass(page, api, estate);
  expect(Date.parse(changedPass.endsAt) - Date.parse(pass.endsAt)).toBe(2 * HOUR_MS);
  expect(changedPass.code).not.toBe(pass.code);
  expect(await readQrCode(getTicket(page))).toBe(changedPass.code);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(changedPass.url);

  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke pass').click();
  await expect(getTicket(page)).toContainText('This pass was revoked');
  await expect(getButton(page, 'Extend')).toBeHidden();
  await hardware.scanCode(estate.doors.mainGate, changedPass.code);
  await expect(page.getByText(/^Revoked pass shown at/)).toBeVisible();

  await getButton(page, 'Invite again').click();
  await expect(page.getByLabel('Visitor name')).toHaveValue('Aunty Mei');
  await expect(page.getByLabel('Vehicle plate')).toHaveValue('SBA1234G');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    estate.doors.mainGate.name,
  );
});

test("a tenant can share the owner's pass but not change it", async ({ api, estate, openApp }) => {
  const pass = await createPass(api, estate);
  const page = await openApp(estate.tenant, { path: `/passes/${pass.id}` });
  await expect(page.getByText('or an owner of your unit can change this pass')).toBeVisible();
  await expect(page.getByRole('button', { name: /Extend|Add entry|Revoke/ })).toHaveCount(0);
  await expect(getButton(page, 'Share pass')).toBeEnabled();
});

test('the QR is readable in the dark theme and in the shared image', async ({
  api,
  estate,
  openApp,
}) => {
  const pass = await createPass(api, estate);
  const page = await openApp(estate.owner, { path: `/passes/${pass.id}`, colorScheme: 'dark' });
  expect(await readQrCode(page)).toBe(pass.code);
  await expectAccessible(page);

  await getButton(page, 'Share as image').click();
  const image = page.getByTestId('shared-image');
  expect(await readQrCode(image)).toBe(pass.code);
  const { dominant } = await sharp(await image.screenshot()).stats();
  expect(Math.min(dominant.r, dominant.g, dominant.b)).toBeGreaterThan(240);

  await getButton(page, 'Close').click();
  await expect(image).toBeHidden();
  expect(await page.getByText('Pass shared').count()).toBe(0);
});

test('names are shown as typed, within a 320-point screen, and can be searched', async ({
  api,
  estate,
  openApp,
}) => {
  const names = [...UNUSUAL_NAMES, '{{url}} $t(plate)'];
  const page = await openApp(estate.owner, {
    path: '/passes',
    viewport: { width: 320, height: 700 },
  });
  async function expectNoOverflow(text) {
    await expect(text).toBeVisible();
    const rightEdge = await text.evaluate(
      (node) => node.getBoundingClientRect().left + node.scrollWidth,
    );
    expect(rightEdge).toBeLessThanOrEqual(300);
  }

  for (const visitorName of names) {
    await createPass(api, estate, { visitorName });
    const title = page.getByText(visitorName, { exact: true }).filter({ visible: true });
    await expectNoOverflow(title);
    await title.click();
    await expectNoOverflow(
      getTicket(page).getByRole('heading', { name: visitorName, exact: true }),
    );
    await getButton(page, 'Share pass').click();
    await expect(page.getByTestId('shared-text')).toContainText(`Hi ${visitorName},`);
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Search passes').click();
  await page.getByRole('searchbox').fill('kumar');
  await expect(page.getByRole('button', { name: 'Active' })).toHaveText([/Ravi s\/o Kumar/]);
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No passes found')).toBeVisible();
});

test('offline, actions are disabled and nothing is stored or sent later', async ({
  api,
  estate,
  openApp,
}) => {
  const pass = await createPass(api, estate);
  const page = await openApp(estate.owner, { path: '/passes' });
  const writeUrls = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET' && request.url().includes('/pass'))
      writeUrls.push(request.url());
  });
  async function expectDisabled(names) {
    for (const name of names) {
      await expect(getButton(page, name)).toBeDisabled();
      await getButton(page, name).click({ force: true });
    }
  }

  await page.getByRole('button', { name: 'Aunty Mei' }).click();
  await expect(getButton(page, 'Extend')).toBeEnabled();
  // The second pass reaches storage after the first one's credentials are in memory.
  await createPass(api, estate, { visitorName: 'Grandpa' });
  const readStorage = () => page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  await expect.poll(readStorage).toContain('Grandpa');
  for (const credential of [pass.code, pass.shortCode, pass.url]) {
    expect(await readStorage()).not.toContain(credential);
  }

  await page.context().setOffline(true);
  await expectDisabled(['Extend', 'Add entry', 'Revoke', 'Share pass', 'Pass options']);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Grandpa' })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectDisabled(['Delivery', 'New pass']);

  await page.context().setOffline(false);
  await getButton(page, 'New pass').click();
  await page.getByLabel('Visitor name').fill('Priya');
  await page.context().setOffline(true);
  await expectDisabled(['Create pass']);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Create pass')).toBeEnabled();
  await expect(page.getByLabel('Visitor name')).toHaveValue('Priya');
  expect(writeUrls).toEqual([]);
});

test('a suspended unit’s pass is on hold, and a damaged link offers no retry', async ({
  api,
  estate,
  openApp,
}) => {
  const { id } = await createPass(api, estate);
  await api
    .createClient(estate.manager)
    .post(`/manager/units/${estate.owner.unitId}/suspend`, { reason: 'Arrears' });
  const page = await openApp(estate.owner, { path: `/passes/${id}` });
  const forbiddenUrls = [];
  page.on(
    'response',
    (response) => response.status() === 403 && forbiddenUrls.push(response.url()),
  );
  await expect(getTicket(page)).toContainText('On hold');

  await page.goto(`/passes/${id.slice(0, 8)}`);
  await expect(page.getByText('No longer available')).toBeVisible();
  expect(forbiddenUrls).toEqual([]);
});
