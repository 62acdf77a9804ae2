import { TZDate } from '@date-fns/tz';

export const ESTATE_TIME_ZONE = 'Asia/Singapore';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Constant, since Singapore has no daylight saving time. */
export const ESTATE_UTC_OFFSET_MS = 8 * HOUR_MS;

/** Returns `instant` as a date whose getters, setters and date-fns results use Singapore time. */
export function toEstateTime(instant: Date | string | number): TZDate {
  return new TZDate(new Date(instant).getTime(), ESTATE_TIME_ZONE);
}
