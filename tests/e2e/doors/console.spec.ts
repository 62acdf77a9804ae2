import { parseAgentConfig } from '@serambi/door-agent/config';
import { startDoorAgent } from '@serambi/door-agent/start-door-agent';
import { pino } from 'pino';
import { StandInRelay } from '../../../dev/stand-ins/stand-in-relay';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

async function chooseAction(page, subject, action) {
  await page.getByRole('button', { name: `Actions for ${subject}`, exact: true }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('a manager adds a door, grants it, and connects and revokes its agent', async ({
  api,
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, {
    path: '/manager/doors',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Add door' }).click();
  await dialog.getByLabel('Name').fill('lobby');
  await dialog.getByRole('button', { name: 'Add door' }).click();
  await expect(dialog.getByText('Choose one.')).toHaveCount(2);
  await expectAccessible(page);
  await dialog.getByLabel('Inside the estate').check();
  await dialog.getByLabel('No, residents only').check();
  await dialog.getByRole('button', { name: 'Add door' }).click();
  await expect(dialog.getByText('Another door already has this name.')).toBeVisible();
  await dialog.getByLabel('Name').fill('Pool gate');
  await dialog.getByRole('button', { name: 'Add door' }).click();

  await dialog.getByLabel('Blk 14').check();
  await dialog.getByLabel('Search for a unit').fill('05-12');
  await dialog.getByRole('checkbox', { name: 'Blk 12 #05-12' }).check();
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Save access' }).click();
  await expect(page.getByRole('row', { name: 'Pool gate' })).toContainText(
    /No door agent.*Blk 14 and 1 unit.*Residents only/,
  );
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Set one up in Devices' }).click();
  await page.getByRole('button', { name: 'Register device' }).click();
  await dialog.getByLabel('Name').fill('Pump room');
  await dialog.getByLabel('Pool gate').check();
  await dialog.getByRole('button', { name: 'Register' }).click();
  await dialog.getByRole('button', { name: 'Copy door-agent.json' }).click();
  await expectAccessible(page);
  const template = await page.evaluate(() => navigator.clipboard.readText());
  await dialog.getByRole('button', { name: 'I’ve saved the token' }).click();
  const agentRow = page.getByRole('row', { name: 'Pump room' });
  await expect(agentRow).toContainText('Not connected yet');

  expect(() => parseAgentConfig(Buffer.from(template))).toThrow('doors[0].relay.url');
  const config = parseAgentConfig(Buffer.from(template.replace('<relay address>', '127.0.0.1')));
  const agent = startDoorAgent(config, {
    relay: new StandInRelay(),
    getUptimeMs: () => performance.now(),
    logger: pino({ level: 'silent' }),
  });
  const openDoor = async () =>
    (await api.createClient(estate.owner).post(`/doors/${config.doors[0].id}/open`)).body.result;
  try {
    await expect(agentRow).toContainText('Connected');
    expect(await openDoor()).toBe('ok');

    await chooseAction(page, 'Pump room', 'Revoke');
    await dialog.getByRole('button', { name: 'Revoke' }).click();
    await expect(page.getByText('Pump room revoked')).toBeVisible();
    await expect(agentRow).toBeHidden();
    expect(await openDoor()).toBe('offline');
  } finally {
    agent.stop();
  }
});

test('doors and devices can be edited and removed on a narrow, dark screen', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, {
    path: '/manager/doors',
    colorScheme: 'dark',
    viewport: { width: 390, height: 844 },
  });
  const dialog = page.getByRole('dialog');

  await chooseAction(page, 'Lobby', 'Edit');
  await dialog.getByLabel('Name').fill('North lobby');
  await dialog.getByLabel('No, residents only').check();
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: 'North lobby' })).toContainText('Residents only');
  await chooseAction(page, 'Side gate', 'Remove');
  await dialog.getByRole('button', { name: 'Remove door' }).click();
  await expect(page.getByRole('row')).toHaveCount(3);
  await expectAccessible(page);

  await page.goto('/manager/devices');
  await chooseAction(page, 'Lift reader', 'Edit');
  await dialog.getByLabel('Door', { exact: true }).selectOption('North lobby');
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: 'Lift reader' })).toContainText('North lobby');
  await expect(page.getByRole('row', { name: 'Side gate reader' })).toBeHidden();
  await expectAccessible(page);
});
