import { HOUR_MS } from '@serambi/contracts/common';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const OPEN_URL = '**/doors/*/open';

test('a tap opens the gate and appears in Activity', { tag: '@acceptance-3' }, async ({
  api,
  estate,
  hardware,
  openApp,
}) => {
  const app = await openApp(estate.owner);
  const household = await openApp(estate.tenant, { path: '/activity' });
  await expect(household.getByText('Nothing has happened yet')).toBeVisible();

  await app.getByRole('button', { name: 'Main gate, Tap to open' }).click({ clickCount: 3 });

  await expect(app.getByRole('status').filter({ hasText: 'Main gate opened' })).toBeVisible();
  await expect(household.getByText('Tan Wei Ling opened Main gate')).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('tab', { name: 'Activity' }).click();
  await app.getByRole('button', { name: 'You opened Main gate' }).click();
  await expect(app.getByText('From the app', { exact: true })).toBeVisible();
  await expectAccessible(app);
  expect(await hardware.getPulseCount(estate.doors.mainGate)).toBe(1);
  expect((await api.createClient(estate.owner).get('/activity')).body.items).toMatchObject([
    { method: 'app', result: 'ok' },
  ]);
});

test('an offline door says that it is unreachable', { tag: '@acceptance-4' }, async ({
  api,
  estate,
  hardware,
  openApp,
  openConsole,
}) => {
  const app = await openApp(estate.owner);
  await expect(app.getByRole('button', { name: 'Main gate, Tap to open' })).toBeVisible();
  const office = await openConsole(estate.manager, { path: '/manager/doors' });
  await office.getByRole('button', { name: 'Actions for Main gate' }).click();
  await office.getByRole('menuitem', { name: 'Mark offline' }).click();
  await office.getByRole('button', { name: 'Mark offline' }).click();

  await app.getByRole('button', { name: 'Main gate, Offline' }).click();

  await expect(app.getByRole('alert')).toContainText('Door unreachable, contact management');
  await app.getByRole('tab', { name: 'Activity' }).click();
  await expect(app.getByRole('button', { name: 'You tried to open Main gate' })).toContainText(
    'The door was offline',
  );
  await expectAccessible(app);
  expect(await hardware.getPulseCount(estate.doors.mainGate)).toBe(0);
  expect((await api.createClient(estate.owner).get('/activity')).body.items).toMatchObject([
    { method: 'app', result: 'offline' },
  ]);
});

test('a phone with a slow clock opens a door, but its delayed request does not', async ({
  api,
  clock,
  estate,
  hardware,
  openApp,
}) => {
  await clock.advanceBy(HOUR_MS);
  const app = await openApp(estate.owner);
  await app.getByRole('button', { name: 'Lift, Tap to unlock' }).click();
  await expect(app.getByText('Lift unlocked')).toBeVisible();

  const heldBodies = [];
  await app.route(OPEN_URL, (route) => heldBodies.push(route.request().postDataJSON()));
  await app.getByRole('button', { name: 'Lobby, Tap to open' }).click();
  await expect(app.getByRole('button', { name: 'Lobby, Opening…' })).toBeVisible();
  await expect(app.getByRole('alert')).toContainText('No reply');

  expect(heldBodies).toHaveLength(1);
  const { body } = await api
    .createClient(estate.owner)
    .post(`/doors/${estate.doors.lobby.id}/open`, heldBodies[0]);
  expect(body).toEqual({ result: 'denied', reason: 'request_expired' });
  expect(await hardware.getPulseCount(estate.doors.lobby)).toBe(0);
});

test('tiles are disabled while the unit is suspended', async ({ api, estate, openApp }) => {
  const tile = (await openApp(estate.owner)).getByRole('button', { name: 'Main gate,' });
  const unitPath = `/manager/units/${estate.owner.unitId}`;
  await expect(tile).toBeEnabled();

  await api.createClient(estate.manager).post(`${unitPath}/suspend`, { reason: 'Tenancy ended' });
  await expect(tile).toBeDisabled();

  await api.createClient(estate.manager).post(`${unitPath}/restore`);
  await expect(tile).toBeEnabled();
});
