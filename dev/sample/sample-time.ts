import { DAY_MS, HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { parseEstateTime, toEstateDate } from '@serambi/contracts/passes';

/** Minutes of daytime from now, or an estate time on the day at `dayOffset` from today. */
export type SampleTime = number | [dayOffset: number, time: string];

const DAYTIME_START = '08:00';
const DAYTIME_MS = 15 * HOUR_MS;

/** Minutes skip the night, so no sample visitor arrives at 03:00 whatever `now` is. */
export function resolveSampleTime(now: Date, sampleTime: SampleTime): Date {
  const today = toEstateDate(now);
  if (Array.isArray(sampleTime)) {
    const [dayOffset, time] = sampleTime;
    return new Date(parseEstateTime(today, time) + dayOffset * DAY_MS);
  }
  const startMs = parseEstateTime(today, DAYTIME_START);
  const elapsedMs = Math.min(Math.max(now.getTime() - startMs, 0), DAYTIME_MS);
  const offsetMs = elapsedMs + sampleTime * MINUTE_MS;
  const nightCount = Math.floor(offsetMs / DAYTIME_MS);
  return new Date(startMs + offsetMs + nightCount * (DAY_MS - DAYTIME_MS));
}

/** Returns `time` on the day `daysAgo` before the latest one on which it is a minute old. */
export function getPastTime(now: Date, daysAgo: number, time: string): Date {
  const isStillAhead = resolveSampleTime(now, [0, time]).getTime() + MINUTE_MS > now.getTime();
  return resolveSampleTime(now, [-daysAgo - Number(isStillAhead), time]);
}
