import type { ActivityItem, ActivityType } from '@serambi/contracts/activity';
import { and, eq, isNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { residents } from '../residents/residents.tables';

type ItemFields<Type extends ActivityType> = Record<
  Exclude<keyof ActivityItem<Type>, 'id' | 'at' | 'type'>,
  SQLWrapper
>;

/** The rows of one activity type. Its SQL can use the placeholders `now` and `unitJoinedAt`. */
export interface ActivitySource<Type extends ActivityType = ActivityType> {
  type: Type;
  /** It needs an index on (unitId, time, id). */
  table: PgTable & Record<'id' | 'unitId', PgColumn>;
  timeColumn: PgColumn;
  filter?: SQL;
  fields: ItemFields<Type>;
}

export function buildJsonObject(fields: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(fields).map(([name, value]) => sql`'${sql.raw(name)}', ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

export function selectResident(residentId: PgColumn): SQL {
  const { id, name, closedAt } = residents;
  return sql`(select ${buildJsonObject({ id, name })} from ${residents}
    where ${and(eq(id, residentId), isNull(closedAt))})`;
}
