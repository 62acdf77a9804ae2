import { expect } from '@playwright/test';
import { RING_DURATION_MS } from '@serambi/contracts/calls';
import { createPassInputs } from '../../support/pass-inputs';
import { expectAccessible } from '../support/accessibility';
import { getButton, pressButton } from '../support/buttons';
import {
  callUnit,
  expectAudioReceived,
  expectVideoReceived,
  pairPanel,
  recordConnections,
  test,
} from '../support/calls';
import { expectNoOverflow } from '../support/layout';
import { launchBrowserWithCamera } from '../support/qr-codes';

function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a panel pairs, dials letters, shows no answer and busy, and is revoked', async ({
  api,
  estate,
  clock,
  registerPanel,
  openConsole,
}) => {
  const manager = api.createClient(estate.manager);
  await manager.post('/manager/units', { block: '2A', number: 'B1-02C' });
  const device = await registerPanel();
  const panel = await openConsole(null, { path: '/panel', viewport: { width: 600, height: 960 } });

  await panel.getByLabel('Token').fill(estate.doors.mainGate.readerToken);
  await pressButton(panel, 'Pair');
  await expect(panel.getByText(/belongs to another kind of device/)).toBeVisible();
  await pairPanel(panel, ` ${device.token} `);
  await expectAccessible(panel);

  await callUnit(panel, '2A', 'B103');
  await expect(panel.getByText(/no such unit/)).toBeVisible();
  await Promise.all([expectAccessible(panel), expectNoOverflow(panel)]);
  for (const key of ['Delete', 'Delete', '2']) await pressButton(panel, key);
  await expect(panel.getByLabel('Unit number')).toHaveText('#B1-2_');
  await expect(getButton(panel, 'Call')).toBeDisabled();
  for (const key of ['Delete', '0', '2', 'C', 'Call']) await pressButton(panel, key);
  await expect(panel.getByText('Blk 2A #B1-02C')).toBeVisible();
  await Promise.all([clock.advanceBy(RING_DURATION_MS), expectHeading(panel, 'No answer')]);

  const sidePanel = api.createClient((await registerPanel(estate.doors.sideGate)).token);
  await sidePanel.post('/hardware/calls', { block: '12', unitNumber: '05-12' });
  await expectHeading(panel, 'Call a resident');
  await callUnit(panel, '12', '512');
  await expectHeading(panel, 'The line is busy');

  await manager.post(`/manager/hardware-devices/${device.id}/revoke`);
  await expect(panel.getByText(/Management has revoked this panel/)).toBeVisible();
});

test('a panel recovers from an outage, and resumes its call after a reload', async ({
  estate,
  openPanel,
  openPhone,
}) => {
  const [panel, phone] = await Promise.all([openPanel(), openPhone(estate.owner)]);
  let connection;
  let outage;
  await panel.routeWebSocket(/socket/, async (route) => {
    await outage;
    route.connectToServer();
    connection = route;
  });
  await panel.addInitScript(recordConnections, {});
  await Promise.all([panel.waitForResponse('**/hardware/calls/current'), panel.reload()]);
  outage = expect(panel.getByText(/is reconnecting/)).toBeVisible();
  await Promise.all([outage, connection.close()]);
  await expect(panel.getByText(/is reconnecting/)).toBeHidden();

  await callUnit(panel);
  await pressButton(phone, 'Answer audio');
  await expectAudioReceived(panel);
  await panel.reload();
  await expectHeading(panel, 'You’re connected');
  await expectAudioReceived(panel);
  await expectVideoReceived(phone);
});

test('a panel reads a pass with its camera and with a USB scanner', async ({
  api,
  estate,
  hardware,
  createPage,
  openPanel,
}) => {
  const createPass = async () =>
    (
      await api
        .createClient(estate.owner)
        .post('/passes', createPassInputs(estate).buildPassInput())
    ).body;
  const visitorPage = await createPage();
  await visitorPage.goto((await createPass()).url);
  const browser = await launchBrowserWithCamera(
    await visitorPage.getByRole('img', { name: /QR/ }).screenshot(),
  );

  try {
    const panel = await openPanel({ browser });
    await pressButton(panel, 'Scan a pass');
    await expectHeading(panel, 'Door opened');

    await panel.keyboard.type('https://menu.example/table/12\n');
    await expectHeading(panel, 'Pass not accepted');
    await panel.keyboard.type(`${(await createPass()).code.toLowerCase()}\n`);
    await expectHeading(panel, 'Door opened');
    expect(await hardware.getPulseCount(estate.doors.mainGate)).toBe(2);
  } finally {
    await browser.close();
  }
});
