import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { getField, getItem, getText, pressDialogButtons, sendText, test } from './community-steps';

test('new posts wait behind a button, while edits and deletions apply at once', async ({
  members: { weiLing, priya },
  openApp,
}) => {
  const { id } = await priya.createPost('Lost keys', { type: 'lost' });
  const page = await openApp(weiLing, { path: '/community' });
  const cards = getItem(page, 'post-card');
  await cards.getByRole('checkbox', { name: 'Thanks' }).click();
  await expect(cards.getByRole('checkbox', { name: 'Thanks, 1' })).toBeChecked();

  await priya.createPost('Kuih to share');
  await expect(getButton(page, 'New posts')).toBeVisible();
  await priya.sendRequest('PATCH', `/posts/${id}`, { body: 'Lost keys at the pool' });
  await priya.sendRequest('PUT', `/posts/${id}/resolution`, { isResolved: true });
  await expect(cards).toHaveText([/Edited.*Resolved.*Lost keys at the pool/]);
  await getButton(page, 'New posts').click();
  await expect(cards).toHaveCount(2);
  await expect(getButton(page, 'New posts')).toBeHidden();
  await expectAccessible(page);
  await priya.sendRequest('DELETE', `/posts/${id}`);
  await expect(cards).toHaveText([/Kuih to share/]);
});

test('a poll for one block is voted on, edited and deleted', async ({
  members: { weiLing, priya, farid },
  openApp,
}) => {
  const page = await openApp(weiLing, { path: '/community' });
  await page.getByRole('radio', { name: 'Polls' }).click();
  await getButton(page, 'Write a post').click();
  await getField(page, 'Your post').fill('Which morning?');
  await getField(page, 'Option 1').fill('Saturday');
  await getButton(page, 'Post').click();
  await expect(getText(page, 'Give at least 2 options')).toBeVisible();
  await getField(page, 'Option 2').fill('x'.repeat(81));
  await expect(getText(page, 'Use 80 characters or fewer')).toBeVisible();
  await getField(page, 'Option 2').fill('Sunday');
  await page.getByRole('radio', { name: 'Only Blk 12' }).click();
  await getButton(page, 'Post').click();

  await page.getByRole('radio', { name: 'Saturday' }).click();
  await expect(page.getByRole('radio', { name: 'Saturday 100%' })).toBeChecked();
  const [{ id }] = (await farid.sendRequest('GET', '/posts')).items;
  await farid.sendRequest('PUT', `/posts/${id}/vote`, { optionIndex: 1 });
  await expect(getItem(page, 'post-card')).toContainText(/50%.*50%.*2 households/);
  expect((await priya.sendRequest('GET', '/posts')).items).toEqual([]);

  await getButton(page, 'Post options').click();
  await pressDialogButtons(page, 'Edit');
  await expect(getText(page, 'The options cannot change')).toBeVisible();
  await getField(page, 'Your post').fill('Which morning for the plant swap?');
  await getButton(page, 'Save').click();
  await expect(getItem(page, 'post-card')).toContainText(/Edited.*plant swap/);
  await getButton(page, 'Post options').click();
  await pressDialogButtons(page, 'Delete');
  await getButton(page.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect(getText(page, 'No polls yet')).toBeVisible();
});

test('a reply at the end of a long thread is scrolled into view and edited', async ({
  members: { weiLing, priya },
  openApp,
}) => {
  const { id } = await priya.createPost('Pool rules');
  for (let index = 0; index < 40; index += 1) {
    await priya.sendRequest('POST', `/posts/${id}/comments`, { body: `Point ${index}` });
  }
  const page = await openApp(weiLing, { path: `/community/posts/${id}` });
  await sendText(page, 'Write a reply', 'Agred');
  const reply = getItem(page, 'comment', 'Wei Ling');
  await expect(reply).toBeInViewport();
  await getButton(reply, 'Reply options').click();
  await pressDialogButtons(page, 'Edit');
  await getField(page, 'Your reply').fill('Agreed');
  await pressDialogButtons(page, 'Save');
  await expect(reply).toContainText(/Edited.*Agreed/);
});

test('after a restart without the server, cached content is readable and drafts are kept', async ({
  members: { weiLing, priya },
  openApp,
}) => {
  const { id } = await priya.createPost('Water is off at noon');
  await priya.sendRequest('POST', `/posts/${id}/comments`, { body: 'Back by three' });
  await priya.createListing('Bookshelf');
  const page = await openApp(weiLing, { path: '/community?section=market' });
  await expect(getText(page, 'Bookshelf')).toBeVisible();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await getButton(page, '1 reply').click();
  await getField(page, 'Write a reply').fill('Thanks for the warning');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .toContain('Back by three');

  // The preview loads its own code from the network, so only the API is disconnected.
  await page.route('**/api/v1/**', (route) => route.abort('internetdisconnected'));
  await page.goto('/community?section=market');
  await expect(getItem(page, 'offline-chip')).toBeVisible();
  await getText(page, 'Bookshelf').click();
  await expect(page.getByRole('heading', { name: 'Bookshelf' })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await getButton(page, '1 reply').click();
  await expect(getItem(page, 'comment')).toContainText('Back by three');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'No connection')).toBeVisible();
  await expect(getField(page, 'Write a reply')).toHaveValue('Thanks for the warning');
  await getButton(page, 'Back').click();
  await getButton(page, 'Write a post').click();
  await getField(page, 'Your post').fill('Written in the lift');
  await expect(getButton(page, 'Post')).toBeDisabled();

  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Post').click();
  await expect(getItem(page, 'post-card', 'Written in the lift')).toBeVisible();
});

test('scrolling 1,000 posts keeps a bounded number of rows mounted and stored', async ({
  members: { weiLing, priya, farid },
  openApp,
}) => {
  test.slow();
  await weiLing.createPost('Oldest post');
  for (let batchIndex = 0; batchIndex < 500; batchIndex += 1) {
    await Promise.all([priya, farid].map((author) => author.createPost(`Filler ${batchIndex}`)));
  }
  const page = await openApp(weiLing, { path: '/community' });
  await expect(getItem(page, 'post-card').first()).toBeVisible();

  const maxRowCount = await getItem(page, 'post-list').evaluate(async (list) => {
    let rowCount = 0;
    while (!list.textContent.includes('Oldest post')) {
      list.scrollTop = list.scrollHeight;
      await new Promise(requestAnimationFrame);
      rowCount = Math.max(rowCount, list.querySelectorAll('[data-testid="post-card"]').length);
    }
    return rowCount;
  });

  expect(maxRowCount).toBeGreaterThan(2);
  expect(maxRowCount).toBeLessThanOrEqual(30);
  const storedText = await page.evaluate(() => JSON.stringify(sessionStorage));
  expect(storedText.match(/Filler/g).length).toBeLessThan(100);
});
