import { pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../database/columns';

/** A running worker pool renews its row. `expiresAt` is on the database's clock. */
export const workerLeases = pgTable('worker_leases', {
  poolId: text().primaryKey(),
  expiresAt: createInstantColumn().notNull(),
});
