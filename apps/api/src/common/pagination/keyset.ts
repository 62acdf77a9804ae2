import { PAGE_SIZE, type Page } from '@serambi/contracts/common';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { buildLiteralLimit, buildOpaquePlaceholder } from '../database/plan-caching';
import { type CursorPosition, decodeCursor, encodeCursor } from './cursor';

/** One row more than a page, which shows whether another page follows. */
export const PAGE_ROW_COUNT = PAGE_SIZE + 1;
export const PAGE_ROW_LIMIT = buildLiteralLimit(PAGE_ROW_COUNT);

const FIRST_PAGE_VALUES = {
  cursorAt: 'infinity',
  cursorId: '00000000-0000-0000-0000-000000000000',
};

/** Values for `cursorPlaceholders` in a prepared statement, or for `buildCursorFilter`. */
export function getCursorValues(cursor: string | undefined): typeof FIRST_PAGE_VALUES {
  if (!cursor) return FIRST_PAGE_VALUES;
  const { at, id } = decodeCursor(cursor);
  return { cursorAt: at.toISOString(), cursorId: id };
}

export const cursorPlaceholders = {
  cursorAt: buildOpaquePlaceholder('cursorAt', 'timestamptz'),
  cursorId: buildOpaquePlaceholder('cursorId', 'uuid'),
};

/** Selects the rows after the cursor in a list ordered by `desc(timeColumn), desc(idColumn)`. */
export function buildCursorFilter(
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
  { cursorAt, cursorId }: typeof FIRST_PAGE_VALUES | typeof cursorPlaceholders,
): SQL {
  return sql`(${timeColumn}, ${idColumn}) < (${cursorAt}::timestamptz, ${cursorId}::uuid)`;
}

/** Builds a page from at most PAGE_ROW_LIMIT ordered rows. */
export function buildPage<Row, Item>(
  rows: Row[],
  getPosition: (row: Row) => CursorPosition,
  toItem: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map((row) => toItem(row)),
    nextCursor: lastRow === undefined ? null : encodeCursor(getPosition(lastRow)),
  };
}
