import { languageSchema } from '@serambi/contracts/common';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnum } from '../../common/database/columns';
import { devices } from '../auth/auth.tables';
import { residents } from '../residents/residents.tables';

export const languageEnum = createEnum('language', languageSchema);

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    deviceId: uuid()
      .notNull()
      .unique('push_tokens_device_key')
      .references(() => devices.id, { onDelete: 'cascade' }),
    residentId: uuid()
      .notNull()
      .references(() => residents.id, { onDelete: 'cascade' }),
    language: languageEnum().notNull(),
  },
  (table) => [index('push_tokens_resident_index').on(table.residentId)],
);

/** A resident without a row has every category on. */
export const notificationPrefs = pgTable('notification_prefs', {
  residentId: uuid()
    .primaryKey()
    .references(() => residents.id, { onDelete: 'cascade' }),
  calls: boolean().notNull().default(true),
  notices: boolean().notNull().default(true),
  visitorsDeliveries: boolean().notNull().default(true),
  passUsed: boolean().notNull().default(true),
});
