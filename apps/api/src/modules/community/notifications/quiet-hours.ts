import { toEstateTime } from '@serambi/contracts/common';
import { addDays, setHours, startOfDay } from 'date-fns';

const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 8;

/** Returns `now`, or the end of the quiet hours in Singapore when `now` is within them. */
export function getNextPushTime(now: Date): Date {
  const localTime = toEstateTime(now);
  const hour = localTime.getHours();
  if (hour >= QUIET_END_HOUR && hour < QUIET_START_HOUR) return now;
  const day = startOfDay(addDays(localTime, hour < QUIET_END_HOUR ? 0 : 1));
  return new Date(setHours(day, QUIET_END_HOUR));
}
