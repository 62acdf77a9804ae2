import { DAY_MS, toEstateTime } from '@serambi/contracts/common';
import {
  createPassSeriesSchema,
  type PassKind,
  type PassWindow,
  passKindSchema,
  type ScheduleRule,
  toEstateDate,
} from '@serambi/contracts/passes';
import { z } from 'zod';
import { getPresetWindow, listPresets, type TimePreset } from './time-presets';

const DEFAULT_SERIES_DAY_COUNT = 28;

/** The fields of all four kinds, so that changing the kind loses nothing that was typed. */
export interface PassFormValues
  extends PassWindow,
    Omit<ScheduleRule, 'skippedDates' | 'isPaused'> {
  kind: PassKind;
  visitorName: string;
  title: string;
  guestNames: string;
  plate: string;
  /** `startsAt` and `endsAt` apply only to `custom`. */
  preset: TimePreset | 'custom';
  maxEntries: number;
  /** Null selects every eligible door. */
  doorIds: string[] | null;
}

const fields = createPassSeriesSchema.shape;
const textParamSchema = z.string().catch('');
const listParamSchema = z
  .string()
  .min(1)
  .transform((text) => text.split(','));

/** Builds the initial values from the route's query parameters, ignoring invalid ones. */
export function createInitialValues(params: object, nowMs: number): PassFormValues {
  const values = z
    .object({
      kind: passKindSchema.catch('guest'),
      visitorName: textParamSchema,
      title: textParamSchema,
      guestNames: textParamSchema,
      plate: textParamSchema,
      maxEntries: z.coerce.number().pipe(fields.maxEntries).catch(1),
      doorIds: listParamSchema.nullable().catch(null),
      weekdays: listParamSchema
        .transform((days) => days.map(Number))
        .pipe(fields.weekdays)
        .catch([toEstateTime(nowMs).getDay()]),
      startTime: fields.startTime.catch('09:00'),
      endTime: fields.endTime.catch('18:00'),
    })
    .parse(params);
  const [preset] = listPresets(values.kind);
  return {
    ...values,
    ...getPresetWindow(preset, nowMs),
    preset,
    firstDate: toEstateDate(nowMs),
    lastDate: toEstateDate(nowMs + (DEFAULT_SERIES_DAY_COUNT - 1) * DAY_MS),
  };
}

export function resolveWindow(
  { preset, startsAt, endsAt }: PassFormValues,
  nowMs: number,
): PassWindow {
  return preset === 'custom' ? { startsAt, endsAt } : getPresetWindow(preset, nowMs);
}

/** Drops any selected door that is no longer eligible. */
export function resolveDoorIds({ doorIds }: PassFormValues, doors: { id: string }[]): string[] {
  return doors.map((door) => door.id).filter((id) => doorIds?.includes(id) ?? true);
}
