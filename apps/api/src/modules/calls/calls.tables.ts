import { callOutcomeSchema } from '@serambi/contracts/calls';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { doors, hardwareDevices } from '../doors/doors.tables';
import { createEstateForeignKey, units } from '../estates/estates.tables';

export const callOutcomeEnum = createEnum('call_outcome', callOutcomeSchema);

export const calls = pgTable(
  'calls',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    unitId: uuid().notNull(),
    panelId: uuid().notNull(),
    /** The panel's door when the call started: the only door that the call can open. */
    doorId: uuid().notNull(),
    videoSessionId: uuid().notNull().defaultRandom(),
    outcome: callOutcomeEnum().notNull(),
    /** The unit had another call in progress, so this one never rang. */
    wasBusy: boolean().notNull().default(false),
    /** The resident and device that claimed the call. */
    residentId: uuid(),
    deviceId: uuid(),
    /** False for a call that was claimed only by opening the door. */
    hasAudio: boolean().notNull().default(false),
    declinedDeviceIds: uuid().array().notNull().default([]),
    snapshotId: uuid(),
    startedAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
    endedAt: createInstantColumn(),
  },
  (table) => [
    createEstateForeignKey('calls_unit_fk', [table.estateId, table.unitId], units),
    createEstateForeignKey('calls_panel_fk', [table.estateId, table.panelId], hardwareDevices),
    createEstateForeignKey('calls_door_fk', [table.estateId, table.doorId], doors),
    uniqueIndex('calls_active_unit_key').on(table.unitId).where(isNull(table.endedAt)),
    uniqueIndex('calls_active_panel_key').on(table.panelId).where(isNull(table.endedAt)),
    uniqueIndex('calls_active_session_key').on(table.videoSessionId).where(isNull(table.endedAt)),
    index('calls_unit_index').on(table.unitId, table.startedAt, table.id),
    index('calls_estate_index').on(table.estateId, table.startedAt, table.id),
    index('calls_resident_index').on(table.residentId).where(isNotNull(table.residentId)),
    index('calls_snapshot_index').on(table.startedAt).where(isNotNull(table.snapshotId)),
    check(
      'calls_ringing_check',
      sql`${table.outcome} <> 'ringing' or num_nonnulls(${table.deviceId}, ${table.endedAt}) = 0`,
    ),
  ],
);
