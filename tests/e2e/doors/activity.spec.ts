import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from '../support/fixtures';
import { createEstateAt } from '../support/pass-screens';

test('Activity pages by day, filters, and stays readable offline', async ({
  api,
  browserErrors,
  clock,
  openApp,
}) => {
  const estate = await createEstateAt(api, clock, '2027-01-08T12:00+08:00');
  const openDoor = (door) => api.createClient(estate.owner).post(`/doors/${door.id}/open`);
  await openDoor(estate.doors.sideGate);
  await clock.advanceBy(DAY_MS);
  await Promise.all(Array.from({ length: 35 }, () => openDoor(estate.doors.lobby)));
  const app = await openApp(estate.owner);
  await expect(app.getByRole('button', { name: 'Main gate,' })).toBeEnabled();
  await app.getByRole('tab', { name: 'Activity' }).click();

  await app.getByRole('heading', { name: 'Today' }).hover();
  await expect(async () => {
    await app.mouse.wheel(0, 2000);
    await expect(app.getByText('You opened Side gate')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(app.getByRole('heading', { name: 'Yesterday' })).toBeVisible();

  await app.getByRole('radio', { name: 'Security' }).click();
  await expect(app.getByText('Nothing from security yet')).toBeVisible();
  await api.createClient(estate.guard).post('/guard/logs', {
    block: '12',
    unitNumber: '05-12',
    type: 'delivery',
    note: '<b>Two boxes</b>',
  });
  await expect(app.getByRole('button', { name: 'Security logged a delivery' })).toContainText(
    '<b>Two boxes</b>',
  );

  browserErrors.allowMessage(/ERR_INTERNET_DISCONNECTED|WebSocket/);
  await app.context().setOffline(true);
  await expect(app.getByText('Offline', { exact: true }).last()).toBeVisible();
  await app.getByRole('radio', { name: 'Doors' }).click();
  await app.getByRole('button', { name: 'You opened Lobby' }).first().click();
  await expect(app.getByRole('heading', { name: 'You opened Lobby' })).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('tab', { name: 'Home' }).click();
  await expect(app.getByRole('button', { name: 'Main gate,' })).toBeDisabled();
});
