import { MINUTE_MS } from '@serambi/contracts/common';
import { formatShortCode } from '@serambi/contracts/passes';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createPass, getOpenPass, getTicket } from '../support/pass-screens';
import { readQrCode } from '../support/qr-codes';

test('a guest pass is shared in three taps, and its link opens the gate', async ({
  estate,
  openApp,
  createPage,
  hardware,
}) => {
  const page = await openApp(estate.owner, { reducedMotion: 'no-preference' });
  async function tapWithoutScrolling(name) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    await getButton(page, name).tap();
  }

  await tapWithoutScrolling('New pass');
  await expect(page.getByLabel('Visitor name')).toBeFocused();
  await page.keyboard.type('Aunty Mei');
  await expectAccessible(page);
  await tapWithoutScrolling('Create pass');
  await tapWithoutScrolling('Share pass');
  const message = await page.getByTestId('shared-text').innerText();
  expect(message).toMatch(/^Hi Aunty Mei,\n[\s\S]+When: .+\nWhere: Blk [\s\S]+guard \d{4} \d{4}/);
  expect(message).not.toMatch(/today|tomorrow/i);
  await getButton(page, 'Send').tap();
  await expect(page.getByText('Pass shared')).toBeVisible();

  const visitorPage = await createPage({ viewport: { width: 390, height: 844 } });
  await visitorPage.goto(message.match(/http\S+/)[0]);
  const code = await readQrCode(visitorPage);
  const { mainGate, lobby } = estate.doors;
  expect(await hardware.scanCode(mainGate, code)).toMatchObject({ result: 'ok' });
  expect(await hardware.getPulseCount(mainGate)).toBe(1);
  await expect(getTicket(page)).toContainText('Entries left0 of 1');

  expect(await hardware.scanCode(lobby, code)).toMatchObject({ result: 'ok' });
  await expect(page.getByText(`· ${mainGate.name}, ${lobby.name}`)).toBeVisible();
  await expect(page.getByText(/^Arrived at/)).toHaveCount(1);
  await expectAccessible(page);
});

test('a delivery note is on the clipboard after two taps', async ({ api, estate, openApp }) => {
  const page = await openApp(estate.owner);
  await getButton(page, 'Delivery').tap();
  await getButton(page, 'Copy note').tap();
  await expect(page.getByText('Paste it into your delivery app')).toBeVisible();

  const pass = await getOpenPass(page, api, estate);
  const { unit } = (await api.createClient(estate.owner).get('/me')).body;
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Blk ${unit.block} #${unit.number}. Guard code ${formatShortCode(pass.shortCode)}. QR: ${pass.url}`,
  );
  expect(pass).toMatchObject({ kind: 'delivery', status: 'active', maxEntries: 1 });
  expect(pass.doorIds).toHaveLength(4);
  expect(Date.parse(pass.endsAt) - Date.parse(pass.startsAt)).toBe(90 * MINUTE_MS);
});

test('a pass scanned after its end is denied and shows as expired', {
  tag: '@acceptance-7',
}, async ({ api, estate, openApp, hardware, clock }) => {
  const pass = await createPass(api, estate, {
    endsAt: new Date(Date.now() + MINUTE_MS).toISOString(),
  });
  const page = await openApp(estate.owner, { path: '/passes' });
  await page.getByRole('button', { name: 'Aunty Mei Active' }).click();
  await expect(getTicket(page)).toContainText('Active');

  await clock.advanceBy(2 * MINUTE_MS);
  expect(await hardware.scanCode(estate.doors.mainGate, pass.code)).toEqual({
    result: 'denied',
    reason: 'expired',
  });
  expect(await hardware.getPulseCount(estate.doors.mainGate)).toBe(0);
  await expect(getTicket(page)).toContainText('This pass has expired');
  await expect(page.getByRole('img', { name: 'Pass QR code' })).toBeHidden();
  await expect(page.getByText(/^Too late at/)).toBeVisible();

  await page.goBack();
  await expect(page.getByText('Expecting someone?')).toBeVisible();
  await page.getByRole('tab', { name: 'Expired' }).click();
  await expect(page.getByRole('button', { name: 'Aunty Mei Expired' })).toBeVisible();
});

test('the second scan of a one-entry pass is denied until an entry is added', {
  tag: '@acceptance-8',
}, async ({ api, estate, openApp, hardware }) => {
  const pass = await createPass(api, estate);
  const page = await openApp(estate.owner, { path: `/passes/${pass.id}` });
  const code = await readQrCode(getTicket(page));
  const { mainGate, sideGate } = estate.doors;

  expect(await hardware.scanCode(mainGate, code)).toMatchObject({ result: 'ok' });
  expect(await hardware.scanCode(mainGate, code)).toEqual({ result: 'denied', reason: 'used_up' });
  expect(await hardware.getPulseCount(mainGate)).toBe(1);
  expect((await getOpenPass(page, api, estate)).status).toBe('used_up');
  await expect(getTicket(page)).toContainText('Used up');
  await expect(page.getByText(/^No entries left at/)).toBeVisible();

  await getButton(page, 'Add entry').click();
  await expect(getTicket(page)).toContainText(/Active.*Entries left1 of 2/);
  await getButton(page, 'Add entry').click();
  await expect(page.getByText('The pass now allows 3 entries')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getTicket(page)).toContainText(/Active.*Entries left1 of 2/);
  expect(await hardware.scanCode(sideGate, code)).toMatchObject({ result: 'ok' });
});

test('open screens follow the start and the end of a pass without a refresh', async ({
  api,
  estate,
  openApp,
  clock,
}) => {
  await createPass(api, estate, {
    startsAt: new Date(Date.now() + 3 * MINUTE_MS).toISOString(),
    endsAt: new Date(Date.now() + 6 * MINUTE_MS).toISOString(),
  });
  const page = await openApp(estate.owner, { path: '/passes' });
  await expect(page.getByRole('tab', { name: 'Upcoming · 1' })).toBeVisible();
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('Expecting someone?')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await clock.advanceBy(3 * MINUTE_MS);
  await page.clock.fastForward(3 * MINUTE_MS);
  await page.getByRole('button', { name: 'Aunty Mei Active' }).click();
  await expect(page.getByText('Not used yet')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward(3 * MINUTE_MS);
  await expect(getTicket(page)).toContainText('This pass has expired');
});
