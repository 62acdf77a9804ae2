import {
  accessMethodSchema,
  accessReasonSchema,
  accessResultSchema,
} from '@serambi/contracts/doors';
import { isNotNull, sql } from 'drizzle-orm';
import { check, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateForeignKey, units } from '../estates/estates.tables';
import { doors } from './doors.tables';

export const accessMethodEnum = createEnum('access_method', accessMethodSchema);
export const accessResultEnum = createEnum('access_result', accessResultSchema);
export const accessReasonEnum = createEnum('access_reason', accessReasonSchema);

/** One attempt to enter. It outlives its resident, pass and call, so those have no foreign key. */
export const accessEvents = pgTable(
  'access_events',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    /** Null for an unknown pass code. */
    unitId: uuid(),
    /** Null for a guard's admission. */
    doorId: uuid(),
    residentId: uuid(),
    staffId: uuid(),
    hardwareDeviceId: uuid(),
    passId: uuid(),
    visitId: uuid(),
    callId: uuid(),
    method: accessMethodEnum().notNull(),
    result: accessResultEnum().notNull(),
    reason: accessReasonEnum(),
    /**
     * An attempt is stored as `ack_timeout` before its command is sent, which stays true if the
     * process dies. That result is provisional until this time; the final one clears it.
     */
    pendingUntil: createInstantColumn(),
    at: createInstantColumn().notNull(),
  },
  (table) => [
    createEstateForeignKey('access_events_unit_fk', [table.estateId, table.unitId], units),
    createEstateForeignKey('access_events_door_fk', [table.estateId, table.doorId], doors),
    index('access_events_unit_index').on(table.unitId, table.at, table.id),
    // Activity reads openings and pass uses separately, and a unit can have many of only one.
    index('access_events_unit_opening_index')
      .on(table.unitId, table.at, table.id)
      .where(sql`${table.method} <> 'pass'`),
    index('access_events_unit_pass_index')
      .on(table.unitId, table.at, table.id)
      .where(sql`${table.method} = 'pass'`),
    index('access_events_estate_index').on(table.estateId, table.at, table.id),
    index('access_events_pass_index')
      .on(table.passId, table.at, table.id)
      .where(isNotNull(table.passId)),
    index('access_events_resident_index').on(table.residentId).where(isNotNull(table.residentId)),
    check('access_events_reason_check', sql`(${table.result} = 'ok') = (${table.reason} is null)`),
  ],
);
