import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../database/columns';

/** Entries outlive what they refer to, so the table has no foreign keys. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    staffId: uuid().notNull(),
    action: text().notNull(),
    description: text().notNull(),
    targetId: uuid(),
    residentId: uuid(),
    at: createInstantColumn().notNull(),
  },
  (table) => [
    index('audit_entries_estate_index').on(table.estateId, table.at, table.id),
    index('audit_entries_resident_index').on(table.residentId),
  ],
);
