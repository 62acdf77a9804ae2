import type { LogFn } from 'pino';

/** Log entries hold ids and codes only: no token, pass link, name, mobile number or email. */
export abstract class Logger {
  abstract debug: LogFn;
  abstract info: LogFn;
  abstract warn: LogFn;
  abstract error: LogFn;
}
