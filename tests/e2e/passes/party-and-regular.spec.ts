import { HOUR_MS } from '@serambi/contracts/common';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createEstateAt, getOpenPass, getTicket, pickDateTime } from '../support/pass-screens';

test('a party shows who was sent a pass and who arrived', async ({
  api,
  estate,
  openApp,
  hardware,
}) => {
  const page = await openApp(estate.owner, { path: '/passes/new' });
  await page.getByRole('radio', { name: 'Party' }).click();
  await page.getByLabel('Guest names').fill('Priya');
  await expect(page.getByRole('alert')).toContainText('Give the occasion a name');
  await page.getByLabel('Occasion').fill('Birthday dinner');
  await page.getByLabel('Guest names').fill('Guest\n'.repeat(51));
  await expect(page.getByRole('alert')).toContainText('up to 50 guests');
  await page.getByLabel('Guest names').fill(`Priya\n${'W'.repeat(81)}`);
  await expect(page.getByRole('alert')).toContainText('each name to 80 characters');
  await page.getByLabel('Guest names').fill('1. Priya\n2. Farid\n\n');
  await getButton(page, 'Create passes').click();

  await getButton(page, 'Send to Priya').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Share pass with Farid').click();
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Farid Sent')).toBeVisible();
  await expect(getButton(page, 'Priya Not sent yet')).toBeVisible();

  const groupPath = `/pass-groups/${page.url().split('/').at(-1)}`;
  const listGuests = async () => (await api.createClient(estate.owner).get(groupPath)).body.guests;
  const [, farid] = await listGuests();
  await getButton(page, 'Add guests').click();
  await page.getByLabel('Guest names').fill('陈伟明');
  await getButton(page, 'Create passes').click();
  await getButton(page, 'Extend all').click();
  await getButton(page, 'Save new end').click();
  await expect(page.getByText('Now valid until')).toBeVisible();
  const expectedEnd = new Date(Date.parse(farid.endsAt) + HOUR_MS).toISOString();
  expect((await listGuests()).map((guest) => guest.endsAt)).toEqual(Array(3).fill(expectedEnd));

  await getButton(page, 'Priya Not sent yet').click();
  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke pass').click();
  await getButton(page, 'View the party').click();
  await expect(getButton(page, 'Priya Revoked')).toBeVisible();
  await hardware.scanCode(estate.doors.mainGate, farid.code);
  await expect(getButton(page, 'Farid Arrived')).toBeVisible();
  await expect(getTicket(page)).toContainText('1 of 2 arrived');
  await expectAccessible(page);

  await getButton(page, 'Revoke all').click();
  await getButton(page, 'Revoke all passes').click();
  await getButton(page, 'Invite again').click();
  await expect(page.getByLabel('Guest names')).toHaveValue('Farid\n陈伟明');
  expect((await listGuests()).map((guest) => guest.status)).toEqual(Array(3).fill('revoked'));
});

test('an overnight regular pass is paused, resumed and skipped', async ({
  api,
  clock,
  openApp,
  hardware,
}) => {
  const estate = await createEstateAt(api, clock, '2027-01-08T23:00+08:00');
  const page = await openApp(estate.owner, { path: '/passes/new' });
  await page.getByLabel('Visitor name').fill('Night nurse');
  await page.getByRole('radio', { name: 'Regular' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await expect(page.getByRole('alert')).toContainText('Choose at least one day');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await pickDateTime(page, 'From', { time: '22:00' });
  await pickDateTime(page, 'Until', { time: '07:00' });
  await pickDateTime(page, 'Last day', { date: '2027-04-08' });
  await expect(page.getByRole('alert')).toContainText('up to 90 days');
  await pickDateTime(page, 'Last day', { date: '2027-04-07' });
  await getButton(page, 'Create pass').click();
  await expect(getTicket(page)).toContainText(
    /Night nurseActive.*Every Friday, 10:00 pm to 7:00 am the next day/,
  );

  const { code } = await getOpenPass(page, api, estate);
  const scanAtGate = () => hardware.scanCode(estate.doors.mainGate, code);
  await getButton(page, 'Pause').click();
  await expect(getTicket(page)).toContainText('Paused');
  expect(await scanAtGate()).toEqual({ result: 'denied', reason: 'pass_paused' });
  await getButton(page, 'Resume').click();
  await expect(getTicket(page)).toContainText('Active');
  expect(await scanAtGate()).toMatchObject({ result: 'ok' });
  await expect(getTicket(page)).toContainText('Used today');

  await getButton(page, 'Skip Fri 15 Jan').click();
  await getButton(page, 'Skip Fri 22 Jan').click();
  await expect(getButton(page, 'Restore Fri 22 Jan')).toBeEnabled();
  await getButton(page, 'Restore Fri 15 Jan').click();
  await expect(getButton(page, 'Skip Fri 15 Jan')).toBeEnabled();
  expect((await getOpenPass(page, api, estate)).schedule.skippedDates).toEqual(['2027-01-22']);
});
