import { randomUUID } from 'node:crypto';
import { Database } from '@serambi/api/common/database/database';
import { expect, onTestFinished, test, vi } from 'vitest';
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
  sortIds,
} from './community-helpers';

const api = await startTestApi();

test('70 posts with one timestamp each appear once while others are added', async () => {
  const { owner, tenant, priya, farid, jiaHui } = await createCommunity(api);
  const authors = [tenant, priya, farid, jiaHui];
  api.clock.freezeAt(NOON);
  const posts = await createMany(70, (index) => authors[index % 4].createPost());

  const items = await listAllItems(owner, '/posts', {}, () => owner.createPost({ body: 'Added' }));

  expect(sortIds(items.filter((post) => post.body !== 'Added'))).toEqual(sortIds(posts));
});

test('a page takes the same number of SQL statements however many items it has', async () => {
  const { owner, priya } = await createCommunity(api);
  const querySpy = vi.spyOn(api.application.get(Database).pool, 'query');
  onTestFinished(() => querySpy.mockRestore());
  async function addItems() {
    const post = await priya.createPost({ type: 'question', body: 'Sofa cleaning?' });
    await priya.createComment(post, { newProvider: AIRCON });
    await owner.sendMessage(await owner.startConversation(await priya.createListing()));
  }

  for (const itemCount of [1, 12]) {
    await createMany(itemCount, addItems);
    const statementCounts = [];
    for (const path of ['/posts', '/listings', '/conversations', '/search?q=sofa']) {
      querySpy.mockClear();
      await owner.read(path);
      statementCounts.push(
        querySpy.mock.calls.filter(([query]) => query.text?.includes('community_')).length,
      );
    }
    expect(statementCounts).toEqual([2, 2, 2, 4]);
  }
});

test('five retries with one key make one post, comment, listing and message', async () => {
  const { owner, priya } = await createCommunity(api);
  const post = await priya.createPost();
  const conversation = await owner.startConversation(post, 'post');
  const photo = await uploadPhoto(owner.rootClient);
  const requests = [
    ['/posts', '?filter=mine', { type: 'discussion', body: 'Once', photoIds: [photo.id] }],
    [`/posts/${post.id}/comments`, '', { body: 'Once', newProvider: AIRCON }],
    ['/listings', '', { type: 'giveaway', title: 'Once', category: 'home' }],
    [`/conversations/${conversation.id}/messages`, '', { body: 'Once' }],
  ];
  for (const [path, query, body] of requests) {
    const headers = { 'idempotency-key': randomUUID() };
    const responses = await createMany(6, () => getBody(owner.post(path, body, headers)));
    expect(new Set(sortIds(responses)).size).toBe(1);
    expect(await owner.listIds(path + query)).toEqual([responses[0].id]);
  }
});

test('each filter selects its posts, newest first', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const question = await priya.createPost({ type: 'question' });
  const lost = await priya.createPost({ type: 'lost' });
  const found = await farid.createPost({ type: 'found' });
  const poll = await owner.createPost({ type: 'poll', pollOptions: ['Yes', 'No'] });
  await owner.put(`/posts/${lost.id}/bookmark`);
  await farid.put(`/posts/${question.id}/bookmark`);

  const expectedPosts = {
    all: [poll, found, lost, question],
    block: [poll, found],
    questions: [question],
    lost_found: [found, lost],
    polls: [poll],
    mine: [poll],
    bookmarked: [lost],
  };
  for (const [filter, posts] of Object.entries(expectedPosts)) {
    expect(await owner.listIds(`/posts?filter=${filter}`), filter).toEqual(
      posts.map(({ id }) => id),
    );
  }
  await owner.delete(`/posts/${lost.id}/bookmark`);
  expect(await owner.listIds('/posts?filter=bookmarked')).toEqual([]);
});

test('only the author edits or deletes, and only a real change is marked', async () => {
  const { owner, tenant } = await createCommunity(api);
  const path = `/posts/${(await owner.createPost()).id}`;

  expect(await tenant.read(path)).toMatchObject({ canEdit: false });
  expect((await tenant.patch(path, { body: 'Mine now' })).status).toBe(403);
  expect((await tenant.delete(path)).status).toBe(403);
  expect(await getBody(owner.patch(path, { body: 'Hello' }))).toMatchObject({ isEdited: false });
  expect(await getBody(owner.patch(path, { body: 'Hello all' }))).toMatchObject({
    body: 'Hello all',
    isEdited: true,
  });
});

test('photos keep their order, and are 404 once removed or their post is deleted', async () => {
  const { owner, priya } = await createCommunity(api);
  const [first, second, third] = await createMany(3, () => uploadPhoto(owner.rootClient));
  const commentPhoto = await uploadPhoto(priya.rootClient);
  const post = await owner.createPost({ photoIds: [first.id, second.id] });
  await priya.createComment(post, { body: '', photoId: commentPhoto.id });
  expect(
    await getErrorCode(priya.post('/posts', { type: 'lost', body: 'Copy', photoIds: [first.id] })),
  ).toBe('upload_expired');

  const { photos } = await getBody(
    owner.patch(`/posts/${post.id}`, { photoIds: [third.id, first.id] }),
  );
  expect(photos).toEqual([third, first]);
  expect(await Promise.all([first, second, commentPhoto].map(priya.getPhotoStatus))).toEqual([
    200, 404, 200,
  ]);

  await owner.delete(`/posts/${post.id}`);
  for (const member of [owner, priya]) {
    expect(await Promise.all([first, third, commentPhoto].map(member.getPhotoStatus))).toEqual([
      404, 404, 404,
    ]);
  }
});

test('a reaction counts once for each member', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const post = await owner.createPost();
  const comment = await priya.createComment(post);
  for (const member of [priya, priya, farid]) await member.put(`/posts/${post.id}/reaction`);
  await owner.put(`/comments/${comment.id}/reaction`);
  expect(await priya.read(`/posts/${post.id}`)).toMatchObject({
    reactionCount: 2,
    hasReacted: true,
  });

  await priya.delete(`/posts/${post.id}/reaction`);
  expect(await priya.listItems('/posts')).toMatchObject([{ reactionCount: 1, hasReacted: false }]);
  expect(await owner.listItems(`/posts/${post.id}/comments`)).toMatchObject([
    { reactionCount: 1, hasReacted: true },
  ]);
});

test('comments have one reply level, and a reply outlives the comment that it answers', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const post = await owner.createPost();
  const first = await priya.createComment(post);
  await createMany(30, () => farid.createComment(post));
  const reply = await owner.createComment(post, { replyToId: first.id });
  const nestedReply = await farid.createComment(post, { replyToId: reply.id });

  const comments = await listAllItems(owner, `/posts/${post.id}/comments`);
  expect(new Set(sortIds(comments)).size).toBe(33);
  expect(comments.slice(0, 3).map(({ id, replyToId }) => [id, replyToId])).toEqual([
    [first.id, null],
    [reply.id, first.id],
    [nestedReply.id, first.id],
  ]);

  await priya.delete(`/comments/${first.id}`);
  expect((await owner.listItems(`/posts/${post.id}/comments`))[0]).toMatchObject({
    id: reply.id,
    replyToId: null,
  });
  expect(await owner.read(`/posts/${post.id}`)).toMatchObject({ commentCount: 32 });
});

test('the asker accepts one answer, and can change it or reopen the question', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const post = await owner.createPost({ type: 'question' });
  const answers = [await priya.createComment(post), await farid.createComment(post)];
  const unrelated = await farid.createComment(await owner.createPost());
  const acceptAnswer = (member, comment) =>
    member.put(`/posts/${post.id}/resolution`, { isResolved: true, acceptedCommentId: comment.id });

  expect((await acceptAnswer(priya, answers[0])).status).toBe(403);
  expect((await acceptAnswer(owner, unrelated)).status).toBe(400);
  for (const answer of answers) {
    expect(await getBody(acceptAnswer(owner, answer))).toMatchObject({
      isResolved: true,
      acceptedComment: { id: answer.id },
    });
  }
  expect(await farid.listItems('/notifications')).toMatchObject([{ type: 'answer_accepted' }]);
  expect(
    await getBody(owner.put(`/posts/${post.id}/resolution`, { isResolved: false })),
  ).toMatchObject({
    isResolved: false,
    acceptedComment: null,
  });
});

test('a lost item can be marked resolved, and a discussion cannot', async () => {
  const { owner } = await createCommunity(api);
  const resolvePost = async (type) =>
    owner.put(`/posts/${(await owner.createPost({ type })).id}/resolution`, { isResolved: true });
  expect(await getBody(resolvePost('lost'))).toMatchObject({ isResolved: true, canResolve: true });
  expect((await resolvePost('discussion')).status).toBe(400);
});
