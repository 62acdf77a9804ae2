import { z } from 'zod';
import { DAY_MS, ESTATE_UTC_OFFSET_MS } from '../common';

/** A calendar date in Singapore, as `2027-01-09`. */
export const estateDateSchema = z.iso.date().regex(/^2/);

export const scheduleFields = {
  /** The days on which a window starts; 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
  /** `HH:mm` in Singapore. An `endTime` before `startTime` falls on the next day. */
  startTime: z.iso.time({ precision: -1 }),
  endTime: z.iso.time({ precision: -1 }),
  firstDate: estateDateSchema,
  lastDate: estateDateSchema,
};

export const passScheduleSchema = z
  .object({ ...scheduleFields, skippedDates: z.array(estateDateSchema), isPaused: z.boolean() })
  .meta({ id: 'PassSchedule' });
export type PassSchedule = z.infer<typeof passScheduleSchema>;

export type ScheduleRule = Pick<PassSchedule, keyof typeof scheduleFields> & Partial<PassSchedule>;

export interface PassWindow {
  startsAt: string;
  endsAt: string;
}

/** In display order, Monday first; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export interface Occurrence extends PassWindow {
  date: string;
  isSkipped: boolean;
}

export function toEstateDate(instant: Date | number): string {
  return new Date(Number(instant) + ESTATE_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the epoch milliseconds of a Singapore date and `HH:mm` time. */
export function parseEstateTime(date: string, time = '00:00'): number {
  return Date.parse(`${date}T${time}:00Z`) - ESTATE_UTC_OFFSET_MS;
}

function* generateOccurrences(schedule: ScheduleRule, now?: Date): Generator<Occurrence> {
  const { weekdays, startTime, endTime, firstDate, lastDate, skippedDates = [] } = schedule;
  const firstStartMs = parseEstateTime(firstDate, startTime);
  const lastStartMs = parseEstateTime(lastDate, startTime);
  const durationMs = (parseEstateTime(firstDate, endTime) - firstStartMs + DAY_MS) % DAY_MS;
  for (let startMs = firstStartMs; startMs <= lastStartMs; startMs += DAY_MS) {
    if (now && startMs + durationMs <= now.getTime()) continue;
    if (!weekdays.includes(new Date(startMs + ESTATE_UTC_OFFSET_MS).getUTCDay())) continue;
    const date = toEstateDate(startMs);
    yield {
      date,
      startsAt: new Date(startMs).toISOString(),
      endsAt: new Date(startMs + durationMs).toISOString(),
      isSkipped: skippedDates.includes(date),
    };
  }
}

/** Lists the schedule's windows in order, skipped ones included. With `now`, only those not ended. */
export function listOccurrences(schedule: ScheduleRule, now?: Date): Occurrence[] {
  return Array.from(generateOccurrences(schedule, now));
}

/** Returns the occurrence in progress, else the next one, else the last one. */
export function findCurrentOccurrence(schedule: ScheduleRule, now: Date): Occurrence | undefined {
  for (const occurrence of generateOccurrences(schedule, now)) {
    if (!occurrence.isSkipped) return occurrence;
  }
  return listOccurrences(schedule)
    .filter((occurrence) => !occurrence.isSkipped)
    .pop();
}
