import { expect, test } from '../support/fixtures';
import { readDownload } from './console-steps';

test('attempts appear live in Singapore time, and the export follows the filters', async ({
  api,
  estate,
  hardware,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, {
    path: '/manager/logs',
    timezoneId: 'America/Los_Angeles',
  });
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();

  await hardware.scanCode(estate.doors.sideGate, 'not a pass');
  await api.createClient(estate.owner).post(`/doors/${estate.doors.mainGate.id}/open`);
  const { body } = await api.createClient(estate.manager).get('/manager/logs/access');
  const expectedTime = new Date(body.items[0].at).toLocaleTimeString('en-SG', {
    timeStyle: 'short',
    timeZone: 'Asia/Singapore',
  });
  await expect(page.getByRole('row', { name: 'Tan Wei Ling' })).toContainText(expectedTime);

  await page.getByLabel('Result').selectOption('Refused');
  await expect(page.getByRole('row')).toHaveText([/Time/, /Code not recognised/]);
  const csv = await readDownload(page, 'Export CSV');
  expect(csv).toContain('"Side gate"');
  expect(csv).not.toContain('Tan Wei Ling');

  await page.route('**/staff/me', (route) => route.abort('internetdisconnected'));
  await page.getByRole('link', { name: 'Export CSV' }).click();
  await expect(page.getByRole('region', { name: /Notifications/ })).toContainText(/connection/i);
});
