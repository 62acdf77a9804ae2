import { fillPlaceholders, is, isSQLWrapper, type Query, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { mergePlaceholders } from './merge-placeholders';
import { getOnlyRow } from './query-helpers';

export interface Statement<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/** No column may need `mapWith`, and no nested object may come from an outer join. */
type ListQuery<Row> = PromiseLike<Row[]> & { toSQL(): Query; _: { selectedFields: object } };

/** `Date` parses PostgreSQL's format several times faster than pg's own parser does. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

function listColumns(columns: object): SQLWrapper[] {
  return isSQLWrapper(columns) ? [columns] : Object.values(columns).flatMap(listColumns);
}

/** Maps a row's values, in select order, to the shape of `columns`. */
function createRowMapper(columns: object, position = { index: 0 }): (values: unknown[]) => unknown {
  if (isSQLWrapper(columns)) {
    const index = position.index++;
    if (!is(columns, PgTimestamp)) return (values) => values[index];
    return (values) => {
      const value = values[index];
      return typeof value === 'string' ? new Date(value) : value;
    };
  }
  const fields = Object.entries(columns).map(([key, column]) => ({
    key,
    mapValue: createRowMapper(column, position),
  }));
  const emptyRow = Object.fromEntries(fields.map(({ key }): [string, unknown] => [key, null]));
  return (values) => {
    const row = { ...emptyRow };
    for (const { key, mapValue } of fields) row[key] = mapValue(values);
    return row;
  };
}

/** Prepares `query` without Drizzle's row mapper, which inspects the column for every cell. */
export function prepareList<Row>(
  pool: pg.Pool,
  name: string,
  query: ListQuery<Row>,
): Statement<Row> {
  const { sql: text, params } = mergePlaceholders(query.toSQL());
  const mapRow = createRowMapper(query._.selectedFields);
  return {
    async execute(placeholderValues) {
      const values = fillPlaceholders(params, placeholderValues);
      const { rows } = await pool.query({ name, text, values, types, rowMode: 'array' });
      return rows.map(mapRow) as Row[];
    },
  };
}

/**
 * As `prepareList`, but the rows arrive as one JSON value. That is faster for many short columns,
 * which pg would decode one by one, and slower for long texts, which PostgreSQL must escape.
 */
export function prepareJsonList<Row>(
  pool: pg.Pool,
  name: string,
  query: ListQuery<Row>,
): Statement<Row> {
  const { sql: select, params } = mergePlaceholders(query.toSQL());
  const mapRow = createRowMapper(query._.selectedFields);
  const aliases = listColumns(query._.selectedFields).map((_, index) => `c${index}`);
  const text = `select array_to_json(array(
    select json_build_array(${aliases.join()}) from (${select}) list(${aliases.join()}))) as rows`;
  return {
    async execute(placeholderValues) {
      const values = fillPlaceholders(params, placeholderValues);
      const result = await pool.query<{ rows: unknown[][] }>({ name, text, values });
      return getOnlyRow(result.rows).rows.map(mapRow) as Row[];
    },
  };
}
