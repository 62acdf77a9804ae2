import DataLoader from 'dataloader';
import { type SQL, sql } from 'drizzle-orm';
import pg from 'pg';

/** Returns the row of a statement that always produces one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row; received ${rows.length}`);
  }
  return row;
}

/** A placeholder whose value goes to the driver as it is, without its column's encoder. */
export function bindValue(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

export function bindValues<Name extends string>(names: readonly Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, bindValue(name)])) as Record<Name, SQL>;
}

/** Returns the name of the constraint that a failed statement violated. */
export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

/** Makes user text match literally inside a LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Merges the lookups of one event loop turn into one statement. Nothing is cached. */
export function createBatchLookup<Row>(
  selectRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (key: string) => Promise<Row | null> {
  const loader = new DataLoader<string, Row | null>(
    async (keys) => {
      const rowsByKey = new Map((await selectRows(keys)).map((row) => [getKey(row), row]));
      return keys.map((key) => rowsByKey.get(key) ?? null);
    },
    { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}
