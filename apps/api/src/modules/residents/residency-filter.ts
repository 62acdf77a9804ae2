import { between, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { residents } from './residents.tables';

/** Selects a unit's records from the time that a former resident lived there. */
export function buildResidencyFilter(
  residentId: string,
  record: Record<'unitId' | 'at', PgColumn>,
): SQL {
  return sql`exists (select from ${residents} where ${eq(residents.id, residentId)}
    and ${eq(residents.unitId, record.unitId)}
    and ${between(record.at, residents.unitJoinedAt, residents.endedAt)})`;
}
