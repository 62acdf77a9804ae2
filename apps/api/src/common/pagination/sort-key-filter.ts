import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { decodeCursor } from './cursor';

/**
 * Selects the rows after the cursor in a list that ascends by `sortKeys`, which end with the id.
 * The keys are read from the cursor's row, so that a cursor holds no name.
 */
export function buildSortKeyFilter(
  table: PgTable & { id: AnyPgColumn; estateId: AnyPgColumn },
  sortKeys: SQLWrapper[],
  { cursor, estateId }: { cursor?: string; estateId: string },
): SQL | undefined {
  if (!cursor) return undefined;
  const keys = sql.join(sortKeys, sql`, `);
  return sql`(${keys}) > (select ${keys} from ${table}
    where ${table.id} = ${decodeCursor(cursor).id} and ${table.estateId} = ${estateId})`;
}
