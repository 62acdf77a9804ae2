import { PAGE_SIZE, type Page } from '@serambi/contracts/common';
import { desc, sql } from 'drizzle-orm';
import { createFieldError } from '../../../common/errors/problem-error';
import type { CursorPosition } from '../../../common/pagination/cursor';
import { buildCursorFilter, cursorPlaceholders } from '../../../common/pagination/keyset';
import { contents } from './contents.tables';

export const NEWEST_FIRST = [desc(contents.createdAt), desc(contents.id)];

/** Takes the values of `getCursorValues`. */
export const isAfterCursor = buildCursorFilter(contents.createdAt, contents.id, cursorPlaceholders);

/** Selects the items named by the placeholder `ids`. */
export const hasRequestedId = sql`${contents.id} = any(${sql.placeholder('ids')})`;

export function getCreationPosition(row: { createdAt: Date; id: string }): CursorPosition {
  return { at: row.createdAt, id: row.id };
}

/** Reads the cursor of a list that is ordered by `keyCount` integers instead of by time. */
export function decodeIntegerCursor(cursor: string | undefined, keyCount: number): number[] | null {
  if (!cursor) return null;
  const keys = cursor.split('_').map(Number);
  const isValid = /^\d+(_\d+)*$/.test(cursor) && keys.every((key) => key < 2 ** 31);
  if (!isValid || keys.length !== keyCount) throw createFieldError('cursor', 'invalid');
  return keys;
}

export function buildIntegerPage<Row, Item>(
  rows: Row[],
  getKeys: (row: Row) => number[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    nextCursor: lastRow === undefined ? null : getKeys(lastRow).join('_'),
  };
}
