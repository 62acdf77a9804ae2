import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

test('a widget opens doors with the app closed, until its device is signed out', {
  tag: '@acceptance-11',
}, async ({ api, estate, hardware, openApp, openConsole, sample: _launcherEstate }) => {
  const { mainGate, lift } = estate.doors;
  const launcher = await openConsole(null, { path: '/dev' });
  const frame = launcher.getByTitle('Phone app');
  const phone = frame.contentFrame();
  const widget = launcher.getByRole('region', { name: 'Home-screen widget' });
  const loadFrame = (url) =>
    frame.evaluate((element, src) => element.setAttribute('src', src), url);
  await expect(getButton(phone, /Sign in$/)).toBeVisible();

  const { sessionToken } = await api.addDevice(estate.owner, 'Pixel 9');
  await loadFrame(`${api.appUrl}/more#sessionToken=${sessionToken}`);
  await expect(widget).toContainText('Choose your doors');
  await getButton(phone, /Door widget/).click();
  for (const { name } of [mainGate, lift]) await phone.getByRole('checkbox', { name }).click();
  await getButton(phone, 'Save').click();
  await expect(widget.getByRole('button')).toHaveCount(2);
  await expectAccessible(launcher);
  await loadFrame('about:blank');

  await getButton(widget, 'Main gate, Tap to open').dblclick();
  await expect(getButton(widget, 'Main gate, Opened')).toBeVisible();
  await hardware.setOnline(lift, false);
  await getButton(widget, 'Lift, Tap to unlock').click();
  await expect(getButton(widget, 'Lift, Unreachable')).toBeVisible();
  expect((await api.createClient(estate.owner).get('/activity')).body.items).toMatchObject([
    { method: 'widget', result: 'offline' },
    { method: 'widget', result: 'ok' },
  ]);

  const firstDevice = await openApp(estate.owner, { path: '/account' });
  await expect(firstDevice.getByText('Pixel 9')).toBeVisible();
  await getButton(firstDevice, 'Sign out other devices').click();
  await getButton(firstDevice, 'Sign them out').click();
  await expect(firstDevice.getByText('Pixel 9')).toBeHidden();

  await getButton(widget, 'Main gate, Tap to open').click();
  await expect(widget).toContainText('Sign in again');
  await expect(widget.getByRole('button')).toHaveCount(0);
  expect(await hardware.getPulseCount(mainGate)).toBe(1);
  await loadFrame(api.appUrl);
  await expect(phone.getByText('This phone was signed out')).toBeVisible();
  await expect(widget).toContainText('Sign in again');
});
