import { SERVER_TIME_HEADER } from '@serambi/contracts/common';
import type { FastifyInstance } from 'fastify';
import type { Adapters } from '../../ports';

/** Safe for data. A route that serves a page or a cacheable asset replaces what it must. */
const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export function registerResponseHooks(server: FastifyInstance, { clock, logger }: Adapters): void {
  server.decorateRequest('receivedAt', null);
  server.addHook('onRequest', (request, reply, done) => {
    request.setDecorator('receivedAt', clock.now());
    reply.headers(DEFAULT_HEADERS).header('x-request-id', request.id);
    done();
  });
  server.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().getTime());
    done(null, payload);
  });
  server.addHook('onResponse', (request, reply, done) => {
    // The route pattern stands for the URL, which can hold a pass link or a searched name.
    const entry = {
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    logger[reply.statusCode < 400 ? 'debug' : 'info'](entry, 'Request completed');
    done();
  });
}
