import { MINUTE_MS } from '@serambi/contracts/common';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import {
  createEstateAt,
  getOpenPass,
  getTicket,
  pickDateTime,
  setServerTime,
} from '../support/pass-screens';

test('an invalid window shows an inline error and disables saving', {
  tag: '@acceptance-9',
}, async ({ api, clock, openApp }) => {
  const estate = await createEstateAt(api, clock, '2027-01-08T12:00+08:00');
  const page = await openApp(estate.owner, { path: '/passes/new?visitorName=Northwind%20Aircon' });
  const saveButton = getButton(page, 'Create pass');
  await expect(page.getByLabel('Visitor name')).toHaveValue('Northwind Aircon');
  await expect(saveButton).toBeEnabled();

  await pickDateTime(page, 'Starts', { time: '18:00' });
  await pickDateTime(page, 'Ends', { time: '17:00' });
  await expect(page.getByRole('alert')).toContainText('The end must be after the start');
  await expect(saveButton).toBeDisabled();

  await pickDateTime(page, 'Ends', { date: '2027-01-15', time: '18:01' });
  await expect(page.getByRole('alert')).toContainText('A pass can last up to 7 days');
  await expect(saveButton).toBeDisabled();
  await pickDateTime(page, 'Starts', { time: '18:01' });
  await expect(page.getByRole('alert')).toBeHidden();

  for (const { name } of Object.values(estate.doors))
    await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('alert')).toContainText('Choose at least one door');
  await expect(saveButton).toBeDisabled();
  await page.getByRole('checkbox', { name: estate.doors.lobby.name }).click();
  await getButton(page, 'More entries').click();
  await saveButton.click();
  expect(await getOpenPass(page, api, estate)).toMatchObject({
    startsAt: '2027-01-08T10:01:00.000Z',
    endsAt: '2027-01-15T10:01:00.000Z',
    maxEntries: 2,
    doorIds: [estate.doors.lobby.id],
  });
});

test('a phone in Los Angeles picks and shows Singapore time', async ({ api, clock, openApp }) => {
  const estate = await createEstateAt(api, clock, '2027-01-08T12:00+08:00');
  const page = await openApp(estate.owner, {
    path: '/passes/new?visitorName=Priya',
    timezoneId: 'America/Los_Angeles',
  });
  await expect(page.getByText('When · Singapore time')).toBeVisible();
  await pickDateTime(page, 'Starts', { date: '2027-01-09', time: '09:00' });
  await getButton(page, 'Create pass').click();

  expect((await getOpenPass(page, api, estate)).startsAt).toBe('2027-01-09T01:00:00.000Z');
  await expect(getTicket(page)).toContainText(
    /Scheduled.*Singapore timeTomorrow, 9:00 am to 1:00 pm/,
  );
  await getButton(page, 'Start now').click();
  await expect(getTicket(page)).toContainText('Active');
});

test('"4 hours" counts from submission, not from opening the form', async ({
  api,
  clock,
  openApp,
}) => {
  const estate = await createEstateAt(api, clock, '2027-01-08T23:58+08:00');
  const page = await openApp(estate.owner, { path: '/passes/new?visitorName=Priya' });
  await expect(page.getByRole('button', { name: /^Starts Today, 11:5[89] pm/ })).toBeVisible();

  await setServerTime(api, clock, '2027-01-09T00:20:05+08:00', page);
  await getButton(page, 'Create pass').click();
  await expect(getTicket(page)).toContainText('Today, 12:20 am to 4:20 am');
});

test('a doubtful plate warns and is still saved', async ({ api, estate, openApp }) => {
  const page = await openApp(estate.owner, { path: '/passes/new?visitorName=Priya' });
  const plateField = page.getByLabel('Vehicle plate');
  await plateField.fill('SBA#1');
  await expect(page.getByRole('alert')).toContainText('letters and numbers');
  await expect(getButton(page, 'Create pass')).toBeDisabled();

  const expectedWarnings = {
    'sba 1234 g': false,
    SBA1234A: true,
    E115B: false,
    'SAB 4567 C': true,
  };
  for (const [plate, visible] of Object.entries(expectedWarnings)) {
    await plateField.fill(plate);
    await expect(getButton(page, 'Create pass')).toBeEnabled();
    await expect(page.getByText('Check the last letter')).toBeVisible({ visible });
  }
  await getButton(page, 'Create pass').click();
  expect((await getOpenPass(page, api, estate)).plate).toBe('SAB4567C');
});

test('a lost response keeps the form, and the retry creates no second pass', async ({
  api,
  estate,
  openApp,
  browserErrors,
}) => {
  browserErrors.allowMessage(/ERR_FAILED/);
  const page = await openApp(estate.owner);
  await getButton(page, 'New pass').click();
  await page.getByLabel('Visitor name').fill('Aunty Mei');
  await page.route('**/api/v1/passes', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'Create pass').click();
  await expect(page.getByRole('alert')).toContainText('No connection');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Visitor name')).toHaveValue('Aunty Mei');

  await page.clock.setSystemTime(Date.now() + 2 * MINUTE_MS);
  await getButton(page, 'Create pass').click();
  await expect(getTicket(page)).toContainText('Aunty Mei');
  expect((await api.createClient(estate.owner).get('/passes')).body.items).toHaveLength(1);
});
