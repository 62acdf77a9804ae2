import type { ActivityItem } from '@serambi/contracts/activity';
import { and, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../common/database/database';
import { buildOpaquePlaceholder } from '../../common/database/plan-caching';
import { getOnlyRow } from '../../common/database/query-helpers';
import { PAGE_ROW_COUNT } from '../../common/pagination/keyset';
import { type ActivitySource, buildJsonObject } from './activity-source';
import { activitySources } from './sources';

export type ActivitySelector = (values: Record<string, unknown>) => Promise<ActivityItem[]>;

// With a limit that it cannot see, the planner reads each index in order instead of sorting.
const newestPage = sql.raw(`order by at desc, id desc limit (select ${PAGE_ROW_COUNT})`);
const unitId = buildOpaquePlaceholder('unitId', 'uuid');
const unitJoinedAt = buildOpaquePlaceholder('unitJoinedAt', 'timestamptz');

function selectSourceRows(
  { type, table, timeColumn, filter, fields }: ActivitySource,
  condition: SQL,
): SQL {
  const item = buildJsonObject({
    id: table.id,
    at: sql`to_char(${timeColumn} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
    type: sql.raw(`'${type}'`),
    ...fields,
  });
  const isVisible = sql`${table.unitId} = ${unitId} and ${timeColumn} >= ${unitJoinedAt}`;
  return sql`(select ${table.id} as id, ${timeColumn} as at, ${item} as item
    from ${table} where ${and(isVisible, condition, filter && sql`(${filter})`)} ${newestPage})`;
}

/** Merges the newest rows of each source that a unit has had since `unitJoinedAt`. */
export function prepareActivityQuery(
  db: Executor,
  name: string,
  buildCondition: (source: ActivitySource) => SQL,
): ActivitySelector {
  const selects = activitySources.map((source) => selectSourceRows(source, buildCondition(source)));
  const statement = db
    .select({ items: sql<ActivityItem[] | null>`json_agg(item order by at desc, id desc)` })
    .from(
      sql`(select * from (${sql.join(selects, sql` union all `)}) as merged ${newestPage}) as page`,
    )
    .prepare(name);
  return async (values) => getOnlyRow(await statement.execute(values)).items ?? [];
}
