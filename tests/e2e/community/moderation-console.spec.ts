import { readFile } from 'node:fs/promises';
import { createFileForm } from '../../support/http-client';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const POST_BODY = 'Cheap loans <b>today</b>';

test('a manager works through the moderation queue on a phone', async ({
  api,
  estate,
  openConsole,
}) => {
  const [author, reporter] = estate.neighbors.map((account) => api.createClient(account));
  await author.put('/community/membership', { displayName: 'Priya', hasAcceptedRules: true });
  await reporter.put('/community/membership', { displayName: 'Farid', hasAcceptedRules: true });
  const icon = await readFile(new URL('../../../apps/mobile/assets/icon.png', import.meta.url));
  const { body: photo } = await author.post('/files/photos', createFileForm(icon, 'icon.png'));
  const { body: post } = await author.post('/community/posts', {
    type: 'discussion',
    body: POST_BODY,
    photoIds: [photo.id],
  });
  const postPath = `/community/posts/${post.id}`;
  const page = await openConsole(estate.manager, {
    path: '/manager/moderation',
    viewport: { width: 320, height: 700 },
  });
  const postCard = page.getByRole('article', { name: 'Post by Priya' });
  const listingCard = page.getByRole('article', { name: 'Listing by Priya' });
  const dialog = page.getByRole('dialog');
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await reporter.post('/community/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'other',
    note: 'Third time this week',
  });
  await author.patch(postPath, { body: 'w'.repeat(200), photoIds: [] });
  await author.post('/community/listings', {
    type: 'giveaway',
    title: 'Book about wine',
    category: 'books',
  });
  await expect(postCard.getByRole('figure', { name: 'As reported' })).toContainText(POST_BODY);
  await expect(postCard).toContainText(
    /Priya Nair, Blk 14 #08-03.*As it is now.*Third time this week/,
  );
  await expect(postCard.getByRole('img', { name: 'Attachment 1' })).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await expect(listingCard).toContainText('The word filter found “wine”');
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
  await expectAccessible(page);

  await listingCard.getByRole('button', { name: 'Keep' }).click();
  await expect(listingCard).toBeHidden();
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(listingCard).toContainText('Held for review');

  await postCard.getByRole('button', { name: 'Remove and pause posting' }).click();
  await dialog.getByRole('button', { name: 'Remove and pause' }).click();
  await expect(dialog.getByText('Choose the rule that it breaks.')).toBeVisible();
  await expectAccessible(page);
  await dialog.getByLabel('No spam').check();
  await dialog.getByLabel('7 days').check();
  await dialog.getByRole('button', { name: 'Remove and pause' }).click();
  await expect(page.getByText('Post removed, and posting paused')).toBeVisible();
  expect((await author.get(postPath)).body.moderation).toMatchObject({
    status: 'removed',
    rule: 'spam',
  });

  await page.getByRole('tab', { name: 'Paused' }).click();
  await expect(page.getByRole('row', { name: 'Priya' })).toContainText('No spam');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'End pause for Priya' }).click();
  await dialog.getByRole('button', { name: 'End pause' }).click();
  await expect(page.getByText('Everyone can post')).toBeVisible();

  await page.getByRole('tab', { name: 'Action log' }).click();
  const removalRow = page.getByRole('row', { name: POST_BODY });
  await expect(removalRow).toContainText(/Removed.*Paused for 7 days, ended early.*Grace Koh/);
  await expectAccessible(page);
  await removalRow.getByRole('button', { name: 'Undo' }).click();
  await expect(removalRow).toContainText('Removed, then undone');
  expect((await author.get(postPath)).body.moderation).toBeNull();
});
