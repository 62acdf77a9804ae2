import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { generateToken } from '@serambi/api/common/access/tokens';
import { API_BASE_PATH } from '@serambi/contracts/common';
import { AGENT_NAMESPACE } from '@serambi/contracts/doors';
import { SOCKET_PATH } from '@serambi/contracts/events';
import { MAX_PHOTO_MEGABYTES, MEGABYTE } from '@serambi/contracts/files';
import { Manager } from 'socket.io-client';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { createTestEstate } from '../../dev/fixtures/create-test-estate';
import { connectSocket } from '../api/support/socket-client';
import { createFileForm, createHttpClient } from '../support/http-client';
import { createCluster } from './support/cluster';

const MAX_MEMORY_GROWTH_MB = 150;
/** Shorter than the handshake and heartbeat timeouts, which would close any socket. */
const REFUSAL_POLL_OPTIONS = { timeout: 10_000 };

const cluster = await createCluster({ RATE_LIMIT_MULTIPLIER: '1' });
const server = await cluster.startServer();
const { owner, tenant, agent } = await createTestEstate(cluster.context, {
  isAgentConnected: false,
});
const baseUrl = server.url + API_BASE_PATH;
const initialMemoryMb = await server.getResidentMemoryMb();

const runConcurrently = (count, runTask) => Promise.all(Array.from({ length: count }, runTask));

afterEach(async () => {
  expect((await createHttpClient(baseUrl, owner).get('/me')).status).toBe(200);
  expect(await server.getResidentMemoryMb()).toBeLessThan(initialMemoryMb + MAX_MEMORY_GROWTH_MB);
});

function startUnfinishedBody(path, headers, content) {
  const request = createRequest(baseUrl + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.sessionToken}`, ...headers },
  });
  request.on('error', () => {}).write(content);
  return request;
}

/** Never ends the request, so a response shows that the server did not wait for the whole body. */
async function sendUnfinishedBody(path, headers, content) {
  const request = startUnfinishedBody(path, headers, content);
  const [response] = await once(request, 'response');
  return json(response).finally(() => request.destroy());
}

/** Opens a WebSocket that has not asked for any namespace. */
async function openConnection() {
  const manager = new Manager(server.url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => void manager.engine.close());
  await new Promise((resolve, reject) => manager.once('open', resolve).once('error', reject));
  return manager.engine;
}

const JSON_HEADERS = { 'content-type': 'application/json' };
const FORM_HEADERS = { 'content-type': 'multipart/form-data; boundary=part' };
const GIGABYTE_HEADERS = { 'content-length': 1024 * MEGABYTE };
const FILE_PART = '--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

test.each([
  ['declared JSON', '/auth/code', { ...JSON_HEADERS, ...GIGABYTE_HEADERS }, '['],
  ['chunked JSON', '/auth/code', JSON_HEADERS, '['.repeat(128 * 1024 + 1)],
  ['declared upload', '/files/photos', { ...FORM_HEADERS, ...GIGABYTE_HEADERS }, FILE_PART],
  [
    'chunked upload',
    '/files/photos',
    FORM_HEADERS,
    FILE_PART + 'x'.repeat((MAX_PHOTO_MEGABYTES + 1) * MEGABYTE),
  ],
])('an oversized %s is refused before it ends', async (_name, path, headers, content) => {
  for (let index = 0; index < 10; index++) {
    expect(await sendUnfinishedBody(path, headers, content)).toMatchObject({ status: 413 });
  }
});

test('of 40 unfinished 15 MB uploads, 4 are read, and aborting them frees their memory', async () => {
  const statuses = [];
  const requests = Array.from({ length: 40 }, () =>
    startUnfinishedBody('/files/photos', FORM_HEADERS, FILE_PART).on('response', ({ statusCode }) =>
      statuses.push(statusCode),
    ),
  );
  await expect.poll(() => statuses, REFUSAL_POLL_OPTIONS).toEqual(Array(36).fill(429));
  const uploadText = async (account) => {
    const form = createFileForm('x'.repeat(5 * MEGABYTE), 'a.jpg');
    return (await createHttpClient(baseUrl, account).post('/files/photos', form)).body.code;
  };
  expect(await uploadText(tenant)).toBe('photo_format_unsupported');

  for (const request of requests) request.destroy();
  await expect.poll(() => uploadText(owner)).toBe('photo_format_unsupported');
});

test.each(['/', AGENT_NAMESPACE])(
  'repeated handshakes for %s close the connection',
  async (namespace) => {
    const connection = await openConnection();
    let replyCount = 0;
    connection.on('message', () => replyCount++);
    for (let index = 0; index < 1000; index++) {
      connection.write(
        `0${namespace},${JSON.stringify({ token: generateToken('session').token })}`,
      );
    }
    await expect.poll(() => connection.readyState, REFUSAL_POLL_OPTIONS).toBe('closed');
    expect(replyCount).toBeLessThanOrEqual(1);
  },
);

test('only the newest 1,000 unauthenticated connections stay, and a resident connects', async () => {
  const connections = [];
  while (connections.length < 1100)
    connections.push(...(await runConcurrently(100, openConnection)));

  const getOldestStates = () =>
    new Set(connections.slice(0, 100).map(({ readyState }) => readyState));
  await expect.poll(getOldestStates, REFUSAL_POLL_OPTIONS).toEqual(new Set(['closed']));
  expect(connections.at(-1).readyState).toBe('open');
  expect((await connectSocket(server.url, owner)).socket.connected).toBe(true);
});

test('one device holds at most 32 sockets', async () => {
  const clients = await runConcurrently(100, () => connectSocket(server.url, tenant));
  await expect.poll(() => clients.filter(({ socket }) => socket.connected).length).toBe(32);
});

const CONNECTORS = {
  resident: () => connectSocket(server.url, owner),
  'door agent': () =>
    connectSocket(server.url + AGENT_NAMESPACE, agent.token, { bootId: randomUUID(), uptimeMs: 0 }),
};
const FLOODS = [
  ['many messages', 6000, { commandId: randomUUID(), status: 'opened' }],
  ['many bytes', 100, 'x'.repeat(60_000)],
  ['an oversized message', 1, 'x'.repeat(MEGABYTE)],
];

test.each(Object.keys(CONNECTORS).flatMap((sender) => FLOODS.map((flood) => [sender, ...flood])))(
  'a %s that sends %s is disconnected',
  async (sender, _name, messageCount, payload) => {
    const { socket } = await CONNECTORS[sender]();
    for (let index = 0; index < messageCount; index++) socket.emit('door.ack', payload);
    await expect.poll(() => socket.connected, REFUSAL_POLL_OPTIONS).toBe(false);
  },
);

test('of 300 wrong codes at once, 5 are compared and 270 are rate limited', async () => {
  const anonymous = createHttpClient(baseUrl);
  const identifier = owner.mobile;
  await anonymous.post('/auth/code', { identifier });
  const [sentCode] = /\d{6}/.exec(cluster.webhook.events.at(-1).data.text);
  const device = { platform: 'android', name: 'Pixel 9' };
  const code = sentCode === '000000' ? '000001' : '000000';

  const errorCounts = {};
  await runConcurrently(300, async () => {
    const { body } = await anonymous.post('/auth/verify', { identifier, code, device });
    const errorCode = body.errors?.[0].code ?? body.code;
    errorCounts[errorCode] = (errorCounts[errorCode] ?? 0) + 1;
  });
  expect(errorCounts).toEqual({ invalid_code: 5, code_expired: 25, rate_limited: 270 });
});
