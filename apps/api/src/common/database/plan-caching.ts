import { type Placeholder, type SQL, sql } from 'drizzle-orm';

/**
 * A LIMIT for a prepared statement. Drizzle binds a number as a parameter, for which PostgreSQL
 * assumes a tenth of the rows, rejects its cached plan and plans every execution again.
 * `limit()` embeds an SQL object as it does a placeholder, which is all that its type declares.
 */
export function buildLiteralLimit(rowCount: number): Placeholder {
  return sql`${rowCount}`.inlineParams() as unknown as Placeholder;
}

/**
 * A placeholder whose value the planner cannot see. A plan for one value then costs the same as
 * the cached plan, so PostgreSQL keeps that one: planning a page takes longer than running it.
 */
export function buildOpaquePlaceholder(name: string, type: 'timestamptz' | 'uuid'): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}
