import { type DestinationStream, pino } from 'pino';
import type { Logger } from '../ports';

/** Drops error messages: Drizzle's hold bound values and SMTP's hold addresses. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  return {
    type: error.constructor.name,
    code,
    constraint,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines. Pass an error under the `error` key. */
export function createPinoLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
