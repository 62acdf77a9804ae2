import type { LogField, LogName } from '@serambi/contracts/logs';
import { isNotNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { auditEntries } from '../../common/audit/audit.tables';
import { calls } from '../calls/calls.tables';
import { accessEvents } from '../doors/access-events.tables';
import { buildSettledFilter } from '../doors/door-sql';
import { doors } from '../doors/doors.tables';
import { units } from '../estates/estates.tables';
import { guardLogs } from '../guard-logs/guard-logs.tables';
import { passes } from '../passes/passes.tables';
import { residents } from '../residents/residents.tables';
import { staffAccounts } from '../staff/staff.tables';

/** Where a log's rows come from. `logLayouts` in contracts says how they are shown. */
export interface LogSource {
  table: PgTable & Record<'id' | 'estateId', PgColumn>;
  timeColumn: PgColumn;
  /** Each table is left-joined on its id. */
  joins: [table: PgTable & { id: PgColumn }, reference: PgColumn][];
  fields: Partial<Record<LogField, SQLWrapper>>;
  /** The text that `q` is matched against, besides the unit. */
  searchColumns: PgColumn[];
  buildFilter?: (now: Date) => SQL;
}

const unitLabel = sql`'Blk ' || ${units.block} || ' #' || ${units.number}`;

export const logSources: Record<LogName, LogSource> = {
  access: {
    table: accessEvents,
    timeColumn: accessEvents.at,
    joins: [
      [units, accessEvents.unitId],
      [doors, accessEvents.doorId],
      [residents, accessEvents.residentId],
      [passes, accessEvents.passId],
      [staffAccounts, accessEvents.staffId],
    ],
    fields: {
      person: sql`case when ${accessEvents.method} <> 'pass'
        then coalesce(${residents.name}, 'Former resident')
        else coalesce(${passes.visitorName},
          case ${passes.kind} when 'delivery' then 'Delivery' else 'Visitor' end) end`,
      unit: unitLabel,
      door: sql`coalesce(${doors.name}, 'Guard: ' || ${staffAccounts.name})`,
      type: accessEvents.method,
      result: accessEvents.result,
      detail: accessEvents.reason,
    },
    searchColumns: [residents.name, passes.visitorName],
    buildFilter: buildSettledFilter,
  },
  calls: {
    table: calls,
    timeColumn: calls.startedAt,
    joins: [
      [units, calls.unitId],
      [doors, calls.doorId],
      [residents, calls.residentId],
    ],
    fields: {
      unit: unitLabel,
      door: doors.name,
      result: calls.outcome,
      person: sql`case when ${calls.outcome} in ('answered', 'door_opened')
        then coalesce(${residents.name}, 'Former resident') end`,
      detail: sql`case when ${calls.wasBusy} then 'busy' end`,
    },
    searchColumns: [residents.name],
    buildFilter: () => isNotNull(calls.endedAt),
  },
  guard: {
    table: guardLogs,
    timeColumn: guardLogs.at,
    joins: [
      [units, guardLogs.unitId],
      [staffAccounts, guardLogs.staffId],
    ],
    fields: {
      type: guardLogs.type,
      unit: unitLabel,
      detail: guardLogs.note,
      staff: staffAccounts.name,
    },
    searchColumns: [guardLogs.note, staffAccounts.name],
  },
  audit: {
    table: auditEntries,
    timeColumn: auditEntries.at,
    joins: [
      [staffAccounts, auditEntries.staffId],
      [residents, auditEntries.residentId],
    ],
    fields: { staff: staffAccounts.name, detail: auditEntries.description, person: residents.name },
    searchColumns: [staffAccounts.name, auditEntries.description, residents.name],
  },
};
