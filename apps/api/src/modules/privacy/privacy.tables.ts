import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateIdColumn } from '../estates/estates.tables';
import { residents } from '../residents/residents.tables';

/** A completed request stays as proof of the purge, and names nobody. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: createIdColumn(),
    estateId: createEstateIdColumn(),
    residentId: uuid()
      .unique('deletion_requests_resident_key')
      .references(() => residents.id, { onDelete: 'set null' }),
    requestedAt: createInstantColumn().notNull(),
    completedAt: createInstantColumn(),
  },
  (table) => [
    index('deletion_requests_estate_index').on(table.estateId, table.requestedAt, table.id),
  ],
);
