import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

/**
 * An operator's relay on loopback. It verifies each signature and answers `receiver.status`.
 * While `receiver.fault` is `reset` or `timeout`, it neither records nor answers a request.
 */
export async function startWebhookReceiver() {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (receiver.fault === 'reset') response.destroy();
    if (receiver.fault || body === null) return;
    const event = new Webhook(secret).verify(body, request.headers);
    receiver.events.push({ ...event, webhookId: request.headers['webhook-id'] });
    response.writeHead(receiver.status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const receiver = {
    url: `http://127.0.0.1:${server.address().port}/`,
    secret,
    status: 204,
    fault: null,
    events: [],
    close: () => server.close().closeAllConnections(),
  };
  return receiver;
}
