import { subMonths } from 'date-fns';

const LOG_RETENTION_MONTHS = 12;

/** Log entries older than this instant are deleted, as is whatever is kept only for them. */
export function getLogCutoff(now: Date): Date {
  return subMonths(now, LOG_RETENTION_MONTHS);
}
