import { MAX_WIDGET_DOOR_COUNT } from '@serambi/contracts/widgets';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { devices } from '../auth/auth.tables';
import { residents } from '../residents/residents.tables';

/** The credential that all of one device's home-screen widgets share. */
export const widgetCredentials = pgTable(
  'widget_credentials',
  {
    deviceId: uuid()
      .primaryKey()
      .references(() => devices.id, { onDelete: 'cascade' }),
    residentId: uuid()
      .notNull()
      .references(() => residents.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('widget_credentials_token_key'),
    doorIds: uuid().array().notNull(),
  },
  (table) => [
    index('widget_credentials_resident_index').on(table.residentId),
    check(
      'widget_credentials_door_count_check',
      sql`cardinality(${table.doorIds}) between 1 and ${sql.raw(String(MAX_WIDGET_DOOR_COUNT))}`,
    ),
  ],
);
