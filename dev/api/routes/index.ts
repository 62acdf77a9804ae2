import { identifierSchema } from '@serambi/contracts/auth';
import { DAY_MS } from '@serambi/contracts/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createTestEstate } from '../../fixtures/create-test-estate';
import type { DevContext } from '../dev-context';
import { advanceTime } from '../job-control';
import { registerDoorRoutes } from './doors';
import { registerLoginRoutes } from './logins';
import { parseRequest } from './parse-request';
import { registerResidentRoutes } from './residents';

const MAX_ADVANCE_MS = 3650 * DAY_MS;

/** `to` is a mobile number or email as typed, or else a push token. */
const messageQuerySchema = z.object({ to: identifierSchema.or(z.string()).optional() });
const clockBodySchema = z.object({ advanceMs: z.int().min(-MAX_ADVANCE_MS).max(MAX_ADVANCE_MS) });

/** Fastify refuses an empty body that is declared as JSON, as many clients declare every body. */
async function allowEmptyBody({ headers }: FastifyRequest): Promise<void> {
  const hasBody = headers['transfer-encoding'] || Number(headers['content-length']);
  if (!hasBody) delete headers['content-type'];
}

export function registerDevRoutes(server: FastifyInstance, context: DevContext): void {
  registerDoorRoutes(server, context);

  server.post('/dev/estates', { onRequest: allowEmptyBody }, () => createTestEstate(context));

  server.get('/dev/messages', async (request) => ({
    items: context.outbox.listMessages(parseRequest(request, 'query', messageQuerySchema).to),
  }));

  server.post('/dev/clock', async (request) => {
    await advanceTime(context, parseRequest(request, 'body', clockBodySchema).advanceMs);
    return { now: context.clock.now() };
  });

  server.delete('/dev/clock', async () => {
    context.clock.resetToSystemTime();
    return { now: context.clock.now() };
  });

  registerLoginRoutes(server, context);
  registerResidentRoutes(server, context);
}
