import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../common/database/columns';
import { doors } from '../doors/doors.tables';

/** The latest outage of each door that managers were mailed about. */
export const doorAlerts = pgTable('door_alerts', {
  doorId: uuid()
    .primaryKey()
    .references(() => doors.id, { onDelete: 'cascade' }),
  unreachableSince: createInstantColumn().notNull(),
});
