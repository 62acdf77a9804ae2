import { startAgentBundle } from '../../support/agent-bundle';
import { enterCode, expectHome } from '../account/account-steps';
import { submitDialog } from '../console/console-steps';
import { getButton } from '../support/buttons';
import { expect } from '../support/fixtures';
import { test } from './production-fixtures';

const MANAGER_EMAIL = 'grace@example.com';
const RESIDENT_MOBILE = '+6591234567';

/** Four blocks of 20 floors, with 10 units on each. */
function buildUnitFile() {
  const rows = Array.from(
    { length: 800 },
    (_, index) =>
      `Blk ${Math.floor(index / 200) + 21},#${(Math.floor(index / 10) % 20) + 1}-${(index % 10) + 1}`,
  );
  const buffer = Buffer.from(['Block,Unit', ...rows].join('\r\n'));
  return { name: 'units.csv', mimeType: 'text/csv', buffer };
}

async function waitForCode(production, recipient) {
  const findMessage = () => production.listMessages().find(({ to }) => to === recipient);
  await expect.poll(findMessage, `Expected a code for ${recipient}`).toBeDefined();
  return findMessage().text.match(/\b\d{6}\b/)[0];
}

test('an empty database becomes an estate whose resident opens a door', async ({
  production,
  relay,
  defer,
  createPage,
}) => {
  const office = await createPage({ viewport: { width: 1360, height: 900 } });
  const phone = await createPage({ viewport: { width: 390, height: 844 } });
  const dialog = office.getByRole('dialog');
  async function openDashboardLink(name) {
    await office.getByRole('link', { name: 'Dashboard', exact: true }).click();
    await office.getByRole('main').getByRole('link', { name }).click();
  }

  await test.step('the operator creates the estate, and its manager signs in by email', async () => {
    await production.runScript('estate:create', [
      '--name=Saga Heights',
      '--address=1 Saga Road',
      '--manager-name=Grace Koh',
      `--manager-email=${MANAGER_EMAIL}`,
    ]);
    await office.goto(production.url);
    await office.getByLabel('Work email').fill(MANAGER_EMAIL);
    await office.keyboard.press('Enter');
    await office.getByLabel('6-digit code').fill(await waitForCode(production, MANAGER_EMAIL));
    await office.keyboard.press('Enter');
    await expect(office.getByText('0 of 6 steps done')).toBeVisible();
  });

  await test.step('the manager imports 800 units', async () => {
    await openDashboardLink('Add your units');
    await getButton(office, 'Import units').first().click();
    await office.getByLabel('Spreadsheet file').setInputFiles(buildUnitFile());
    await submitDialog(office, 'Import 800 units');
    await expect(office.getByRole('row').nth(1)).toContainText('Blk 21 #01-01');
  });

  await test.step('the manager adds a door and grants it to a block', async () => {
    await openDashboardLink('Add your doors');
    await getButton(office, 'Add door').first().click();
    await dialog.getByLabel('Inside the estate').check();
    await dialog.getByLabel('No, residents only').check();
    await submitDialog(office, 'Add door', { Name: 'Block 24 lobby' });
    await dialog.getByLabel('Blk 24').check();
    await submitDialog(office, 'Save access');
  });

  await test.step("the installer runs the agent on the console's file", async () => {
    await openDashboardLink('Connect a door agent');
    await getButton(office, 'Register device').first().click();
    await dialog.getByLabel('Block 24 lobby').check();
    await submitDialog(office, 'Register', { Name: 'Pump room' });
    await getButton(dialog, 'Copy door-agent.json').click();
    const template = await office.evaluate(() => navigator.clipboard.readText());
    await submitDialog(office, 'I’ve saved the token');

    await startAgentBundle(template.replace('<relay address>', relay.host), defer);
    await expect(office.getByRole('row', { name: 'Pump room' })).toContainText('Connected');
  });

  await test.step('a resident registers with a code from the SMS webhook', async () => {
    // The preview polls the dev outbox for pushes, and production has no such route.
    await phone.route('**/dev/messages*', (route) => route.fulfill({ json: { items: [] } }));
    await phone.goto(production.appUrl);
    await getButton(phone, 'Sign up with form').click();
    await getButton(phone, /Choose your estate/).click();
    await phone.getByRole('dialog').getByText('Saga Heights').click();
    await phone.getByRole('radio', { name: '24' }).click();
    await phone.getByLabel('Unit number').fill('20-10');
    await phone.getByRole('radio', { name: 'Owner' }).click();
    await phone.getByLabel('Full name').fill('Nur Aisyah');
    await phone.getByLabel('Mobile number').fill(RESIDENT_MOBILE);
    await phone.getByLabel('Email', { exact: true }).fill('aisyah@example.com');
    await getButton(phone, 'Continue').click();
    await enterCode(phone, await waitForCode(production, RESIDENT_MOBILE));
    await expect(phone.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  });

  await test.step('the manager approves them', async () => {
    await openDashboardLink('1 resident is waiting');
    await getButton(office, 'Approve Nur Aisyah').click();
    await expectHome(phone);
  });

  await test.step('their tap switches the relay once, and is logged', async () => {
    expect(relay.requestUrls).toEqual([]);
    await getButton(phone, 'Block 24 lobby, Tap to open').click();
    await expect(phone.getByText('Block 24 lobby opened')).toBeVisible();
    expect(relay.requestUrls).toEqual(['/rpc/Switch.Set?id=0&on=true&toggle_after=3']);

    await office.getByRole('link', { name: 'Logs', exact: true }).click();
    await expect(office.getByRole('row', { name: 'Block 24 lobby' })).toContainText('Nur Aisyah');
  });
});
