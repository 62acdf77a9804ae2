import type { z } from 'zod';
import { DAY_MS, type FieldIssue, HOUR_MS } from '../common';
import type { PassFieldErrorCode } from './errors';
import { PASS_LIMITS } from './limits';
import { listOccurrences, type PassWindow, parseEstateTime, type ScheduleRule } from './schedule';

export interface TimeIssue extends FieldIssue<PassFieldErrorCode> {
  path: string;
}

function findLeadIssue(path: string, startMs: number, now: Date): TimeIssue | null {
  const limit = PASS_LIMITS.leadDays;
  return startMs - now.getTime() > limit * DAY_MS ? { path, code: 'start_too_far', limit } : null;
}

export function findWindowIssue({ startsAt, endsAt }: PassWindow, now: Date): TimeIssue | null {
  const startMs = Date.parse(startsAt);
  const endMs = Date.parse(endsAt);
  if (endMs <= startMs) return { path: 'endsAt', code: 'end_before_start' };
  if (endMs <= now.getTime()) return { path: 'endsAt', code: 'end_in_past' };
  if (endMs - startMs > PASS_LIMITS.durationHours * HOUR_MS) {
    return { path: 'endsAt', code: 'pass_too_long', limit: PASS_LIMITS.durationHours };
  }
  return findLeadIssue('startsAt', startMs, now);
}

export function findScheduleIssue(schedule: ScheduleRule, now: Date): TimeIssue | null {
  const firstDayMs = parseEstateTime(schedule.firstDate);
  const dayCount = (parseEstateTime(schedule.lastDate) - firstDayMs) / DAY_MS + 1;
  if (schedule.startTime === schedule.endTime) return { path: 'endTime', code: 'end_before_start' };
  if (dayCount < 1) return { path: 'lastDate', code: 'end_before_start' };
  if (dayCount > PASS_LIMITS.seriesDays) {
    return { path: 'lastDate', code: 'series_too_long', limit: PASS_LIMITS.seriesDays };
  }
  if (listOccurrences(schedule, now).every((occurrence) => occurrence.isSkipped)) {
    return { path: 'weekdays', code: 'no_occurrence' };
  }
  return findLeadIssue('firstDate', firstDayMs, now);
}

/** Applies a time rule in a form: `schema.superRefine(createTimeRefinement(findWindowIssue, getNow))`. */
export function createTimeRefinement<Input>(
  findIssue: (input: Input, now: Date) => TimeIssue | null,
  getNow: () => Date,
): (input: Input, context: z.RefinementCtx) => void {
  return (input, context) => {
    const issue = findIssue(input, getNow());
    if (!issue) return;
    const { path, ...params } = issue;
    context.addIssue({ code: 'custom', path: [path], params });
  };
}
