import { is, Placeholder, type Query } from 'drizzle-orm';

/**
 * Binds each placeholder once, where Drizzle binds it at each use. Its uses must have one type,
 * and no literal in `sql` may hold `$` before a digit.
 */
export function mergePlaceholders({ sql, params }: Query): Query {
  const keys = params.map((param, index) => (is(param, Placeholder) ? param.name : index));
  const uniqueKeys = [...new Set(keys)];
  const mergedPositions = keys.map((key) => uniqueKeys.indexOf(key) + 1);
  return {
    sql: sql.replace(/(?<=\$)\d+/g, (position) => String(mergedPositions[Number(position) - 1])),
    params: uniqueKeys.map((key) => params[keys.indexOf(key)]),
  };
}
