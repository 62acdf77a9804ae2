import { expect, test } from 'vitest';
import { signInResident } from '../../../dev/fixtures/accounts';
import { listAllItems } from '../support/pagination';
import { uploadPhoto } from '../support/photos';
import { startTestApi } from '../support/test-api';
import {
  createCommunity,
  createCommunityClient,
  createMany,
  getBody,
  sortIds,
} from './community-helpers';

const api = await startTestApi();

test('of three messages sent while disconnected, the two not deleted arrive once, in order', async () => {
  const { owner, priya } = await createCommunity(api);
  const tablet = await signInResident(api, owner.account.id, 'iPad');
  const listBadges = async () => [
    await owner.getUnreadCount(),
    (await getBody(createCommunityClient(api, tablet).get('/summary'))).unreadCount,
  ];
  const conversation = await priya.startConversation(await owner.createListing());
  api.clock.freezeAt();
  await priya.sendMessage(conversation, 'First');
  await priya.sendMessage(conversation, 'Second');
  await getBody(priya.delete(`/messages/${(await priya.sendMessage(conversation, 'Third')).id}`));

  const tabletSocket = await api.connectSocket(tablet);
  const messages = await owner.listItems(`/conversations/${conversation.id}/messages`);
  expect(messages.map(({ body }) => body)).toEqual(['Second', 'First']);
  expect(await owner.listItems('/conversations')).toMatchObject([
    { unreadCount: 2, lastMessage: { body: 'Second' } },
  ]);
  expect(await listBadges()).toEqual([2, 2]);
  expect(await priya.getUnreadCount()).toBe(0);

  await owner.create(`/conversations/${conversation.id}/read`, { sequence: messages[0].sequence });
  await tabletSocket.waitForEvent('community.conversation.changed');
  expect(await listBadges()).toEqual([0, 0]);
});

test('the read position never moves back or past the newest message', async () => {
  const { owner, priya } = await createCommunity(api);
  const conversation = await priya.startConversation(await owner.createListing());
  const markRead = (sequence) =>
    owner.create(`/conversations/${conversation.id}/read`, { sequence });
  await priya.sendMessage(conversation);
  await markRead(2_000_000_000);
  await markRead(0);
  await priya.sendMessage(conversation);
  expect(await owner.getUnreadCount()).toBe(1);
});

test('messages sent from both sides at once are all stored, and reach another instance', async () => {
  const { owner, priya } = await createCommunity(api);
  const socket = await (await api.startPeer()).connectSocket(owner.account);
  const conversation = await priya.startConversation(await owner.createListing());

  const messages = await createMany(34, (index) =>
    [owner, priya][index % 2].sendMessage(conversation),
  );

  expect(sortIds(await listAllItems(owner, `/conversations/${conversation.id}/messages`))).toEqual(
    sortIds(messages),
  );
  expect(await socket.waitForEvent('community.conversation.changed')).toEqual({
    conversationId: conversation.id,
  });
});

test('two members have one conversation about a post, listed from its first message', async () => {
  const { owner, priya } = await createCommunity(api);
  const post = await owner.createPost();
  const comment = await priya.createComment(post);
  const [conversation, sameConversation] = await Promise.all([
    priya.startConversation(post, 'post'),
    owner.startConversation(comment, 'comment'),
  ]);
  expect(sameConversation.id).toBe(conversation.id);
  expect(await owner.listIds('/conversations')).toEqual([]);
  expect(
    (await owner.post('/conversations', { targetType: 'post', targetId: post.id })).status,
  ).toBe(400);

  expect(await priya.create(`/conversations/${conversation.id}/share-unit`)).toMatchObject({
    type: 'unit',
    body: 'Blk 14 #08-03',
  });
  expect(await owner.listItems('/conversations')).toMatchObject([
    { subject: { type: 'post', title: 'Hello' } },
  ]);
  await owner.delete(`/posts/${post.id}`);
  expect(await owner.read(`/conversations/${conversation.id}`)).toMatchObject({
    subject: null,
    canSend: true,
  });
});

test('a conversation is private from the household, and from managers until a message is reported', async () => {
  const { owner, tenant, priya, manager } = await createCommunity(api);
  const photo = await uploadPhoto(priya.rootClient);
  const conversation = await priya.startConversation(await owner.createListing());
  const path = `/conversations/${conversation.id}`;
  await priya.sendMessage(conversation, 'Private');
  const message = await priya.sendMessage(conversation, 'You idiot', { photoId: photo.id });

  const responses = await Promise.all([
    tenant.get(path),
    tenant.get(`${path}/messages`),
    tenant.post(`${path}/messages`, { body: 'Hi' }),
    tenant.post(`${path}/read`),
    tenant.delete(`/messages/${message.id}`),
    tenant.post('/reports', { targetType: 'message', targetId: message.id, reason: 'spam' }),
    tenant.rootClient.get(`/files/${photo.id}`),
    manager.rootClient.get(`/files/${photo.id}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
  expect(await owner.listIds('/search?q=private')).toEqual([]);
  expect(await manager.listCases()).toEqual([]);

  await owner.reportItem(message, 'harassment', 'message');
  expect(await manager.listCases()).toMatchObject([
    { targetType: 'message', snapshots: [{ body: 'You idiot' }] },
  ]);
  expect((await manager.rootClient.get(`/files/${photo.id}`)).status).toBe(200);
  expect(await owner.listItems(`${path}/messages`)).toMatchObject([{ body: 'Private' }]);
});
