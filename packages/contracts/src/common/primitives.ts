import { z } from 'zod';

export const API_BASE_PATH = '/api/v1';

/** Response header with the server's clock in epoch milliseconds, for the client's offset. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

export const idSchema = z.uuid();

/** An ISO 8601 instant in a response. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** An ISO 8601 instant in a request, with an offset and a year from 2000 to 2999. */
export const timestampInputSchema = z.iso.datetime({ offset: true }).regex(/^2/);
