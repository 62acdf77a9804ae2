import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import {
  getField,
  getItem,
  getText,
  joinCommunity,
  pressDialogButtons,
  test,
} from './community-steps';

test('a reported post is removed, and its author sees why and still opens the gate', async ({
  estate,
  hardware,
  members,
  openApp,
  openConsole,
}) => {
  await members.weiLing.createPost('Cheap loans today');
  const author = await openApp(members.weiLing);
  const reporter = await openApp(members.priya, { path: '/community' });
  await getButton(reporter, 'Post options').click();
  await pressDialogButtons(reporter, 'Report');
  await reporter.getByRole('radio', { name: 'Spam or advertising' }).click();
  await pressDialogButtons(reporter, 'Send report');
  await expect(getText(reporter, 'Start the conversation')).toBeVisible();

  const manager = await openConsole(estate.manager, { path: '/manager/moderation' });
  await getButton(manager, 'Remove and pause posting').click();
  await manager.getByRole('dialog').getByLabel('No spam').check();
  await manager.getByRole('dialog').getByLabel('7 days').check();
  await pressDialogButtons(manager, 'Remove and pause');

  await expect(getButton(author, 'Community, 1 unread')).toBeVisible();
  await author.getByRole('button', { name: 'Main gate, Tap to open' }).click();
  await expect.poll(() => hardware.getPulseCount(estate.doors.mainGate)).toBe(1);
  await getButton(author, 'Community, 1 unread').click();
  await expect(getText(author, 'Posting is paused until')).toBeVisible();
  await expect(getButton(author, 'Write a post')).toBeHidden();
  await getButton(author, 'Inbox, 1 unread').click();
  await author.getByRole('button', { name: /Management removed your post.*Rule: No spam/ }).click();
  await expect(getItem(author, 'post-card')).toContainText(
    /Removed by management.*Rule: No spam.*Cheap loans today/,
  );
  await expect(getField(author, 'Write a reply')).toBeHidden();
});

test('a resident joins, blocks a neighbour and leaves', async ({ api, estate, openApp }) => {
  const priya = await joinCommunity(api, estate.neighbors[0], 'Priya');
  await priya.createPost('Plant swap on Saturday');
  const page = await openApp(estate.owner, { path: '/more' });
  await page.getByRole('button', { name: 'Community' }).click();
  await getButton(page, 'Not now').click();
  await page.getByRole('button', { name: 'Community' }).click();
  await getField(page, 'Display name').fill('Management');
  await getButton(page, 'Agree to the rules and join').click();
  await expect(getText(page, 'That name could be mistaken for estate staff')).toBeVisible();
  await getField(page, 'Display name').fill('Wei Ling');
  await expect(getItem(page, 'member-preview')).toContainText('Wei LingBlk 12');
  await page.getByRole('switch', { name: 'Show my block' }).click();
  await expect(getItem(page, 'member-preview')).not.toContainText('Blk 12');
  await expectAccessible(page);
  await getButton(page, 'Agree to the rules and join').click();

  await page.getByRole('button', { name: /^Priya/ }).click();
  await getButton(page, 'Block Priya').click();
  await pressDialogButtons(page, 'Block');
  await expect(getText(page, 'Start the conversation')).toBeVisible();
  await getButton(page, 'Write a post').click();
  await getField(page, 'Your post').fill('Unsent draft');
  await getButton(page, 'Back').click();
  await getButton(page, 'My community').click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await getField(page, 'Display name').fill('Ling');
  await getButton(page, 'Save').click();
  await page.getByRole('switch', { name: 'Replies' }).click();
  await getButton(page, 'Blocked neighbours').click();
  await getButton(page, 'Unblock Priya').click();
  await expect(getText(page, 'You have not blocked anyone')).toBeVisible();
  expect((await api.createClient(estate.owner).get('/community/summary')).body).toMatchObject({
    membership: { displayName: 'Ling', isBlockVisible: false, pushSettings: { replies: false } },
    latestPost: { body: 'Plant swap on Saturday' },
  });

  const readStorage = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await expect.poll(readStorage).toContain('Plant swap');
  expect(await readStorage()).toContain('Unsent draft');
  await getButton(page, 'Back').click();
  await getButton(page, 'Leave Community').click();
  await pressDialogButtons(page, 'Leave Community');
  await expect(page.getByRole('button', { name: /Community.*Join your neighbour/ })).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Unsent draft|Plant swap/);
});
