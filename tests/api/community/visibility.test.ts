import { HOUR_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import {
  AIRCON,
  createCommunity,
  getBody,
  joinCommunity,
  NIGHT,
  sortIds,
} from './community-helpers';

const api = await startTestApi();

/** Checks every route by which `member` could read or touch `post`. */
async function expectInvisible(member, post, comment) {
  const responses = await Promise.all([
    member.get(`/posts/${post.id}`),
    member.get(`/posts/${post.id}/comments`),
    member.post(`/posts/${post.id}/comments`, { body: 'Hi' }),
    member.put(`/posts/${post.id}/reaction`),
    member.put(`/posts/${post.id}/bookmark`),
    member.put(`/posts/${post.id}/vote`, { optionIndex: 0 }),
    member.patch(`/posts/${post.id}`, { body: 'Hi' }),
    member.delete(`/posts/${post.id}`),
    member.put(`/comments/${comment.id}/reaction`),
    member.post('/conversations', { targetType: 'post', targetId: post.id }),
    member.post('/conversations', { targetType: 'comment', targetId: comment.id }),
    member.post('/reports', { targetType: 'comment', targetId: comment.id, reason: 'spam' }),
    member.rootClient.get(`/files/${post.photos[0].id}`),
    member.rootClient.get(`/files/${comment.photo.id}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
  for (const path of ['/posts', '/search?q=durian', '/search?q=mangosteen']) {
    expect(await member.listIds(path)).toEqual([]);
  }
  expect((await member.read('/summary')).latestPost).toBeNull();
}

test.each([
  ['is in another estate', {}, async () => (await createCommunity(api)).owner],
  ['is in another block', { audience: 'block' }, async () => {}],
  ['blocks the author', {}, ({ priya, owner }) => priya.put(`/blocked-members/${owner.id}`)],
  ['is blocked by the author', {}, ({ priya, owner }) => owner.put(`/blocked-members/${priya.id}`)],
  ['reported it', {}, ({ priya }, post) => priya.reportItem(post)],
  ['comes after an urgent report', {}, ({ jiaHui }, post) => jiaHui.reportItem(post, 'threat')],
])('a post and its comments are invisible to a member who %s', async (_name, fields, arrange) => {
  const community = await createCommunity(api);
  const { owner, farid, priya } = community;
  const photoIds = [(await uploadPhoto(owner.rootClient)).id];
  const post = await owner.createPost({
    type: 'poll',
    body: 'Durian?',
    pollOptions: ['Yes', 'No'],
    photoIds,
    ...fields,
  });
  const comment = await farid.createComment(post, {
    body: 'Mangosteen',
    photoId: (await uploadPhoto(farid.rootClient)).id,
  });
  expect(await farid.listIds('/search?q=mangosteen')).toEqual([post.id]);

  const outsider = await arrange(community, post);

  await expectInvisible(outsider?.account ? outsider : priya, post, comment);
});

test('after a block, nothing of the blocked member is in the feed, search, counts, badge or pushes', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const device = await registerPushDevice(api, owner.account);
  api.clock.freezeAt(NIGHT);
  await owner.create('/saved-searches', { query: 'rattan' });
  const post = await owner.createPost({ type: 'question' });
  const otherPost = await owner.createPost();
  await priya.createPost({ body: 'Rattan care' });
  await priya.createListing({ title: 'Rattan chair' });
  await priya.createComment(post, { body: 'Rattan is best', newProvider: AIRCON });
  await priya.put(`/posts/${post.id}/reaction`);
  const conversation = await priya.startConversation(post, 'post');
  await priya.sendMessage(conversation);
  await farid.createComment(otherPost);
  expect(await owner.getUnreadCount()).toBe(4);

  await getBody(owner.put(`/blocked-members/${priya.id}`));

  expect(sortIds(await owner.listItems('/posts'))).toEqual(sortIds([post, otherPost]));
  expect(await owner.read(`/posts/${post.id}`)).toMatchObject({
    commentCount: 0,
    reactionCount: 0,
    provider: null,
  });
  for (const path of [
    '/search?q=rattan',
    '/listings',
    '/providers',
    '/conversations',
    `/posts/${post.id}/comments`,
  ]) {
    expect(await owner.listIds(path), path).toEqual([]);
  }
  expect(await owner.listItems('/notifications')).toMatchObject([{ author: { id: farid.id } }]);
  expect(await owner.getUnreadCount()).toBe(1);
  await api.advanceTime(9 * HOUR_MS);
  expect(await device.listPushes()).toMatchObject([
    { data: { path: `/community/posts/${otherPost.id}` } },
  ]);
});

test('a block closes conversations and member cards both ways, until its owner lifts it', async () => {
  const { owner, priya } = await createCommunity(api);
  const conversation = await priya.startConversation(await owner.createListing());
  await priya.sendMessage(conversation);
  await owner.put(`/blocked-members/${priya.id}`);
  await priya.delete(`/blocked-members/${owner.id}`);

  for (const [member, peer] of [
    [owner, priya],
    [priya, owner],
  ]) {
    expect(
      (await member.post(`/conversations/${conversation.id}/messages`, { body: 'Hi' })).status,
    ).toBe(404);
    expect(await member.getStatus(`/members/${peer.id}`)).toBe(404);
  }
  expect(await owner.listIds('/blocked-members')).toEqual([priya.id]);
  expect(await priya.listIds('/blocked-members')).toEqual([]);
  expect((await owner.put(`/blocked-members/${owner.id.toUpperCase()}`)).status).toBe(400);

  await owner.delete(`/blocked-members/${priya.id}`);
  await priya.sendMessage(conversation);
});

test('socket events reach only the members who can see the item', async () => {
  const { owner, tenant, priya, farid, jiaHui } = await createCommunity(api);
  await jiaHui.delete('/membership');
  const [sameBlock, otherBlock, blocked, nonMember] = await Promise.all(
    [tenant, priya, farid, jiaHui].map(({ account }) => api.connectSocket(account)),
  );

  await owner.put(`/blocked-members/${farid.id}`);
  await owner.createPost({ body: 'You idiot' });
  const blockPost = await owner.createPost({ audience: 'block' });
  const estatePost = await owner.createPost();
  // A socket delivers in order, so each member's own last event shows that no other is on its way.
  for (const { account } of [tenant, priya, farid, jiaHui])
    await joinCommunity(api, account, 'Sam');

  for (const [socket, posts] of [
    [sameBlock, [blockPost, estatePost]],
    [otherBlock, [estatePost]],
    [blocked, []],
    [nonMember, []],
  ]) {
    await socket.waitForEvent('community.membership.changed');
    expect(socket.events.slice(0, -1)).toEqual(
      posts.map(({ id }) => ({ name: 'community.post.created', payload: { postId: id } })),
    );
  }
});
