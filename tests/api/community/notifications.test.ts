import { DAY_MS, HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import { createCommunity, createMany, getBody, NIGHT, NOON } from './community-helpers';

const api = await startTestApi();

async function createSubscribedCommunity(time) {
  const community = await createCommunity(api);
  const device = await registerPushDevice(api, community.owner.account);
  api.clock.freezeAt(time);
  return { ...community, device };
}

test('replies push once a post in 15 minutes, and new posts and reactions never push', async () => {
  const { owner, priya, device } = await createSubscribedCommunity(NOON);
  const [post, otherPost] = await createMany(2, () => owner.createPost());
  await priya.createPost();
  await priya.put(`/posts/${post.id}/reaction`);
  await owner.createComment(post);
  expect(await device.listPushes()).toEqual([]);

  await createMany(3, () => priya.createComment(post));
  expect(await device.listPushes()).toMatchObject([
    {
      channel: 'community',
      priority: 'normal',
      title: 'New reply',
      data: { path: `/community/posts/${post.id}` },
    },
  ]);
  api.clock.advanceBy(14 * MINUTE_MS);
  await priya.createComment(post);
  await priya.createComment(otherPost);
  expect(await device.listPushes()).toHaveLength(2);
  api.clock.advanceBy(MINUTE_MS);
  await priya.createComment(post);
  expect(await device.listPushes()).toHaveLength(3);

  expect(await owner.getUnreadCount()).toBe(6);
  await owner.create('/notifications/read', { postId: post.id });
  expect(await owner.getUnreadCount()).toBe(1);
  await owner.create('/notifications/read');
  expect(await owner.getUnreadCount()).toBe(0);
});

test('a reply notifies the thread and the post author, each once', async () => {
  const { owner, priya, farid, jiaHui } = await createCommunity(api);
  const post = await owner.createPost();
  const comment = await priya.createComment(post);
  await jiaHui.createComment(post);
  await farid.createComment(post, { replyToId: comment.id, body: 'Agreed' });

  expect(await priya.listItems('/notifications')).toMatchObject([
    {
      type: 'reply',
      author: { displayName: 'Farid' },
      excerpt: 'Agreed',
      link: { type: 'post', id: post.id },
      isRead: false,
    },
  ]);
  expect(
    await Promise.all([owner, farid, jiaHui].map((member) => member.getUnreadCount())),
  ).toEqual([3, 0, 0]);
});

test('messages in quiet hours make one push at 08:00, unless they were read or deleted', async () => {
  const { owner, priya, farid, jiaHui, device } = await createSubscribedCommunity(NIGHT);
  const listing = await owner.createListing();
  const [unread, read, deleted] = await Promise.all(
    [priya, farid, jiaHui].map((buyer) => buyer.startConversation(listing)),
  );
  await createMany(3, () => priya.sendMessage(unread));
  await farid.sendMessage(read);
  await owner.create(`/conversations/${read.id}/read`);
  await jiaHui.delete(`/messages/${(await jiaHui.sendMessage(deleted)).id}`);

  await api.advanceTime(8.5 * HOUR_MS);
  expect(await device.listPushes()).toEqual([]);
  await api.advanceTime(0.5 * HOUR_MS);
  expect(await device.listPushes()).toMatchObject([
    {
      body: 'A neighbour sent you a message.',
      data: { path: `/community/conversations/${unread.id}` },
    },
  ]);
});

test('muting and the settings stop pushes, except for moderation decisions', async () => {
  const { owner, priya, farid, manager, device } = await createSubscribedCommunity(NOON);
  const post = await owner.createPost();
  const conversation = await priya.startConversation(post, 'post');
  await getBody(owner.patch(`/conversations/${conversation.id}`, { isMuted: true }));
  await priya.sendMessage(conversation);
  expect(await owner.getUnreadCount()).toBe(0);
  expect(await device.listPushes()).toEqual([]);

  await owner.patch('/membership/push-settings', { messages: false });
  const { pushSettings } = await getBody(
    owner.patch('/membership/push-settings', { replies: false }),
  );
  expect(pushSettings).toEqual({ messages: false, replies: false, savedSearches: true });
  await farid.sendMessage(await farid.startConversation(post, 'post'));
  await farid.createComment(post);
  await farid.reportItem(post);
  await manager.removeItem(post);
  expect(await device.listPushes()).toMatchObject([{ title: 'Community review' }]);
});

test('a saved search alerts for matching listings, with five pushes a day', async () => {
  const { owner, priya, device } = await createSubscribedCommunity(NOON);
  const criteria = { query: 'sofas', type: 'sale', maxPriceCents: 30_000 };
  const [savedSearch] = await createMany(2, () => owner.create('/saved-searches', criteria));
  expect(await owner.listItems('/saved-searches')).toMatchObject([criteria]);
  await owner.createListing();
  for (const fields of [
    { title: 'Table' },
    { priceCents: 30_001 },
    { type: 'request' },
    { body: 'With a free vape' },
  ]) {
    await priya.createListing(fields);
  }
  expect(await owner.getUnreadCount()).toBe(0);

  await createMany(7, () => priya.createListing());
  expect(await device.listPushes()).toHaveLength(5);
  api.clock.advanceBy(DAY_MS);
  await priya.createListing();
  expect(await device.listPushes()).toHaveLength(6);

  expect((await priya.delete(`/saved-searches/${savedSearch.id}`)).status).toBe(404);
  await getBody(owner.delete(`/saved-searches/${savedSearch.id}`));
  await priya.createListing();
  expect(await owner.getUnreadCount()).toBe(8);
});

test('a member has at most 20 saved searches', async () => {
  const { owner } = await createCommunity(api);
  await createMany(20, (index) => owner.create('/saved-searches', { maxPriceCents: index }));
  expect((await owner.post('/saved-searches', { query: '床' })).body).toMatchObject({
    code: 'saved_search_limit',
    limit: 20,
  });
});

test('restoring hidden items repeats no notification, and sends no alert for a sold listing', async () => {
  const { owner, priya, farid, manager } = await createCommunity(api);
  const post = await owner.createPost();
  const comment = await priya.createComment(post);
  await owner.createComment(post, { replyToId: comment.id });
  const listing = await priya.createListing();
  await priya.create(`/listings/${listing.id}/mark-sold`);
  await owner.create('/saved-searches', { query: 'sofa' });

  for (const [targetType, target] of Object.entries({ comment, listing })) {
    await farid.reportItem(target, 'threat', targetType);
    await manager.keepItem(target);
  }

  expect(await owner.listItems('/notifications')).toMatchObject([{ type: 'comment' }]);
});

test("the author of a removed comment learns the rule although the post's author blocks them", async () => {
  const { owner, priya, manager, device } = await createSubscribedCommunity(NOON);
  const comment = await owner.createComment(await priya.createPost());
  await priya.reportItem(comment, 'harassment', 'comment');
  await priya.put(`/blocked-members/${owner.id}`);

  await manager.removeItem(comment, { rule: 'respect' });

  expect(await owner.listItems('/notifications')).toMatchObject([
    { type: 'content_removed', rule: 'respect', excerpt: 'Noted', author: null },
  ]);
  expect(await device.listPushes()).toMatchObject([{ title: 'Community review' }]);
});
