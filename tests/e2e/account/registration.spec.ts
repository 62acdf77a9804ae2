import { randomInt } from 'node:crypto';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { launchBrowserWithCamera } from '../support/qr-codes';
import { enterCode, expectHome, signInWithCode } from './account-steps';

function generateLocalNumber() {
  return String(randomInt(80_000_000, 90_000_000));
}

async function fillApplication(page, localNumber) {
  await page.getByRole('radio', { name: '14' }).click();
  await page.getByLabel('Unit number').fill('# 8 – 3');
  await page.getByRole('radio', { name: 'Tenant' }).click();
  await page.getByLabel('Full name').fill('Ravi s/o Kumar');
  await page.getByLabel('Email', { exact: true }).fill(` Ravi.${localNumber}@Example.COM `);
}

async function expectPending(page) {
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
}

function createApplicant(api, { estateId, owner }) {
  return api.createResident({
    estateId,
    unitId: owner.unitId,
    name: 'Nur Aisyah',
    status: 'pending',
  });
}

test('the estate poster pre-fills registration', { tag: '@acceptance-1' }, async ({
  estate,
  openApp,
  openConsole,
  outbox,
}) => {
  const poster = await openConsole(estate.manager, { path: '/manager/poster' });
  const browser = await launchBrowserWithCamera(
    await poster.getByRole('img', { name: 'Estate QR' }).screenshot(),
  );
  const localNumber = generateLocalNumber();
  const page = await openApp(null, { browser });

  await getButton(page, 'Scan estate QR').click();
  await expect(getButton(page, /^Angsana Court/)).toBeVisible();
  await fillApplication(page, localNumber);
  await page.getByLabel('Mobile number').fill(localNumber);
  await expectAccessible(page);
  await getButton(page, 'Continue').click();
  await enterCode(page, await outbox.waitForCode(`+65${localNumber}`));

  await expectPending(page);
  await expect(page.getByText('Angsana Court')).toBeVisible();
  await expect(page.getByText('Blk 14 #08-03 · Tenant')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Confirm your email/).click();
  await getButton(page, 'Send code').click();
  await enterCode(page, await outbox.waitForCode(`ravi.${localNumber}@example.com`));
  await expect(getButton(page, /^Email confirmed/)).toBeVisible();
  await browser.close();
});

test('approval opens Home by socket, and by polling without one', { tag: '@acceptance-2' }, async ({
  api,
  estate,
  openApp,
  openConsole,
}) => {
  const applicant = await createApplicant(api, estate);
  const connectedPage = await openApp(applicant);
  const pollingPage = await openApp(await api.addDevice(applicant));
  await pollingPage.routeWebSocket(/\/api\/socket/, (socket) => socket.close());
  await pollingPage.reload();
  await expectPending(connectedPage);
  await expectPending(pollingPage);

  const queue = await openConsole(estate.manager, { path: '/manager/approvals' });
  await getButton(queue, 'Approve Nur Aisyah').click();

  await expectHome(connectedPage);
  await expectHome(pollingPage);
});

test('a rejected resident reads the reason and applies again', async ({ api, estate, openApp }) => {
  const applicant = await createApplicant(api, estate);
  const manager = api.createClient(estate.manager);
  const page = await openApp(applicant);
  await expectPending(page);

  await manager.post(`/manager/residents/${applicant.id}/reject`, { reason: 'Wrong <b>unit</b>' });
  await expect(page.getByRole('heading', { name: 'Not approved' })).toBeVisible();
  await expect(page.getByText('Wrong <b>unit</b>')).toBeVisible();

  await getButton(page, 'Correct my details').click();
  await page.getByLabel('Unit number').fill('99-99');
  await getButton(page, 'Send for approval').click();
  await expect(page.getByText('This block has no such unit')).toBeVisible();
  await page.getByLabel('Unit number').fill('11-7');
  await getButton(page, 'Send for approval').click();
  await expectPending(page);
  await expect(page.getByText('Blk 12 #11-07 · Owner')).toBeVisible();

  const { body } = await manager.get('/manager/residents?status=pending');
  await manager.post('/manager/residents/approve', { residentIds: [body.items[0].id] });
  await expectHome(page);
});

test('without a camera, the form lists estates and asks before discarding input', async ({
  estate,
  openApp,
}) => {
  const page = await openApp(null, { permissions: [] });
  await getButton(page, 'Scan estate QR').click();
  await expect(page.getByText('The camera is off for Serambi')).toBeVisible();
  await getButton(page, 'Sign up with form').click();

  await page.getByLabel('Full name').fill(estate.owner.name);
  await page.getByLabel('Mobile number').fill('61234567');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Enter a mobile number, like 9123 4567')).toBeVisible();
  await expect(page.getByText('Choose owner or tenant')).toBeVisible();

  await getButton(page, 'Choose your estate').click();
  await page.getByLabel('Search estates').fill('angsana');
  await getButton(page.getByRole('dialog'), /^Angsana Court/)
    .first()
    .click();
  await expect(page.getByRole('radiogroup', { name: 'Block' }).getByRole('radio')).toHaveText([
    /12/,
    /14/,
    /16/,
  ]);

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Full name')).toHaveValue(estate.owner.name);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Scan estate QR')).toBeVisible();
});

test('a failed registration keeps the form and needs no second code', async ({
  estate,
  openApp,
  outbox,
}) => {
  const localNumber = generateLocalNumber();
  const page = await openApp(null, { path: `/register?estateId=${estate.estateId}` });
  await page.route('**/api/v1/residents', (route) => route.abort('internetdisconnected'), {
    times: 1,
  });
  await fillApplication(page, localNumber);
  await page.getByLabel('Mobile number').fill(localNumber);
  await getButton(page, 'Continue').click();

  const code = await outbox.waitForCode(`+65${localNumber}`);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(page.getByLabel('Unit number')).toHaveValue('# 8 – 3');

  await getButton(page, 'Continue').click();
  await expectPending(page);
  expect(await outbox.listMessages(`+65${localNumber}`)).toHaveLength(1);
});

test('signing in with an unknown number leads to registration', async ({ openApp, outbox }) => {
  const page = await openApp(null, { path: '/sign-in' });
  await signInWithCode(page, outbox, '+6580212345');
  await expect(page.getByText('This number has no account yet')).toBeVisible();
  await expect(page.getByLabel('Mobile number', { exact: true })).toHaveValue('+65 8021 2345');
});
