import { createOpenApiDocument } from '@serambi/api/openapi';
import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { uploadPhoto } from '../support/photos';
import { startTestApi } from '../support/test-api';
import {
  AIRCON,
  createCommunity,
  createCommunityClient,
  getBody,
  getErrorCode,
} from './community-helpers';

const api = await startTestApi();

const PRIVATE_KEY =
  /"(residentId|residentName|unit\w*|mobile|email|role|reporter\w*|accessStatus)":/i;

const communityRoutes = Object.entries(createOpenApiDocument(api.application).paths)
  .filter(([path]) => path.startsWith('/community'))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace('/community', '')}`,
    ),
  );

/** Has the neighbours write one of everything, and returns a successful request for each route. */
async function buildRequests({ owner, tenant, priya, farid, jiaHui }) {
  const post = await priya.createPost({ type: 'poll', body: 'Aircon', pollOptions: ['Yes', 'No'] });
  const ownPost = await owner.createPost({ type: 'question' });
  const comment = await priya.createComment(ownPost, { newProvider: AIRCON });
  const ownComment = await owner.createComment(post);
  const { provider } = comment;
  const listing = await priya.createListing({
    title: 'Aircon',
    photoIds: [(await uploadPhoto(priya.rootClient)).id],
  });
  const ownListing = await owner.createListing();
  const conversation = await priya.startConversation(ownListing);
  const ownMessage = await owner.sendMessage(conversation);
  const savedSearch = await owner.create('/saved-searches', { query: 'sofa' });
  await priya.sendMessage(conversation);
  await tenant.createListing();
  await farid.put(`/posts/${post.id}/vote`, { optionIndex: 1 });
  await farid.put(`/posts/${ownPost.id}/reaction`);
  await farid.reportItem(ownPost);
  const text = { body: 'Thanks' };
  const buildMarkRequests = (path, target) =>
    ['PUT', 'DELETE'].map((method) => [`${method} ${path}`, target]);
  const listPaths = [
    'summary',
    'posts',
    'listings',
    'providers',
    'conversations',
    'saved-searches',
    'notifications',
  ];
  return [
    ...listPaths.map((path) => [`GET /${path}`]),
    ['GET /search?q=aircon'],
    ['PUT /membership', null, { displayName: 'Wei Ling', hasAcceptedRules: true }],
    ['PATCH /membership/push-settings', null, { replies: false }],
    ['GET /members/{id}', priya],
    ['POST /posts', null, { type: 'discussion', ...text }],
    ['PUT /posts/{id}/resolution', ownPost, { isResolved: true, acceptedCommentId: comment.id }],
    ['PATCH /posts/{id}', ownPost, text],
    ['GET /posts/{id}', post],
    ['PUT /posts/{id}/vote', post, { optionIndex: 0 }],
    ['GET /posts/{id}/comments', ownPost],
    ['POST /posts/{id}/comments', post, { ...text, providerId: provider.id }],
    ['PATCH /comments/{id}', ownComment, text],
    ...buildMarkRequests('/posts/{id}/reaction', post),
    ...buildMarkRequests('/posts/{id}/bookmark', post),
    ...buildMarkRequests('/comments/{id}/reaction', comment),
    ...buildMarkRequests('/listings/{id}/bookmark', listing),
    ['POST /listings', null, { type: 'giveaway', title: 'Pots', category: 'plants' }],
    ['GET /listings/{id}', listing],
    ['PATCH /listings/{id}', ownListing, text],
    ...['renew', 'reserve', 'release', 'mark-sold', 'undo-sold'].map((action) => [
      `POST /listings/{id}/${action}`,
      ownListing,
      { conversationId: conversation.id },
    ]),
    ['POST /providers', null, AIRCON],
    ['GET /providers/{id}', provider],
    ...buildMarkRequests('/providers/{id}/recommendation', provider),
    ['POST /conversations', null, { targetType: 'listing', targetId: listing.id }],
    ['GET /conversations/{id}', conversation],
    ['PATCH /conversations/{id}', conversation, { isMuted: true }],
    ['GET /conversations/{id}/messages', conversation],
    ['POST /conversations/{id}/messages', conversation, text],
    ['POST /conversations/{id}/read', conversation],
    ['POST /conversations/{id}/share-unit', conversation],
    ['POST /saved-searches', null, { query: 'desk' }],
    ['POST /notifications/read'],
    ['POST /reports', null, { targetType: 'member', targetId: priya.id, reason: 'spam' }],
    ['PUT /blocked-members/{memberId}', jiaHui],
    ['GET /blocked-members'],
    ['DELETE /blocked-members/{memberId}', jiaHui],
    ['DELETE /saved-searches/{id}', savedSearch],
    ['DELETE /messages/{id}', ownMessage],
    ['DELETE /comments/{id}', ownComment],
    ['DELETE /listings/{id}', ownListing],
    ['DELETE /posts/{id}', ownPost],
    ['DELETE /membership'],
  ];
}

function sendRequest(client, [route, target, body]) {
  const [method, path] = route.split(' ');
  return client.sendRequest(method, path.replace(/\{\w+\}/, target?.id), body);
}

test('no Community response or socket event has a resident id, name, unit, mobile, email or role', async () => {
  const community = await createCommunity(api);
  const { estate, owner } = community;
  const socket = await api.connectSocket(owner.account);
  const requests = await buildRequests(community);
  expect(requests.map(([route]) => route.split('?')[0]).sort()).toEqual(communityRoutes.toSorted());
  const privateValues = [estate.owner, estate.tenant, ...estate.neighbors].flatMap(
    ({ id, unitId, name, mobile, email }) => [id, unitId, name, mobile.slice(3), email],
  );
  function expectNothingPrivate(source, payload) {
    const text = JSON.stringify(payload);
    expect(
      privateValues.filter((value) => text.includes(value)),
      source,
    ).toEqual([]);
    expect(text, source).not.toMatch(PRIVATE_KEY);
    expect(text, source).not.toMatch(/["#]\d\d-\d\d\b|"(owner|tenant)"/);
  }

  // A listing can be renewed in its last week.
  const renewalDelayMs = 24 * DAY_MS;
  for (const request of requests) {
    const [route] = request;
    if (route.endsWith('/renew')) api.clock.advanceBy(renewalDelayMs);
    const body = await getBody(sendRequest(owner, request));
    expect(body.items, route).not.toEqual([]);
    expectNothingPrivate(route, route.endsWith('/share-unit') ? { ...body, body: '' } : body);
  }

  await expect.poll(() => socket.events.at(-1).name).toBe('community.membership.changed');
  expect(new Set(socket.events.map(({ name }) => name)).size).toBe(7);
  for (const { name, payload } of socket.events) expectNothingPrivate(name, payload);
});

test('every route but the summary and joining refuses a resident who has not joined', async () => {
  const community = await createCommunity(api);
  const { estateId, owner } = community.estate;
  const client = createCommunityClient(
    api,
    await createResident(api, { estateId, unitId: owner.unitId, name: 'Ivy' }),
  );
  for (const request of await buildRequests(community)) {
    const [route] = request;
    if (route === 'GET /summary' || route === 'PUT /membership') continue;
    expect(await getErrorCode(sendRequest(client, request)), route).toBe(
      route.includes('{id}') ? 'not_found' : 'membership_required',
    );
  }
});

test("every route with an id is a 404 for another estate's member", async () => {
  const requests = await buildRequests(await createCommunity(api));
  const { owner: outsider } = await createCommunity(api);
  for (const request of requests.filter(([route]) => route.includes('{id}'))) {
    expect((await sendRequest(outsider, request)).status, request[0]).toBe(404);
  }
});
