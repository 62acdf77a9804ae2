import { ValidationPipe } from '@serambi/api/common/http/validation.pipe';
import { idSchema } from '@serambi/contracts/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const validationPipe = new ValidationPipe();
const idParamsSchema = z.object({ id: idSchema });

/** Parses one part of `request`, and throws the API's 400 problem if it is invalid. */
export function parseRequest<Output>(
  request: FastifyRequest,
  part: 'body' | 'query' | 'params',
  schema: z.ZodType<Output>,
): Output {
  const type = part === 'params' ? 'param' : part;
  return validationPipe.transform(request[part], { type, schema }) as Output;
}

export function parseIdParam(request: FastifyRequest): string {
  return parseRequest(request, 'params', idParamsSchema).id;
}
