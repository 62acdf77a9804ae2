import { createHash, randomUUID } from 'node:crypto';
import { createParamDecorator, type ExecutionContext, Param } from '@nestjs/common';
import { IDEMPOTENCY_KEY_HEADER, idSchema } from '@serambi/contracts/common';
import type { AuthenticatedRequest } from '../access/access.guard';

function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.getArgByIndex<AuthenticatedRequest>(0);
}

/** The actor that the access guard admitted. */
export const CurrentActor = createParamDecorator((_, context) => getRequest(context).actor);

/** When the request arrived, which is before it waited for authentication. */
export const ReceivedAt = createParamDecorator((_, context) =>
  getRequest(context).getDecorator<Date>('receivedAt'),
);

/** A UUID path parameter. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

/** Returns the version 8 UUID that `parts` determine. */
export function deriveId(...parts: unknown[]): string {
  const hex = createHash('sha256').update(JSON.stringify(parts)).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * The id for the row that a request creates. The same actor, URL, body and Idempotency-Key give
 * the same id, so a service inserts with `onConflictDoNothing` and returns the stored row.
 */
export const CreationId = createParamDecorator((_, context) => {
  const { actor, url, body, headers } = getRequest(context);
  const key = headers[IDEMPOTENCY_KEY_HEADER];
  return key ? deriveId(actor?.id, url, key, body) : randomUUID();
});
