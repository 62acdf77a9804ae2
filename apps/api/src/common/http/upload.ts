import { once } from 'node:events';
import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { MEGABYTE } from '@serambi/contracts/files';
import type { FastifyReply } from 'fastify';
import type { AuthenticatedRequest } from '../access/access.guard';
import { createFieldError, ProblemError } from '../errors/problem-error';
import { reserveUploadMemory } from './upload-budget';

const FIELD_NAME = 'file';
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export interface Upload {
  fileName: string;
  content: Buffer;
}

async function readUpload(maxMegabytes: number, context: ExecutionContext): Promise<Upload> {
  const [request, reply] = context.getArgs<[AuthenticatedRequest, FastifyReply]>();
  const fileSize = maxMegabytes * MEGABYTE;
  const createSizeError = (): ProblemError =>
    new ProblemError('file_too_large', `${FIELD_NAME} must be at most ${maxMegabytes} MB`, {
      limit: maxMegabytes,
    });
  const byteCount = Number(request.headers['content-length'] ?? fileSize);
  if (byteCount > fileSize + MULTIPART_OVERHEAD_BYTES) throw createSizeError();
  reserveUploadMemory({ actorId: request.actor?.id, byteCount }, reply.raw);
  try {
    const part = await request.file({ limits: { fileSize, files: 1, fields: 4, fieldSize: 1024 } });
    if (part?.fieldname === FIELD_NAME) {
      const content = part.toBuffer();
      // toBuffer reads an oversized file to its end, and misses a truncation between two chunks.
      await Promise.race([content, once(part.file, 'limit')]);
      if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
      return { fileName: part.filename ?? '', content: await content };
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? createSizeError() : createFieldError(FIELD_NAME, 'invalid');
  }
  throw createFieldError(FIELD_NAME, 'required');
}

/** The multipart field `file`, of at most the given megabytes: `@UploadParam(5) upload: Upload`. */
export const UploadParam = createParamDecorator(readUpload);

/** Describes the body that UploadParam reads, for the generated client. */
export function AcceptsUpload(): MethodDecorator {
  const properties = { [FIELD_NAME]: { type: 'string', format: 'binary' } };
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', required: [FIELD_NAME], properties } }),
  );
}
