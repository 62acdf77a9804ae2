import { toEstateTime } from '@serambi/contracts/common';
import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { api } from './api/client';

type Instant = Date | string | number;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `6:30 pm` with a no-break space, in Singapore time like every formatter here. */
export function formatTime(instant: Instant): string {
  return format(toEstateTime(instant), 'h:mm\u00a0aaa');
}

/** `Today`, `Sat 9 Jan`, or `9 Jan 2026` in another year. */
export function formatDate(instant: Instant, now: Instant = api.clock.getTime()): string {
  const date = toEstateTime(instant);
  const today = toEstateTime(now);
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(date, today)] ??
    format(date, isSameYear(date, today) ? 'EEE d MMM' : 'd MMM yyyy')
  );
}

/** `Today, 6:30 pm`. */
export function formatDateTime(instant: Instant, now?: Instant): string {
  return `${formatDate(instant, now)}, ${formatTime(instant)}`;
}

/** `1 unit`, `1,200 units`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-SG')} ${count === 1 ? singular : plural}`;
}
