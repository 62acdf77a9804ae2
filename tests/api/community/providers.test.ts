import { expect, test } from 'vitest';
import { listAllItems } from '../support/pagination';
import { startTestApi } from '../support/test-api';
import { AIRCON, createCommunity, createMany, getBody, sortIds } from './community-helpers';

const api = await startTestApi();

test('a provider is unique by phone number, and two members of one unit count once', async () => {
  const { owner, tenant, priya } = await createCommunity(api);
  const provider = await owner.create('/providers', { ...AIRCON, body: 'On time' });
  await createMany(3, () =>
    tenant.create('/providers', { ...AIRCON, name: 'North Wind', phone: '+65 6123-4567' }),
  );
  expect(await priya.listItems('/providers')).toMatchObject([
    {
      id: provider.id,
      name: 'Northwind Aircon',
      phone: '+6561234567',
      householdCount: 1,
      latestNote: 'On time',
      isRecommendedByMe: false,
    },
  ]);

  const path = `/providers/${provider.id}/recommendation`;
  await priya.put(path, { body: 'Tidy' });
  const updated = await getBody(priya.put(path, { body: 'Very tidy' }));
  expect(updated).toMatchObject({ householdCount: 2, isRecommendedByMe: true });
  expect(updated.recommendations.map(({ body }) => body)).toEqual(['Very tidy', '', 'On time']);

  const { owner: outsider } = await createCommunity(api);
  expect((await outsider.put(path)).status).toBe(404);
  expect(await outsider.create('/providers', AIRCON)).toMatchObject({ householdCount: 1 });
  for (const member of [owner, tenant, priya]) await getBody(member.delete(path));
  expect(await owner.getStatus(`/providers/${provider.id}`)).toBe(404);
});

test('an answer with a provider fills the directory and outlives the question', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const post = await owner.createPost({ type: 'question' });
  const { provider } = await priya.createComment(post, {
    body: 'Came the same day',
    newProvider: AIRCON,
  });
  await farid.createComment(post, { body: '', providerId: provider.id });

  const summary = { id: provider.id, householdCount: 2, latestNote: 'Came the same day' };
  expect(await owner.listItems('/posts')).toMatchObject([{ provider: summary }]);
  expect(await owner.listItems('/providers?category=aircon')).toMatchObject([summary]);
  expect(await owner.listIds('/providers?category=plumbing')).toEqual([]);

  await owner.delete(`/posts/${post.id}`);
  expect(await owner.listItems('/providers')).toMatchObject([{ ...summary, latestNote: null }]);
});

test('the directory shows no text that its reader could not otherwise see', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const held = await owner.create('/providers', { ...AIRCON, name: 'Those idiots' });
  expect(held.recommendations).toMatchObject([{ moderation: { status: 'held' } }]);
  expect(await priya.listIds('/providers')).toEqual([]);

  const blockPost = await owner.createPost({ type: 'question', audience: 'block' });
  await farid.createComment(blockPost, { body: 'For our block only', newProvider: AIRCON });
  expect(await priya.read(`/providers/${held.id}`)).toMatchObject({
    name: 'Northwind Aircon',
    latestNote: null,
    recommendations: [{ body: '' }],
  });
});

test('the directory pages from the most recommended provider', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const providers = await createMany(32, (index) =>
    [owner, priya][index % 2].create('/providers', {
      ...AIRCON,
      phone: String(61_230_000 + index),
    }),
  );
  await farid.put(`/providers/${providers[7].id}/recommendation`);

  const items = await listAllItems(farid, '/providers');
  expect(items[0].id).toBe(providers[7].id);
  expect(sortIds(items)).toEqual(sortIds(providers));
});

test('the case of a comment shows its provider, and removing it takes that out of the directory', async () => {
  const { owner, priya, farid, manager } = await createCommunity(api);
  const comment = await priya.createComment(await owner.createPost(), {
    body: '',
    newProvider: AIRCON,
  });
  await owner.reportItem(comment, 'spam', 'comment');
  expect(await manager.listCases()).toMatchObject([
    { snapshots: [{ title: 'Northwind Aircon', body: '+6561234567' }], editedVersion: null },
  ]);

  const action = await manager.removeItem(comment);
  expect(await farid.listIds('/providers')).toEqual([]);
  expect(await farid.listIds('/search?q=northwind')).toEqual([]);

  await manager.undoAction(action);
  expect(await farid.listIds('/providers')).toEqual([comment.provider.id]);
});
