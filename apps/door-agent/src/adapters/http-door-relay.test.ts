import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { HttpDoorRelay } from './http-door-relay';

const SHELLY = { type: 'shelly', switch: 0, pulseSeconds: 3 };
const TWO_N = { type: '2n', switch: 1 };

async function startDevice(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const sendPulse = (relay, timeoutMs = 20_000) =>
    new HttpDoorRelay([{ id: 'door', relay: { url, ...relay } }]).sendPulse('door', timeoutMs);
  return { server, sendPulse };
}

/** A device that checks RFC 7616 credentials, and lists the paths that it accepted. */
async function startDigestDevice(algorithm, username, responseBody) {
  const acceptedPaths = [];
  const hashParts = (...parts) => hash(algorithm.replace('-', ''), parts.join(':'));
  const device = await startDevice(({ method, url, headers }, response) => {
    const fields = Object.fromEntries(
      [...(headers.authorization ?? '').matchAll(/(\w+)="?([^",]*)/g)].map((match) =>
        match.slice(1),
      ),
    );
    const expectedResponse = hashParts(
      hashParts(username, 'relay', 'secret'),
      'abc',
      fields.nc,
      fields.cnonce,
      'auth',
      hashParts(method, url),
    );
    if (fields.response === expectedResponse) {
      acceptedPaths.push(url);
      return response.end(responseBody);
    }
    const challenge = `Digest qop="auth", realm="relay", nonce="abc", algorithm=${algorithm}`;
    response.writeHead(401, { 'www-authenticate': challenge }).end();
  });
  return { ...device, acceptedPaths };
}

test('a Shelly receives Switch.Set with its own timer and a SHA-256 digest', async () => {
  const { sendPulse, acceptedPaths } = await startDigestDevice(
    'SHA-256',
    'admin',
    '{"was_on":false}',
  );

  expect(await sendPulse({ ...SHELLY, password: 'secret' })).toEqual({ status: 'opened' });
  expect(await sendPulse({ ...SHELLY, password: 'wrong' })).toEqual({
    status: 'relay_failed',
    detail: 'HTTP 401: ',
  });
  expect(acceptedPaths).toEqual(['/rpc/Switch.Set?id=0&on=true&toggle_after=3']);
});

test('a 2N station receives a trigger with an MD5 digest', async () => {
  const { sendPulse, acceptedPaths } = await startDigestDevice(
    'MD5',
    'serambi',
    '{ "success" : true }',
  );
  const auth = { scheme: 'digest', username: 'serambi', password: 'secret' };

  expect(await sendPulse({ ...TWO_N, auth })).toEqual({ status: 'opened' });
  expect(acceptedPaths).toEqual(['/api/switch/ctrl?switch=1&action=trigger']);
});

test('a generic relay receives the configured request with basic authentication', async () => {
  const requests = [];
  const { sendPulse } = await startDevice(async (request, response) => {
    requests.push({ method: request.method, headers: request.headers, body: await text(request) });
    response.writeHead(204).end();
  });
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"pulse":2}',
  };
  const auth = { scheme: 'basic', username: 'serambi', password: 'secret' };

  expect(await sendPulse({ type: 'http', ...request, auth })).toEqual({ status: 'opened' });
  expect(requests).toMatchObject([request]);
  expect(requests[0].headers.authorization).toBe(`Basic ${btoa('serambi:secret')}`);
});

test.each([
  ['a locked 2N switch', TWO_N, 200, '{"success":false,"error":{"code":14}}'],
  ["another device at a Shelly's address", SHELLY, 200, '<html>Printer</html>'],
  ['a redirect', { type: 'http' }, 302, ''],
])('%s is a failure, and is not retried', async (_, relay, statusCode, body) => {
  let requestCount = 0;
  const { sendPulse } = await startDevice((_request, response) => {
    requestCount += 1;
    response.writeHead(statusCode, { location: '/login' }).end(body);
  });

  expect(await sendPulse(relay)).toEqual({
    status: 'relay_failed',
    detail: `HTTP ${statusCode}: ${body}`,
  });
  expect(requestCount).toBe(1);
});

test('a refused connection is known not to have opened', async () => {
  const { server, sendPulse } = await startDevice(() => {});
  await once(server.close(), 'close');

  expect((await sendPulse(SHELLY)).status).toBe('relay_failed');
});

test.each([
  ['sends no response', () => {}],
  ['drops the connection', (request) => request.socket.destroy()],
])('a relay that %s may have opened', async (_, handleRequest) => {
  const { sendPulse } = await startDevice(handleRequest);

  expect((await sendPulse(SHELLY, 200)).status).toBe('relay_unconfirmed');
});

test('a request that TCP has not delivered by the timeout never reaches the relay', async () => {
  let unreadRequest;
  const { sendPulse } = await startDevice((request) => {
    unreadRequest = request;
  });
  // A body beyond the relay's receive window waits in the agent's kernel, as in a link outage.
  const relay = { type: 'http', method: 'POST', body: 'x'.repeat(1_000_000) };

  expect((await sendPulse(relay, 3000)).status).toBe('relay_unconfirmed');

  await new Promise((resolve) => unreadRequest.on('close', resolve).resume());
  expect(unreadRequest.complete).toBe(false);
});

test('a door that is not in the configuration is refused', async () => {
  expect((await new HttpDoorRelay([]).sendPulse('door', 1000)).status).toBe('unknown_door');
});
