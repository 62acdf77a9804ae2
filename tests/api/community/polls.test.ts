import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { startTestApi } from '../support/test-api';
import { createCommunity, getBody, getErrorCode, joinCommunity } from './community-helpers';

const api = await startTestApi();

const POLL = { type: 'poll', body: 'Which morning?', pollOptions: ['Saturday', 'Sunday'] };

const castVote = (member, post, optionIndex) =>
  member.put(`/posts/${post.id}/vote`, { optionIndex });

test('two members of one unit have one changeable vote', async () => {
  const { owner, tenant, priya, farid } = await createCommunity(api);
  const post = await farid.createPost(POLL);
  await Promise.all([
    castVote(owner, post, 0),
    castVote(tenant, post, 0),
    castVote(priya, post, 0),
  ]);
  await castVote(tenant, post, 1);

  const totals = { householdCount: 2, options: [{ voteCount: 1 }, { voteCount: 1 }] };
  expect((await owner.read(`/posts/${post.id}`)).poll).toMatchObject({
    ...totals,
    myOptionIndex: 1,
  });
  // A total that fell on blocking would reveal the blocked member's choice.
  await farid.put(`/blocked-members/${priya.id}`);
  expect((await farid.read(`/posts/${post.id}`)).poll).toMatchObject({
    ...totals,
    myOptionIndex: null,
  });
});

test('a new resident does not see how the unit voted before they joined it', async () => {
  const { estate, owner } = await createCommunity(api);
  const post = await owner.createPost(POLL);
  await castVote(owner, post, 1);
  api.clock.advanceBy(DAY_MS);
  const account = await createResident(api, {
    estateId: estate.estateId,
    unitId: estate.owner.unitId,
    name: 'Ivy Loh',
  });
  const newMember = await joinCommunity(api, account, 'Ivy');
  expect((await newMember.read(`/posts/${post.id}`)).poll).toMatchObject({
    householdCount: 1,
    myOptionIndex: null,
  });
});

test('options freeze at the first vote, and voting ends when the poll closes', async () => {
  const { owner, priya } = await createCommunity(api);
  const post = await owner.createPost({ ...POLL, pollDurationDays: 1 });
  const pollOptions = ['Friday', 'Saturday', 'Sunday'];
  const updatePost = (body) => owner.patch(`/posts/${post.id}`, body);
  expect((await getBody(updatePost({ pollOptions }))).poll.options).toHaveLength(3);

  expect(await getErrorCode(castVote(priya, post, 3))).toBe('too_big');
  await getBody(castVote(priya, post, 2));
  expect(await getErrorCode(updatePost(POLL))).toBe('poll_options_frozen');
  await getBody(updatePost({ body: 'Which day?', pollOptions }));

  api.clock.advanceBy(DAY_MS);
  expect(await getErrorCode(castVote(priya, post, 0))).toBe('poll_closed');
  expect((await priya.read(`/posts/${post.id}`)).poll).toMatchObject({
    canVote: false,
    myOptionIndex: 2,
  });
});
