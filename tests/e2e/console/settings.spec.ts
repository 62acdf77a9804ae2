import { parseEstateQrPayload } from '@serambi/contracts/estates';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { readQrCode } from '../support/qr-codes';
import { chooseRowAction, submitDialog } from './console-steps';

test('details, features and contacts are saved for residents', async ({
  api,
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, { path: '/manager/settings' });
  await page.getByLabel('Estate name').fill('Angsana Residences');
  await api.createClient(estate.manager).patch('/manager/estate', {
    address: '8 Angsana Road',
    enabledFeatures: ['intercom', 'access', 'passes', 'notices'],
  });
  await page.getByRole('button', { name: 'Save details' }).click();
  await page.getByRole('switch', { name: 'Notices' }).uncheck();
  await expect(page.locator('form', { hasText: 'Save features' })).toContainText('Not saved yet');
  await page.getByRole('button', { name: 'Save features' }).click();
  await expect(page.getByText('Not saved yet')).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'Notices' })).toBeHidden();
  await chooseRowAction(page, 'Data protection officer', 'Remove');
  await submitDialog(page, 'Remove');

  await page.getByRole('link', { name: 'Dashboard' }).click();
  await expect(page.getByText('5 of 6 steps done')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Add your contacts' }).click();
  await page.getByRole('button', { name: 'Add contact' }).click();
  await submitDialog(page, 'Save', { Name: 'Nora Aziz' });
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(/phone number or an email/);
  await submitDialog(page, 'Save', { Phone: '6123 4567' });
  await expect(page.getByText('Nora Aziz')).toBeVisible();

  const { body: profile } = await api.createClient(estate.owner).get('/me');
  expect(profile.estate.name).toBe('Angsana Residences');
  expect(profile.estate.enabledFeatures).toEqual(['intercom', 'access', 'passes']);
  expect(profile.estate.address).toBe('8 Angsana Road');
  expect(profile.estate.contacts[2]).toMatchObject({
    kind: 'data_protection',
    phone: '+6561234567',
  });

  await page.goto('/manager/notices');
  await expect(page.getByText('This feature is switched off')).toBeVisible();
});

test('the last manager can leave only after adding another', async ({ estate, openConsole }) => {
  const page = await openConsole(estate.manager, { path: '/manager/settings?tab=staff' });
  await chooseRowAction(page, 'Grace Koh', 'Remove');
  await submitDialog(page, 'Remove');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('at least one manager');
  await submitDialog(page, 'Cancel');

  await page.getByRole('button', { name: 'Add staff' }).click();
  await page.getByRole('radio', { name: 'Manager' }).check();
  await submitDialog(page, 'Add account', { Name: 'Ian Goh', 'Work email': estate.guard.email });
  await expect(page.getByLabel('Work email')).toHaveAccessibleDescription(/already uses/);
  await submitDialog(page, 'Add account', { 'Work email': `ian.${estate.guard.email}` });
  await expect(page.getByRole('row', { name: 'Ian Goh' })).toContainText('Manager');

  await chooseRowAction(page, 'Grace Koh', 'Remove');
  await submitDialog(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the poster has a readable estate QR in the dark theme, and prints on one sheet', async ({
  estate,
  openConsole,
}) => {
  const page = await openConsole(estate.manager, { path: '/manager/poster', colorScheme: 'dark' });
  expect(parseEstateQrPayload(await readQrCode(page.getByRole('article')))).toBe(estate.estateId);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
