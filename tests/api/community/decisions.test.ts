import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { listAllItems } from '../support/pagination';
import { uploadPhoto } from '../support/photos';
import { startTestApi } from '../support/test-api';
import {
  AIRCON,
  createCommunity,
  createMany,
  getBody,
  getErrorCode,
  NOON,
} from './community-helpers';

const api = await startTestApi();

test('a removal tells the author the rule, and its posting pause leaves the doors working', async () => {
  const { estate, owner, priya, farid, manager } = await createCommunity(api);
  const post = await owner.createPost();
  const otherPost = await farid.createPost();
  const listing = await owner.createListing();
  const conversation = await farid.startConversation(listing);
  await priya.reportItem(post);

  await manager.removeItem(post, { rule: 'respect', restrictionDays: 7 });

  const { restriction } = (await owner.read('/summary')).membership;
  expect(await farid.getStatus(`/posts/${post.id}`)).toBe(404);
  expect(await owner.read(`/posts/${post.id}`)).toMatchObject({
    moderation: { status: 'removed', rule: 'respect' },
  });
  expect(await owner.listItems('/notifications')).toMatchObject([
    { type: 'content_removed', rule: 'respect', restrictedUntil: restriction.endsAt },
  ]);
  const requests = [
    owner.post('/posts', { type: 'discussion', body: 'Hi' }),
    owner.post(`/posts/${otherPost.id}/comments`, { body: 'Hi' }),
    owner.patch(`/listings/${listing.id}`, { title: 'Hi' }),
    owner.post('/providers', AIRCON),
    owner.put('/membership', { displayName: 'Priya tells lies', hasAcceptedRules: true }),
    owner.post('/conversations', { targetType: 'post', targetId: otherPost.id }),
    owner.post(`/conversations/${conversation.id}/messages`, { body: 'Hi' }),
  ];
  expect(await Promise.all(requests.map(getErrorCode))).toEqual(
    requests.map(() => 'posting_restricted'),
  );
  await owner.create(`/listings/${listing.id}/mark-sold`, { conversationId: conversation.id });
  expect(
    await getBody(owner.rootClient.post(`/doors/${estate.doors.mainGate.id}/open`)),
  ).toMatchObject({ result: 'ok' });

  api.clock.advanceBy(7 * DAY_MS);
  await owner.createPost();
  expect((await owner.patch(`/posts/${post.id}`, { body: 'Back again' })).status).toBe(403);
});

test('undoing a removal restores the item, lifts its pause and reopens the case', async () => {
  const { estate, owner, priya, farid, manager } = await createCommunity(api);
  const socket = await api.connectSocket(estate.manager);
  const post = await owner.createPost();
  await priya.reportItem(post);
  await socket.waitForEvent('community.moderation.changed');
  const action = await manager.removeItem(post, { restrictionDays: 30 });
  expect(action).toMatchObject({
    excerpt: 'Hello',
    managerName: 'Grace Koh',
    restrictionDays: 30,
    canUndo: true,
  });

  await manager.undoAction(action);

  expect(await farid.listIds('/posts')).toEqual([post.id]);
  expect(await owner.read('/summary')).toMatchObject({
    membership: { restriction: null },
    unreadCount: 0,
  });
  expect(await manager.listCases()).toMatchObject([
    { id: post.id, householdCount: 1, earlierRemovalCount: 0 },
  ]);
  expect((await manager.get('/actions')).body.items).toMatchObject([
    { undoneAt: expect.any(String), canUndo: false },
  ]);
  expect(await getErrorCode(manager.post(`/actions/${action.id}/undo`))).toBe(
    'action_not_undoable',
  );
});

test('keeping a held comment publishes it with its notification, and undoing holds it again', async () => {
  const { owner, priya, manager } = await createCommunity(api);
  const post = await owner.createPost();
  const comment = await priya.createComment(post, { body: 'I felt like an idiot' });
  expect(await owner.getUnreadCount()).toBe(0);

  const action = await manager.keepItem(comment);
  expect(await owner.listItems('/notifications')).toMatchObject([{ type: 'comment' }]);
  expect(await priya.listItems('/notifications')).toMatchObject([{ type: 'content_approved' }]);

  await manager.undoAction(action);
  expect(await owner.listIds(`/posts/${post.id}/comments`)).toEqual([]);
  expect(await owner.getUnreadCount()).toBe(0);
});

test('the longest pause applies, and a manager can end it', async () => {
  const { owner, priya, manager } = await createCommunity(api);
  api.clock.freezeAt(NOON);
  const listRestricted = async () => (await manager.get('/restricted-members')).body.items;
  const posts = await createMany(2, () => owner.createPost());
  for (const post of posts) await priya.reportItem(post);
  const longAction = await manager.removeItem(posts[0], { restrictionDays: 7 });
  await manager.removeItem(posts[1], { restrictionDays: 1 });
  expect(await listRestricted()).toMatchObject([
    { unitLabel: 'Blk 12 #05-12', endsAt: '2099-03-09T04:00:00.000Z' },
  ]);
  await manager.undoAction(longAction);
  expect(await listRestricted()).toMatchObject([{ endsAt: '2099-03-03T04:00:00.000Z' }]);

  await getBody(manager.delete(`/restricted-members/${owner.id}`));
  expect(await listRestricted()).toEqual([]);
  await owner.createPost();
});

test('a removed profile shows no name or photo until the member changes it', async () => {
  const { owner, priya, manager } = await createCommunity(api);
  const photo = await uploadPhoto(owner.rootClient);
  const profile = { displayName: 'Wei Ling', hasAcceptedRules: true, photoId: photo.id };
  await owner.put('/membership', profile);
  await priya.reportItem(owner, 'other', 'member');
  expect(await manager.listCases()).toMatchObject([
    { snapshots: [{ title: 'Wei Ling', photos: [photo] }] },
  ]);

  await manager.removeItem(owner);
  await owner.put('/membership', profile);
  expect(await priya.read(`/members/${owner.id}`)).toMatchObject({
    displayName: 'Neighbour',
    isNameHidden: true,
    photoUrl: null,
  });
  expect(await priya.getPhotoStatus(photo)).toBe(404);
  await owner.put('/membership', { ...profile, photoId: null });
  expect(await priya.read(`/members/${owner.id}`)).toMatchObject({ displayName: 'Wei Ling' });
});

test("a case takes one decision, and only from its own estate's managers", async () => {
  const { estate, owner, priya, manager } = await createCommunity(api);
  const { manager: outsider } = await createCommunity(api);
  const post = await owner.createPost();
  await priya.reportItem(post);
  const path = `/cases/${post.id}/decision`;

  expect(await outsider.listCases()).toEqual([]);
  expect((await outsider.post(path, { decision: 'keep' })).status).toBe(404);
  for (const account of [estate.guard, estate.owner]) {
    expect((await api.createClient(account).get('/manager/moderation/cases')).status).toBe(403);
  }
  const responses = await createMany(2, () => manager.post(path, { decision: 'keep' }));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  const action = responses.find(({ status }) => status === 200).body;
  expect((await outsider.post(`/actions/${action.id}/undo`)).status).toBe(404);
  expect((await outsider.delete(`/restricted-members/${owner.id}`)).status).toBe(404);
});

test('the queue pages with urgent cases first and then the oldest', async () => {
  const { owner, tenant, priya, farid, manager } = await createCommunity(api);
  const posts = await createMany(32, (index) => [owner, tenant][index % 2].createPost());
  for (const [index, post] of posts.entries()) {
    await [priya, farid][index % 2].reportItem(post, index === 31 ? 'doxxing' : 'spam');
  }
  const cases = await listAllItems(manager, '/cases');
  expect(cases.map(({ id }) => id)).toEqual([posts[31], ...posts.slice(0, 31)].map(({ id }) => id));
});

test('undoing a decision does not publish held text that was written after it', async () => {
  const { owner, priya, farid, jiaHui, manager } = await createCommunity(api);
  const post = await owner.createPost();
  await priya.reportItem(post);
  await manager.keepItem(post);
  await farid.reportItem(post);
  const action = await manager.keepItem(post);
  await owner.patch(`/posts/${post.id}`, { body: 'You idiots' });

  await manager.undoAction(action);

  expect(await jiaHui.listIds('/posts')).toEqual([]);
});
