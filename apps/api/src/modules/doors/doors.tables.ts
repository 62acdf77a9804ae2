import { doorKindSchema, hardwareKindSchema } from '@serambi/contracts/doors';
import { isNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  type PgTableExtraConfigValue,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateForeignKey, createEstateIdColumn, units } from '../estates/estates.tables';

export const doorKindEnum = createEnum('door_kind', doorKindSchema);
export const hardwareKindEnum = createEnum('hardware_kind', hardwareKindSchema);

export const doors = pgTable(
  'doors',
  {
    id: createIdColumn(),
    estateId: createEstateIdColumn(),
    name: text().notNull(),
    kind: doorKindEnum().notNull(),
    isPerimeter: boolean().notNull(),
    isVisitorAccessible: boolean().notNull(),
    isMarkedOffline: boolean().notNull().default(false),
    /** The door agent that switches this door's relay. */
    controllerId: uuid(),
    /** A removed door keeps its row for the logs, and has no grants or devices. */
    removedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table): PgTableExtraConfigValue[] => [
    unique('doors_estate_id_key').on(table.estateId, table.id),
    uniqueIndex('doors_name_key')
      .on(table.estateId, sql`lower(${table.name})`)
      .where(isNull(table.removedAt)),
    createEstateForeignKey(
      'doors_controller_fk',
      [table.estateId, table.controllerId],
      hardwareDevices,
    ),
    index('doors_controller_index').on(table.controllerId),
  ],
);

/** Grants a door to one unit, to one block, or to the whole estate when both are null. */
export const doorGrants = pgTable(
  'door_grants',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    doorId: uuid().notNull(),
    block: text(),
    unitId: uuid(),
  },
  (table) => [
    unique('door_grants_scope_key').on(table.doorId, table.unitId, table.block).nullsNotDistinct(),
    createEstateForeignKey('door_grants_door_fk', [table.estateId, table.doorId], doors),
    createEstateForeignKey('door_grants_unit_fk', [table.estateId, table.unitId], units).onDelete(
      'cascade',
    ),
    check('door_grants_scope_check', sql`num_nonnulls(${table.block}, ${table.unitId}) <= 1`),
  ],
);

export const hardwareDevices = pgTable(
  'hardware_devices',
  {
    id: createIdColumn(),
    estateId: createEstateIdColumn(),
    kind: hardwareKindEnum().notNull(),
    name: text().notNull(),
    tokenHash: text().notNull().unique('hardware_devices_token_key'),
    /** The door of a reader or a panel. A door agent's doors refer to it by `controllerId`. */
    doorId: uuid(),
    revokedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table): PgTableExtraConfigValue[] => [
    unique('hardware_devices_estate_id_key').on(table.estateId, table.id),
    createEstateForeignKey('hardware_devices_door_fk', [table.estateId, table.doorId], doors),
    check(
      'hardware_devices_door_check',
      sql`(${table.kind} = 'door_agent') = (${table.doorId} is null)`,
    ),
  ],
);

/** Each door agent's latest connection and uptime report, which every API process can read. */
export const agentConnections = pgTable('agent_connections', {
  agentId: uuid()
    .primaryKey()
    .references(() => hardwareDevices.id),
  socketId: text().notNull(),
  bootId: uuid().notNull(),
  uptimeMs: bigint({ mode: 'number' }).notNull(),
  /** On the database's clock, which all processes share. Null once the connection has ended. */
  reportedAt: createInstantColumn(),
  lastSeenAt: createInstantColumn().notNull(),
});
