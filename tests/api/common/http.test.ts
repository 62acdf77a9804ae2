import { createPinoLogger } from '@serambi/api/adapters/pino-logger';
import { Authenticator } from '@serambi/api/common/access/authenticator';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { signInResident } from '../../../dev/fixtures/accounts';
import { startTestApi } from '../support/test-api';

const api = await startTestApi({ adapters: { logger: createPinoLogger('silent') } });
const { owner } = await api.createEstate();

function postRawBody(body, contentType = 'application/json') {
  return fetch(`${api.url}/api/v1/devices/revoke-others`, {
    method: 'POST',
    body,
    headers: { 'content-type': contentType },
  });
}

test.each([
  ['malformed JSON', '{"a":', undefined, 400, 'invalid_input'],
  ['an oversized body', JSON.stringify('x'.repeat(200_000)), undefined, 413, 'payload_too_large'],
  ['an unsupported media type', '<a/>', 'application/xml', 415, 'unsupported_media_type'],
])('%s is answered as problem JSON', async (_name, body, contentType, status, code) => {
  const response = await postRawBody(body, contentType);
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ status, code });
});

test('a URL that cannot be decoded is a 400 in problem JSON', async () => {
  const { body } = await api.createClient(owner).get('/passes/%zz');
  expect(body).toMatchObject({ code: 'invalid_input', errors: [{ path: 'url', code: 'invalid' }] });
});

test('an invalid cursor is a 400 that names the field', async () => {
  const { body } = await api.createClient(owner).get('/devices?cursor=abc');
  expect(body).toMatchObject({ status: 400, errors: [{ path: 'cursor', code: 'invalid' }] });
});

test('a NUL character is a 400 that names the field', async () => {
  const { body } = await api.createClient(owner).get('/devices?cursor=%00');
  expect(body.errors).toEqual([{ path: 'cursor', code: 'invalid_character' }]);
});

test('a socket that floods the server is closed', async () => {
  const { socket } = await api.connectSocket(owner);
  for (let index = 0; index < 700; index++) socket.emit('unknown');
  await expect.poll(() => socket.connected).toBe(false);
});

test('after every database connection drops, clients refetch and events cross instances', async () => {
  const peer = await api.startPeer();
  const tokens = await signInResident(api, owner.id);
  const authenticateToken = vi.spyOn(peer.application.get(Authenticator), 'authenticateToken');
  const tablet = await peer.connectSocket(tokens);
  // The server closes a socket whose second check, after joining its rooms, fails.
  await expect.poll(() => authenticateToken).toHaveResolvedTimes(2);
  await api.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

  await tablet.waitForEvent('sync.required');
  expect((await api.createClient(owner).post('/devices/revoke-others')).status).toBe(204);
  await expect.poll(() => tablet.socket.connected).toBe(false);
});

test('an idle connection stays open for longer than the proxy reuses it', async () => {
  const { headers } = await api.createClient().get('/health');
  expect(headers.get('keep-alive')).toBe('timeout=130');
});
