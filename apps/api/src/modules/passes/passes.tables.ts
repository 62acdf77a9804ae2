import {
  type DoorReads,
  PASS_LIMITS,
  type PassSchedule,
  passKindSchema,
  type Visit,
} from '@serambi/contracts/passes';
import { isNotNull, type SQL, sql } from 'drizzle-orm';
import {
  check,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateForeignKey, units } from '../estates/estates.tables';
import { residents } from '../residents/residents.tables';

export const SHORT_CODE_CONSTRAINT = 'passes_short_code_key';
export const QUOTA_CONSTRAINT = 'pass_quotas_limit_check';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const toLiteral = (value: number): SQL => sql.raw(String(value));

export const passKindEnum = createEnum('pass_kind', passKindSchema);

const createInvitationColumns = () => ({
  id: createIdColumn(),
  estateId: uuid().notNull(),
  unitId: uuid().notNull(),
  createdBy: uuid().notNull(),
  startsAt: createInstantColumn().notNull(),
  endsAt: createInstantColumn().notNull(),
  maxEntries: integer().notNull(),
  doorIds: uuid().array().notNull(),
  revokedAt: createInstantColumn(),
  createdAt: createInstantColumn().notNull(),
});

/** A party. Its window, entries and doors are the template for each guest's pass. */
export const passGroups = pgTable(
  'pass_groups',
  { ...createInvitationColumns(), title: text() },
  (table) => [
    unique('pass_groups_estate_id_key').on(table.estateId, table.id),
    createEstateForeignKey('pass_groups_unit_fk', [table.estateId, table.unitId], units),
    createEstateForeignKey('pass_groups_creator_fk', [table.estateId, table.createdBy], residents),
    index('pass_groups_unit_index').on(table.unitId),
  ],
);

/** A series is one row: `startsAt` and `endsAt` span the occurrences that `schedule` defines. */
export const passes = pgTable(
  'passes',
  {
    ...createInvitationColumns(),
    kind: passKindEnum().notNull(),
    visitorName: text(),
    plate: text(),
    searchTerms: tsvector().notNull(),
    groupId: uuid(),
    guestIndex: integer(),
    sharedAt: createInstantColumn(),
    schedule: jsonb().$type<PassSchedule>(),

    codeHash: text().notNull().unique('passes_code_key'),
    linkTokenHash: text().notNull().unique('passes_link_token_key'),
    shortCodeHash: text(),
    encryptedCredentials: text().notNull(),

    usedEntries: integer().notNull().default(0),
    /** The start of the series occurrence that `usedEntries` and `visits` belong to. */
    occurrenceStartsAt: createInstantColumn(),
    visits: jsonb().$type<Visit[]>().notNull().default([]),
    visitEndsAt: createInstantColumn(),
    doorReads: jsonb().$type<DoorReads>().notNull().default({}),
    refusalNotifiedAt: createInstantColumn(),
    /** Rises with every change that can alter an admission, which is saved only if it is unchanged. */
    version: integer().notNull().default(0),
    /** When the pass ends, for any reason: `hasPassEnded` as an indexable instant. */
    closesAt: createInstantColumn()
      .notNull()
      .generatedAlwaysAs(
        sql`least(ends_at, revoked_at, case when schedule is null and used_entries >= max_entries then visit_ends_at end)`,
      ),
  },
  (table) => [
    createEstateForeignKey('passes_unit_fk', [table.estateId, table.unitId], units),
    createEstateForeignKey('passes_creator_fk', [table.estateId, table.createdBy], residents),
    createEstateForeignKey('passes_group_fk', [table.estateId, table.groupId], passGroups),
    unique(SHORT_CODE_CONSTRAINT).on(table.shortCodeHash),
    index('passes_unit_created_index').on(table.unitId, table.createdAt, table.id),
    index('passes_unit_closes_index').on(table.unitId, table.closesAt, table.id),
    index('passes_estate_created_index').on(table.estateId, table.createdAt, table.id),
    index('passes_estate_closes_index').on(table.estateId, table.closesAt),
    index('passes_group_index').on(table.groupId).where(isNotNull(table.groupId)),
    index('passes_search_index').using('gin', table.searchTerms).with({ fastupdate: 'off' }),
    check(
      'passes_entries_check',
      sql`${table.maxEntries} between 1 and ${toLiteral(PASS_LIMITS.entries)} and ${table.usedEntries} between 0 and ${table.maxEntries}`,
    ),
    check(
      'passes_window_check',
      sql`${table.endsAt} > ${table.startsAt} and (${table.schedule} is not null or ${table.endsAt} - ${table.startsAt} <= ${toLiteral(PASS_LIMITS.durationHours)} * interval '1 hour')`,
    ),
    check(
      'passes_kind_check',
      sql`(${table.kind} = 'group') = (${table.groupId} is not null) and (${table.kind} = 'recurring') = (${table.schedule} is not null)`,
    ),
  ],
);

export const nextPassVersion = sql`${passes.version} + 1`;

/** One row per unit, which serializes its creations. See `buildQuotaReservation`. */
export const passQuotas = pgTable(
  'pass_quotas',
  {
    unitId: uuid()
      .primaryKey()
      .references(() => units.id, { onDelete: 'cascade' }),
    /** The total of all reservations so far. */
    reservedCount: integer().notNull(),
    /** The passes that had not ended at the latest reservation. */
    openCount: integer().notNull(),
  },
  (table) => [
    check(QUOTA_CONSTRAINT, sql`${table.openCount} <= ${toLiteral(PASS_LIMITS.openPassesPerUnit)}`),
  ],
);

export type PassRow = typeof passes.$inferSelect;
export type PassGroupRow = typeof passGroups.$inferSelect;
