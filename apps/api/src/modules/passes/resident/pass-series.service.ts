import { Injectable } from '@nestjs/common';
import {
  type CreatePassSeriesInput,
  findScheduleIssue,
  listOccurrences,
  type Pass,
  type PassSchedule,
  type UpdatePassSeriesInput,
} from '@serambi/contracts/passes';
import { max, min } from 'date-fns';
import type { UnitMember } from '../../../common/access/actor';
import { createFieldError, requireFound } from '../../../common/errors/problem-error';
import { Clock } from '../../../ports';
import { assertEditable, assertNoTimeIssue } from '../pass-policy';
import type { PassRow } from '../passes.tables';
import { PassCreationService } from './pass-creation.service';
import { PassesService } from './passes.service';

function buildScheduleColumns(
  schedule: PassSchedule,
  now: Date,
): Pick<PassRow, 'schedule' | 'startsAt' | 'endsAt'> {
  assertNoTimeIssue(findScheduleIssue(schedule, now));
  const occurrences = listOccurrences(schedule).filter((occurrence) => !occurrence.isSkipped);
  return {
    schedule,
    startsAt: min(occurrences.map((occurrence) => occurrence.startsAt)),
    endsAt: max(occurrences.map((occurrence) => occurrence.endsAt)),
  };
}

/** A series is a pass with a schedule, so every other pass operation applies to it too. */
@Injectable()
export class PassSeriesService {
  constructor(
    private readonly clock: Clock,
    private readonly creation: PassCreationService,
    private readonly passes: PassesService,
  ) {}

  createSeries(actor: UnitMember, id: string, input: CreatePassSeriesInput): Promise<Pass> {
    const { visitorName, plate = null, maxEntries, doorIds, ...rule } = input;
    const weekdays = [...new Set(rule.weekdays)].sort();
    const schedule = { ...rule, weekdays, skippedDates: [], isPaused: false };
    return this.creation.saveDraft(actor, {
      id,
      kind: 'recurring',
      visitorName,
      plate,
      maxEntries,
      doorIds,
      ...buildScheduleColumns(schedule, this.clock.now()),
    });
  }

  updateSeries(actor: UnitMember, id: string, input: UpdatePassSeriesInput): Promise<Pass> {
    return this.changeSchedule(actor, id, (schedule) => ({ ...schedule, ...input }));
  }

  setDateSkipped(actor: UnitMember, id: string, date: string, isSkipped: boolean): Promise<Pass> {
    return this.changeSchedule(actor, id, (schedule, now) => {
      if (!listOccurrences(schedule, now).some((occurrence) => occurrence.date === date)) {
        throw createFieldError('date', 'invalid');
      }
      const otherDates = schedule.skippedDates.filter((skippedDate) => skippedDate !== date);
      return { ...schedule, skippedDates: isSkipped ? [...otherDates, date].sort() : otherDates };
    });
  }

  private changeSchedule(
    actor: UnitMember,
    id: string,
    getSchedule: (schedule: PassSchedule, now: Date) => PassSchedule,
  ): Promise<Pass> {
    return this.passes.changePass(actor, id, (row, now) => {
      const schedule = requireFound(row.schedule, 'Pass series');
      assertEditable(row, now);
      return buildScheduleColumns(getSchedule(schedule, now), now);
    });
  }
}
