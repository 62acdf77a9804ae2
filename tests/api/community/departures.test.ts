import { contents } from '@serambi/api/modules/community/contents/contents.tables';
import { members } from '@serambi/api/modules/community/members/members.tables';
import { files } from '@serambi/api/modules/files/files.tables';
import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { buildApplication } from '../support/sign-in';
import { startTestApi } from '../support/test-api';
import {
  AIRCON,
  createCommunity,
  createMany,
  getBody,
  getErrorCode,
  joinCommunity,
  sortIds,
} from './community-helpers';

const api = await startTestApi();

test('moving out ends access and closes listings, and posts outlive the resident record', async () => {
  const { owner, priya, farid, manager } = await createCommunity(api);
  const post = await priya.createPost({ photoIds: [(await uploadPhoto(priya.rootClient)).id] });
  const conversation = await owner.startConversation(await priya.createListing());
  await owner.sendMessage(conversation);

  await getBody(manager.rootClient.post(`/manager/residents/${priya.account.id}/move-out`));

  const author = { displayName: 'Former resident', block: null, isFormerResident: true };
  expect(await priya.getStatus('/posts')).toBe(403);
  expect(await owner.listItems('/posts')).toMatchObject([{ id: post.id, author }]);
  expect(await owner.listIds('/listings')).toEqual([]);
  expect(await owner.read(`/conversations/${conversation.id}`)).toMatchObject({
    canSend: false,
    listing: { status: 'expired' },
  });
  expect(
    await getErrorCode(owner.post(`/conversations/${conversation.id}/messages`, { body: 'Hi' })),
  ).toBe('conversation_closed');
  expect(
    await getErrorCode(farid.post('/conversations', { targetType: 'post', targetId: post.id })),
  ).toBe('conversation_closed');

  await api.advanceTime(367 * DAY_MS);
  expect(await api.db.$count(members, eq(members.residentId, priya.account.id))).toBe(0);
  expect(await owner.listItems('/posts')).toMatchObject([{ id: post.id, author, photos: [] }]);
  expect(await owner.listIds('/conversations')).toEqual([]);
});

test.each([
  ['leaving', (member) => member.delete('/membership'), 1],
  ['deleting the account', (member) => member.rootClient.post('/deletion'), 0],
])(
  '%s hides everything authored at once and purges it within 30 days',
  async (_name, leave, expectedMemberCount) => {
    const { owner, priya, farid, manager } = await createCommunity(api);
    const photo = await uploadPhoto(priya.rootClient);
    const ownPost = await owner.createPost();
    const post = await priya.createPost({ body: 'Rattan', photoIds: [photo.id] });
    await priya.createComment(ownPost, { newProvider: AIRCON });
    await priya.put(`/posts/${ownPost.id}/reaction`);
    await priya.sendMessage(await owner.startConversation(await priya.createListing()));
    await priya.reportItem(await farid.createListing({ type: 'request' }), 'spam', 'listing');
    await farid.reportItem(post);

    await getBody(leave(priya));

    expect(await owner.listItems('/posts')).toMatchObject([
      { id: ownPost.id, commentCount: 0, reactionCount: 0 },
    ]);
    for (const path of [
      '/listings?type=sale',
      '/providers',
      '/conversations',
      '/notifications',
      '/search?q=rattan',
    ]) {
      expect(await owner.listIds(path), path).toEqual([]);
    }
    expect(await owner.getPhotoStatus(photo)).toBe(404);
    expect(await manager.listCases()).toHaveLength(2);

    await api.advanceTime(29 * DAY_MS);
    await api.advanceTime(HOUR_MS);
    expect(await manager.listCases()).toMatchObject([{ targetType: 'listing' }]);
    expect(await api.db.$count(contents, eq(contents.authorId, priya.id))).toBe(0);
    expect(await api.db.$count(files, eq(files.id, photo.id))).toBe(0);
    expect(await api.db.$count(members, eq(members.id, priya.id))).toBe(expectedMemberCount);
  },
);

test('posts in flight while their author leaves are not left behind', async () => {
  const { owner, priya } = await createCommunity(api);
  await createMany(7, (index) =>
    index === 5
      ? getBody(priya.delete('/membership'))
      : priya.post('/posts', { type: 'discussion', body: 'Bye' }),
  );
  expect(await owner.listIds('/posts')).toEqual([]);
});

test('leaving and rejoining evades neither a block nor a restriction', async () => {
  const { owner, priya, farid, manager } = await createCommunity(api);
  const post = await priya.createPost();
  await owner.createPost();
  await farid.reportItem(post);
  await manager.removeItem(post, { restrictionDays: 7 });
  await owner.put(`/blocked-members/${priya.id}`);

  await getBody(priya.delete('/membership'));
  const rejoined = await joinCommunity(api, priya.account, 'Someone new');

  expect(await rejoined.listIds('/posts')).toEqual([]);
  expect(await getErrorCode(rejoined.post('/posts', { type: 'lost', body: 'Hi' }))).toBe(
    'posting_restricted',
  );
});

test('messages in flight while their recipient leaves are not left behind', async () => {
  const { owner, priya } = await createCommunity(api);
  const conversation = await owner.startConversation(await priya.createListing());
  await createMany(20, (index) =>
    index === 3
      ? getBody(priya.delete('/membership'))
      : owner.post(`/conversations/${conversation.id}/messages`, { body: 'Hi' }),
  );
  expect(await api.db.$count(contents, eq(contents.recipientId, priya.id))).toBe(0);
});

test("neighbours' apps are told when a member leaves, who can then not be reported", async () => {
  const { owner, priya } = await createCommunity(api);
  const socket = await api.connectSocket(owner.account);

  await getBody(priya.delete('/membership'));

  expect(await socket.waitForEvent('community.membership.changed')).toEqual({});
  const report = { targetType: 'member', targetId: priya.id, reason: 'spam' };
  expect((await owner.post('/reports', report)).status).toBe(404);
});

test('blocks, a restriction and leaving follow a member who moves to another unit', async () => {
  const { estate, owner, priya, farid, jiaHui, manager } = await createCommunity(api);
  const [removedPost, earlierPost] = await createMany(2, () => priya.createPost());
  const [visiblePost] = await Promise.all(
    [jiaHui, owner, farid].map((member) => member.createPost()),
  );
  await owner.reportItem(removedPost);
  const action = await manager.removeItem(removedPost, { restrictionDays: 7 });
  await owner.put(`/blocked-members/${priya.id}`);
  await priya.put(`/blocked-members/${farid.id}`);

  await getBody(manager.rootClient.post(`/manager/residents/${priya.account.id}/move-out`));
  const { id } = await getBody(
    priya.rootClient.post('/me/application', buildApplication(estate.estateId)),
  );
  await getBody(manager.rootClient.post('/manager/residents/approve', { residentIds: [id] }));
  const moved = await joinCommunity(api, priya.account, 'Someone new');

  expect(sortIds(await moved.listItems('/posts'))).toEqual(sortIds([visiblePost, earlierPost]));
  expect(await getErrorCode(moved.post('/posts', { type: 'lost', body: 'Hi' }))).toBe(
    'posting_restricted',
  );
  expect((await getBody(manager.get('/restricted-members'))).items).toMatchObject([
    { id: moved.id },
  ]);
  await manager.undoAction(action);
  await moved.createPost();
  await getBody(moved.delete('/membership'));
  expect(await jiaHui.getStatus(`/posts/${earlierPost.id}`)).toBe(404);
});
