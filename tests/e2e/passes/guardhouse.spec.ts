import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { createPassInputs } from '../../support/pass-inputs';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { createPass } from '../support/pass-screens';
import { launchBrowserWithCamera } from '../support/qr-codes';

const GUARDHOUSE_PATH = '/guardhouse';
const getResult = (page) => page.getByRole('region', { name: 'Result' });
const getLookupField = (page) => page.getByLabel('Scan or search');

/** Types as a scanner does: into whatever has the focus, and then Enter. */
async function typeQuery(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

async function getUsedEntries(api, estate, { id }) {
  return (await api.createClient(estate.owner).get(`/passes/${id}`)).body.usedEntries;
}

test('a guard looks up, chooses and admits visitors from the keyboard alone', async ({
  api,
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.guard, { path: GUARDHOUSE_PATH });
  const result = getResult(page);
  await expect(page.getByText('Nobody else is expected today')).toBeVisible();
  await expect(getLookupField(page)).toBeFocused();

  const { getTimestamp } = createPassInputs(estate);
  const pass = await createPass(api, estate, { plate: 'SBA1234G' });
  const plumberPass = await createPass(api, estate, { visitorName: 'Plumber' });
  const earlyPass = await createPass(api, estate, {
    startsAt: getTimestamp(30 * DAY_MS),
    endsAt: getTimestamp(30 * DAY_MS + HOUR_MS),
  });
  await expect(
    page.getByRole('list', { name: 'Expected visitors' }).getByRole('button'),
  ).toHaveText([/Aunty Mei/, /Plumber/]);

  await typeQuery(page, 'sba 1234 g');
  await expect(result).toContainText(/Valid pass.*Aunty Mei.*Blk 12 #05-12.*0 of 1 used/);
  await expectAccessible(page);
  expect(await getUsedEntries(api, estate, pass)).toBe(0);
  await page.keyboard.press('F2');
  await expect(result).toContainText(/Admitted.*Aunty Mei.*1 of 1 used/);

  await typeQuery(page, pass.code);
  await expect(result).toContainText('No entries left');
  await typeQuery(page, earlyPass.shortCode);
  await expect(result).toContainText('Pass not valid yet');
  await expect(result.getByRole('button', { name: 'Admit' })).toHaveCount(0);
  await typeQuery(page, `VP1${'0'.repeat(32)}`);
  await expect(result).toContainText('Code not recognised');

  await page.emulateMedia({ colorScheme: 'dark' });
  await typeQuery(page, '#5-12');
  await expect(result.getByRole('button', { name: 'Aunty Mei' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(result).toContainText(/Valid pass.*Plumber/);
  await api.createClient(estate.owner).post(`/passes/${plumberPass.id}/revoke`);
  await expect(result).toContainText('Pass revoked');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(result).toContainText('Ready for the next visitor');
  await expect(getLookupField(page)).toBeFocused();
});

test('Admit counts one entry, on the pass shown, despite a scan, a late lookup and a lost response', async ({
  api,
  estate,
  openConsole,
  browserErrors,
}) => {
  const firstPass = await createPass(api, estate);
  const secondPass = await createPass(api, estate, { visitorName: 'Plumber', maxEntries: 5 });
  const page = await openConsole(estate.guard, { path: GUARDHOUSE_PATH });
  const result = getResult(page);

  await page.getByRole('button', { name: 'Aunty Mei' }).click();
  await result.getByRole('button', { name: 'Admit' }).focus();
  let holdRoute;
  const heldRoute = new Promise((resolve) => {
    holdRoute = resolve;
  });
  await page.route('**/guard/passes/lookup', (route) =>
    route.request().postData().includes(firstPass.code) ? holdRoute(route) : route.continue(),
  );
  await typeQuery(page, firstPass.code);
  await typeQuery(page, secondPass.code);
  await expect(result.getByRole('heading')).toHaveText('Plumber');
  await Promise.all([page.waitForResponse('**/guard/passes/lookup'), (await heldRoute).continue()]);

  browserErrors.allowMessage(/ERR_FAILED/);
  await page.route('**/admit', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.keyboard.press('F2');
  await expect(result.getByRole('alert')).toContainText('Can’t reach Serambi');
  await page.keyboard.press('F2');
  await page.keyboard.press('F2');

  await expect(result).toContainText(/Admitted.*Plumber/);
  expect(await getUsedEntries(api, estate, firstPass)).toBe(0);
  expect(await getUsedEntries(api, estate, secondPass)).toBe(1);
});

test('the camera reads the visitor’s QR with no request to another host', async ({
  api,
  estate,
  openConsole,
  page: visitorPage,
}) => {
  await visitorPage.goto((await createPass(api, estate)).url);
  const browser = await launchBrowserWithCamera(await visitorPage.getByRole('img').screenshot());
  const page = await openConsole(estate.guard, {
    path: GUARDHOUSE_PATH,
    browser,
    permissions: ['camera'],
  });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.getByRole('button', { name: 'Scan with the camera' }).click();

  await expect(getResult(page)).toContainText(/Valid pass.*Aunty Mei/);
  expect([...origins]).toEqual([api.url]);
  await browser.close();
});

test('with the toggle off, a logged delivery sends no push and still appears in Activity', {
  tag: '@acceptance-10',
}, async ({ api, estate, openApp, openConsole, outbox, clock }) => {
  const app = await openApp(estate.owner, { path: '/account' });
  const toggle = app.getByRole('switch', { name: 'Visitors and deliveries' });
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect
    .poll(async () => (await api.createClient(estate.owner).get('/prefs')).body.visitorsDeliveries)
    .toBe(false);
  await app.goto('/activity');
  for (const account of [estate.owner, estate.tenant]) {
    await api
      .createClient(await api.addDevice(account))
      .put('/devices/current/push-token', { token: account.id });
  }

  const page = await openConsole(estate.guard, { path: GUARDHOUSE_PATH });
  await expect(getLookupField(page)).toBeFocused();
  await page.keyboard.press('F9');
  await expect(page.getByLabel('Block')).toBeFocused();
  await page.keyboard.type('12');
  await page.keyboard.press('Tab');
  await typeQuery(page, '0519');
  await expect(page.getByText('This unit isn’t in the estate’s list.')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Backspace');
  await page.keyboard.type('2');
  await page.keyboard.press('Tab');
  await typeQuery(page, 'Parcel at the guardhouse');
  await expect(page.getByText('Delivery logged')).toBeVisible();
  await expect(getLookupField(page)).toBeFocused();

  await expect(app.getByText('Parcel at the guardhouse')).toBeVisible();
  // Advancing the clock also waits for the push jobs.
  await clock.advanceBy(0);
  expect(await outbox.listMessages(estate.tenant.id)).toHaveLength(1);
  expect(await outbox.listMessages(estate.owner.id)).toEqual([]);
});
