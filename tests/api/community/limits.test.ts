import { randomUUID } from 'node:crypto';
import { contents } from '@serambi/api/modules/community/contents/contents.tables';
import { quotaUsages } from '@serambi/api/modules/community/quotas/quotas.tables';
import { HOUR_MS } from '@serambi/contracts/common';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { createCommunity, createMany, getBody, NIGHT, NOON } from './community-helpers';

const api = await startTestApi();

const { owner: member } = await createCommunity(api);
const COMMENTS_PATH = `/posts/${(await member.createPost()).id}/comments`;

const POST = { type: 'discussion', body: 'Hello' };
const POLL = { ...POST, type: 'poll' };
const LISTING = { type: 'sale', title: 'Sofa', category: 'furniture', priceCents: 100 };

test.each([
  ['body', 'too_long', 3000, '/posts', { ...POST, body: '😀'.repeat(3001) }],
  ['body', 'required', undefined, '/posts', { ...POST, body: ' \n ' }],
  ['body', 'invalid_character', undefined, '/posts', { ...POST, body: 'a\0' }],
  ['body', 'contains_nric', undefined, '/posts', { ...POST, body: 'Found IC S1234567D' }],
  ['photoIds', 'too_big', 8, '/posts', { ...POST, photoIds: Array(9).fill(randomUUID()) }],
  ['pollOptions', 'required', undefined, '/posts', POLL],
  ['pollOptions', 'too_small', 2, '/posts', { ...POLL, pollOptions: ['a'] }],
  ['pollOptions', 'too_big', 6, '/posts', { ...POLL, pollOptions: [...'abcdefg'] }],
  ['pollOptions', 'duplicate_option', undefined, '/posts', { ...POLL, pollOptions: ['a', 'A'] }],
  ['body', 'too_long', 1000, COMMENTS_PATH, { body: '字'.repeat(1001) }],
  ['title', 'too_long', 80, '/listings', { ...LISTING, title: 'a'.repeat(81) }],
  ['priceCents', 'too_big', 9_999_999, '/listings', { ...LISTING, priceCents: 10_000_000 }],
  ['priceCents', 'too_small', 0, '/listings', { ...LISTING, priceCents: -1 }],
  ['priceCents', 'invalid', undefined, '/listings', { ...LISTING, priceCents: 19.99 }],
  ['priceCents', 'required', undefined, '/listings', { ...LISTING, priceCents: null }],
])('%s is refused as %s with limit %s', async (field, code, limit, path, body) => {
  expect((await member.post(path, body)).body.errors).toEqual([{ path: field, code, limit }]);
});

test.each([
  ['emoji', '😀'.repeat(3000)],
  ['one word', 'a'.repeat(3000)],
  ['one Tamil word', 'நா'.repeat(1500)],
  [
    'distinct Han characters',
    String.fromCodePoint(...Array.from({ length: 3000 }, (_, index) => 0x4e00 + index)),
  ],
  ['markup and SQL', `<script>alert(1)</script> '); drop table community_contents; -- \\ $1 {a,b}`],
])('a post of %s is stored unchanged', async (_name, body) => {
  expect(await member.createPost({ body })).toMatchObject({ body });
});

test.each(['/posts', COMMENTS_PATH, '/providers', '/conversations'])(
  'a bad cursor is a 400 (%#)',
  async (path) => {
    for (const cursor of ['x', '1', '99999999999_1'])
      expect(await member.getStatus(`${path}?cursor=${cursor}`)).toBe(400);
  },
);

test('the daily post limit holds under concurrency and deletion, until midnight in Singapore', async () => {
  const { owner, tenant } = await createCommunity(api);
  api.clock.freezeAt(NIGHT);
  const sendFirstPost = () => owner.post('/posts', POST, { 'idempotency-key': 'first' });
  await sendFirstPost();
  const responses = await createMany(22, () => owner.post('/posts', POST));
  const accepted = responses.filter(({ status }) => status === 201);
  expect(accepted).toHaveLength(19);

  await owner.delete(`/posts/${accepted[0].body.id}`);
  expect((await owner.post('/posts', POST)).body).toMatchObject({
    status: 429,
    code: 'daily_post_limit',
    limit: 20,
    retryAfterSeconds: 3600,
  });
  await getBody(sendFirstPost());
  await tenant.createPost();
  api.clock.advanceBy(HOUR_MS);
  await owner.createPost();
});

test('listings, conversations, reports and comments each have a daily limit that is named', async () => {
  const { owner, priya } = await createCommunity(api);
  api.clock.freezeAt(NOON);
  const post = await priya.createPost();
  const listings = await createMany(30, () => priya.createListing());
  await createMany(30, (index) => owner.startConversation(listings[index]));
  await createMany(20, (index) => owner.reportItem(listings[index], 'spam', 'listing'));
  await createMany(200, () => priya.createComment(post));

  const target = { targetType: 'post', targetId: post.id, reason: 'spam' };
  const responses = await Promise.all([
    priya.post('/listings', LISTING),
    owner.post('/conversations', target),
    owner.post('/reports', target),
    priya.post(`/posts/${post.id}/comments`, POST),
  ]);
  expect(responses.map(({ body }) => [body.code, body.limit])).toEqual([
    ['daily_listing_limit', 30],
    ['daily_conversation_limit', 30],
    ['daily_report_limit', 20],
    ['daily_comment_limit', 200],
  ]);
  await owner.startConversation(listings[29]);
});

test("a seller's actions count towards the daily message limit", async () => {
  const { owner, priya } = await createCommunity(api);
  api.clock.freezeAt(NOON);
  const listing = await owner.createListing();
  const conversation = await priya.startConversation(listing);
  await owner.sendMessage(conversation);
  await api.db.update(quotaUsages).set({ useCount: 999 }).where(eq(quotaUsages.memberId, owner.id));

  await owner.create(`/listings/${listing.id}/reserve`, { conversationId: conversation.id });

  expect((await owner.post(`/conversations/${conversation.id}/messages`, POST)).body).toMatchObject(
    {
      code: 'daily_message_limit',
      limit: 1000,
    },
  );
});

test("one member's burst of blocked writes leaves database connections for the doors", async () => {
  const { estate, owner, priya } = await createCommunity(api);
  const post = await owner.createPost();
  const isWaitingForLock = sql`datname = current_database() and wait_event_type = 'Lock'`;
  const countBlockedWrites = () => api.db.$count(sql`pg_stat_activity`, isWaitingForLock);

  const { comments } = await api.db.transaction(async (tx) => {
    await tx.select().from(contents).where(eq(contents.id, post.id)).for('update');
    const comments = createMany(12, () => priya.createComment(post));
    await expect.poll(countBlockedWrites).toBeGreaterThanOrEqual(2);
    const opening = await getBody(owner.rootClient.post(`/doors/${estate.doors.mainGate.id}/open`));
    expect(opening).toMatchObject({ result: 'ok' });
    expect(await countBlockedWrites()).toBe(2);
    return { comments };
  });

  expect(await comments).toHaveLength(12);
});
