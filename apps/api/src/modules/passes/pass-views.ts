import {
  getPassStatus,
  type PassFields,
  type PassValidity,
  resolveOccurrence,
} from '@serambi/contracts/passes';
import { type PassRow, passes } from './passes.tables';

export const validityColumns = {
  startsAt: passes.startsAt,
  endsAt: passes.endsAt,
  maxEntries: passes.maxEntries,
  usedEntries: passes.usedEntries,
  revokedAt: passes.revokedAt,
  visitEndsAt: passes.visitEndsAt,
  schedule: passes.schedule,
  occurrenceStartsAt: passes.occurrenceStartsAt,
};

export const passFieldColumns = {
  id: passes.id,
  kind: passes.kind,
  visitorName: passes.visitorName,
  plate: passes.plate,
  ...validityColumns,
};

export type ValidityRow = Pick<PassRow, keyof typeof validityColumns>;

/** For a series, describes its occurrence at `now`. */
export function toPassValidity(row: ValidityRow, now: Date): PassValidity {
  const validity = {
    startsAt: (row.occurrenceStartsAt ?? row.startsAt).toISOString(),
    endsAt: row.endsAt.toISOString(),
    maxEntries: row.maxEntries,
    usedEntries: row.usedEntries,
    revokedAt: row.revokedAt?.toISOString() ?? null,
    visitEndsAt: row.visitEndsAt?.toISOString() ?? null,
    schedule: row.schedule,
  };
  return resolveOccurrence(validity, now);
}

export function toPassFields(
  row: Pick<PassRow, keyof typeof passFieldColumns>,
  now: Date,
): PassFields {
  const validity = toPassValidity(row, now);
  const { id, kind, visitorName, plate } = row;
  return { id, kind, visitorName, plate, status: getPassStatus(validity, now), ...validity };
}
