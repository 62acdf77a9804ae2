import { API_BASE_PATH } from '@serambi/contracts/common';
import { expect } from 'vitest';
import { createHttpClient } from '../../support/http-client';

/** 12:00 and 23:00 in Singapore. */
export const NOON = '2099-03-02T04:00:00Z';
export const NIGHT = '2099-03-02T15:00:00Z';

export const AIRCON = { name: 'Northwind Aircon', phone: '6123 4567', category: 'aircon' };

export async function getBody(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export async function getErrorCode(request) {
  const { body } = await request;
  return body.errors?.[0].code ?? body.code;
}

export function createCommunityClient(api, account) {
  return createHttpClient(`${api.url}${API_BASE_PATH}/community`, account);
}

/** Joins, and returns a client whose paths are relative to /community. `id` is the member id. */
export async function joinCommunity(api, account, displayName) {
  const client = createCommunityClient(api, account);
  const { id } = await getBody(client.put('/membership', { displayName, hasAcceptedRules: true }));
  const read = (path) => getBody(client.get(path));
  const create = (path, body) => getBody(client.post(path, body));
  const listItems = async (path) => (await read(path)).items;
  const rootClient = api.createClient(account);
  return {
    ...client,
    id,
    account,
    rootClient,
    read,
    create,
    listItems,
    listIds: async (path) => (await listItems(path)).map((item) => item.id),
    getStatus: async (path) => (await client.get(path)).status,
    getPhotoStatus: async (photo) => (await rootClient.get(`/files/${photo.id}`)).status,
    getUnreadCount: async () => (await read('/summary')).unreadCount,
    createPost: (fields?) => create('/posts', { type: 'discussion', body: 'Hello', ...fields }),
    createComment: (post, fields?) =>
      create(`/posts/${post.id}/comments`, { body: 'Noted', ...fields }),
    createListing: (fields?) =>
      create('/listings', {
        type: 'sale',
        title: 'Sofa',
        category: 'furniture',
        priceCents: 28_000,
        ...fields,
      }),
    startConversation: (target, targetType = 'listing') =>
      create('/conversations', { targetType, targetId: target.id }),
    sendMessage: (conversation, body = 'Hi', fields?) =>
      create(`/conversations/${conversation.id}/messages`, { body, ...fields }),
    reportItem: (target, reason = 'spam', targetType = 'post') =>
      create('/reports', { targetType, targetId: target.id, reason }),
  };
}

/** `owner` and `tenant` share a unit in block 12 with `farid`; `priya` is in 14, `jiaHui` in 16. */
export async function createCommunity(api) {
  const estate = await api.createEstate();
  const accounts = [estate.owner, estate.tenant, ...estate.neighbors];
  const [owner, tenant, priya, farid, jiaHui] = await Promise.all(
    ['Wei Ling', 'Marcus', 'Priya', 'Farid', 'Jia Hui'].map((displayName, index) =>
      joinCommunity(api, accounts[index], displayName),
    ),
  );
  const client = createHttpClient(`${api.url}${API_BASE_PATH}/manager/moderation`, estate.manager);
  const decideCase = (target, body) => getBody(client.post(`/cases/${target.id}/decision`, body));
  const manager = {
    ...client,
    rootClient: api.createClient(estate.manager),
    listCases: async () => (await getBody(client.get('/cases'))).items,
    keepItem: (target) => decideCase(target, { decision: 'keep' }),
    removeItem: (target, fields?) =>
      decideCase(target, { decision: 'remove', rule: 'spam', ...fields }),
    undoAction: (action) => getBody(client.post(`/actions/${action.id}/undo`)),
  };
  return { estate, owner, tenant, priya, farid, jiaHui, manager };
}

export function createMany(count, createItem) {
  return Promise.all(Array.from({ length: count }, (_, index) => createItem(index)));
}

export function sortIds(items) {
  return items.map((item) => item.id).sort();
}
