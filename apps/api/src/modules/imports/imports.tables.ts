import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateForeignKey, units } from '../estates/estates.tables';
import { residentRoleEnum, residents } from '../residents/residents.tables';

/** An account of the earlier intercom app. A used record keeps its id, and no name or number. */
export const legacyAccounts = pgTable(
  'legacy_accounts',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    legacyId: text().notNull(),
    name: text(),
    mobile: text(),
    unitId: uuid().notNull(),
    role: residentRoleEnum().notNull(),
    doorIds: uuid().array().notNull(),
    residentId: uuid().references(() => residents.id, { onDelete: 'set null' }),
    /** When this mobile number was first imported for this id. */
    importedAt: createInstantColumn().notNull(),
    usedAt: createInstantColumn(),
  },
  (table) => [
    unique('legacy_accounts_legacy_id_key').on(table.estateId, table.legacyId),
    createEstateForeignKey('legacy_accounts_unit_fk', [table.estateId, table.unitId], units),
    index('legacy_accounts_mobile_index').on(table.mobile),
    index('legacy_accounts_resident_index').on(table.residentId),
    check(
      'legacy_accounts_used_check',
      sql`num_nulls(${table.name}, ${table.mobile}) = 2 * num_nonnulls(${table.usedAt})`,
    ),
  ],
);

export type LegacyAccountRow = typeof legacyAccounts.$inferSelect;
