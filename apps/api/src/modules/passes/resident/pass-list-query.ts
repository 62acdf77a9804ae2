import type { PassTab } from '@serambi/contracts/passes';
import { and, asc, desc, eq, isNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '../../../common/database/database';
import {
  buildCursorFilter,
  cursorPlaceholders,
  PAGE_ROW_LIMIT,
} from '../../../common/pagination/keyset';
import { buildHouseholdFilter } from '../pass-policy';
import { buildTabFilter } from '../pass-tabs';
import { passFieldColumns } from '../pass-views';
import { type PassRow, passes, passGroups } from '../passes.tables';

type ListColumns = Record<'id' | 'createdAt' | 'startsAt' | 'closesAt', SQLWrapper>;

const unitId = sql.placeholder('unitId');
const now = sql.placeholder('now');
const unitJoinedAt = sql.placeholder('unitJoinedAt');

const SORT_COLUMN_NAMES = {
  active: 'createdAt',
  upcoming: 'startsAt',
  expired: 'closesAt',
} as const;

/** Leaves revoked guests out of a party's total, unless every guest is revoked. */
function buildGuestTotal<Value>(aggregate: SQL): SQL<Value> {
  return sql<Value>`coalesce(${aggregate} filter (where ${passes.revokedAt} is null), ${aggregate})`;
}

const groupListColumns = {
  id: passGroups.id,
  createdAt: passGroups.createdAt,
  startsAt: sql<Date>`min(${passes.startsAt})`,
  closesAt: sql`max(${passes.closesAt})`,
};

const passListColumns = {
  ...passFieldColumns,
  guestCount: sql<number | null>`null::int`,
  arrivedCount: sql<number | null>`null::int`,
};

/** A party as one row with the columns of a pass, in the same order. */
const groupFieldColumns = {
  id: passGroups.id,
  kind: sql<PassRow['kind']>`'group'::pass_kind`,
  visitorName: passGroups.title,
  plate: sql<string | null>`null::text`,
  startsAt: groupListColumns.startsAt,
  endsAt: buildGuestTotal<Date>(sql`max(${passes.endsAt})`),
  maxEntries: sql<number>`${buildGuestTotal(sql`sum(${passes.maxEntries})`)}::int`,
  usedEntries: sql<number>`${buildGuestTotal(sql`sum(${passes.usedEntries})`)}::int`,
  revokedAt: sql<Date | null>`case when every(${passes.revokedAt} is not null) then max(${passes.revokedAt}) end`,
  visitEndsAt: sql<Date | null>`max(${passes.visitEndsAt})`,
  schedule: sql<PassRow['schedule']>`null::jsonb`,
  occurrenceStartsAt: sql<Date | null>`null::timestamptz`,
  guestCount: sql<number | null>`${buildGuestTotal(sql`sum(1)`)}::int`,
  arrivedCount: sql<
    number | null
  >`${buildGuestTotal(sql`sum(least(${passes.usedEntries}, 1))`)}::int`,
};

function buildListClauses(columns: ListColumns, tab: PassTab | undefined) {
  const sortAt = columns[tab ? SORT_COLUMN_NAMES[tab] : 'createdAt'];
  const { cursorAt, cursorId } = cursorPlaceholders;
  const cursorFilter =
    tab === 'upcoming'
      ? sql`(${sortAt}, ${columns.id}) > (${cursorAt}::timestamptz, ${cursorId}::uuid)`
      : buildCursorFilter(sortAt, columns.id, cursorPlaceholders);
  return {
    sortAt: sql`${sortAt}`.mapWith(passes.createdAt).as('sort_at'),
    filter: and(
      buildTabFilter(columns, tab, now),
      buildHouseholdFilter(columns, unitJoinedAt),
      cursorFilter,
    ),
  };
}

/** One page of a unit's passes and parties. Upcoming is soonest first; the others, latest first. */
export function buildPassListQuery(db: Executor, tab: PassTab | undefined, searchFilter?: SQL) {
  const applyDirection = tab === 'upcoming' ? asc : desc;
  const ordering = [applyDirection(sql`sort_at`), applyDirection(sql`id`)];
  const passClauses = buildListClauses(passes, tab);
  const groupClauses = buildListClauses(groupListColumns, tab);
  const groupRows = db
    .select({ ...groupFieldColumns, sortAt: groupClauses.sortAt })
    .from(passGroups)
    .innerJoin(passes, eq(passes.groupId, passGroups.id))
    .where(eq(passGroups.unitId, unitId))
    .groupBy(passGroups.id)
    .having(and(groupClauses.filter, searchFilter && sql`bool_or(${searchFilter})`));
  return db
    .select({ ...passListColumns, sortAt: passClauses.sortAt })
    .from(passes)
    .where(and(eq(passes.unitId, unitId), isNull(passes.groupId), passClauses.filter, searchFilter))
    .orderBy(...ordering)
    .limit(PAGE_ROW_LIMIT)
    .unionAll(groupRows)
    .orderBy(...ordering)
    .limit(PAGE_ROW_LIMIT);
}
