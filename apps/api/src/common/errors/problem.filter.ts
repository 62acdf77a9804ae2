import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { Logger } from '../../ports';
import { isConnectionFailure } from './connection-failure';
import { createFieldError, ProblemError } from './problem-error';

/** Converts a client error that Fastify or Nest raised before the handler ran. */
function convertFrameworkError(error: unknown): ProblemError | null {
  if (!(error instanceof Error)) return null;
  const status =
    error instanceof HttpException ? error.getStatus() : (error as FastifyError).statusCode;
  if (status === undefined || status >= 500) return null;
  if (status === 404) return new ProblemError('not_found', 'Route not found');
  if (status === 413) return new ProblemError('payload_too_large', error.message);
  if (status === 415) return new ProblemError('unsupported_media_type', error.message);
  return createFieldError('body', 'invalid');
}

function sendProblem(reply: FastifyReply, error: ProblemError): void {
  const problem = error.toProblem();
  if (problem.retryAfterSeconds) reply.header('retry-after', problem.retryAfterSeconds);
  reply.status(problem.status).type('application/problem+json').send(problem);
}

/** Answers a URL that Fastify's router refuses, which reaches no filter. */
export function refuseInvalidUrl(_error: Error, _request: unknown, reply: FastifyReply): void {
  sendProblem(reply, createFieldError('url', 'invalid'));
}

/** Answers every error as RFC 9457 problem JSON. */
@Catch()
export class ProblemFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const knownError = error instanceof ProblemError ? error : convertFrameworkError(error);
    sendProblem(reply, knownError ?? this.reportFailure(error, reply.request.id));
  }

  private reportFailure(error: unknown, requestId: string): ProblemError {
    this.logger.error({ error, requestId }, 'Request failed');
    const code = isConnectionFailure(error) ? 'service_unavailable' : 'internal_error';
    return new ProblemError(code, `Request ${requestId} failed`);
  }
}
