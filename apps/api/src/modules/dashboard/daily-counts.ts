import { ESTATE_TIME_ZONE } from '@serambi/contracts/common';
import { CHART_DAY_COUNT, type DailyCounts } from '@serambi/contracts/dashboard';
import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../common/database/database';
import { accessEvents } from '../doors/access-events.tables';
import { guardLogs } from '../guard-logs/guard-logs.tables';

export async function selectDailyCounts(
  executor: Executor,
  estateId: string,
  now: Date,
): Promise<DailyCounts[]> {
  const { id, method, result, reason, visitId, callId } = accessEvents;
  const buildDayFilter = (table: typeof accessEvents | typeof guardLogs): SQL =>
    sql`${table.estateId} = ${estateId}
      and ${table.at} >= day.starts_at and ${table.at} < day.starts_at + interval '24 hours'`;
  const { rows } = await executor.execute<DailyCounts>(sql`
    select to_char(day.starts_at at time zone ${ESTATE_TIME_ZONE}, 'YYYY-MM-DD') as date, events.*,
      (select count(*)::int from ${guardLogs} where ${buildDayFilter(guardLogs)}) as "guardLogCount"
    from (
      select date_trunc('day', ${now.toISOString()}::timestamptz, ${ESTATE_TIME_ZONE})
        - age * interval '24 hours' as starts_at
      from generate_series(0, ${CHART_DAY_COUNT - 1}::int) as age
    ) as day, lateral (
      select
        count(*) filter (where ${result} = 'ok' and ${method} in ('app', 'widget'))::int
          as "residentCount",
        count(distinct coalesce(${visitId}, ${callId}, ${id}))
          filter (where ${result} = 'ok' and ${method} in ('pass', 'call'))::int as "visitorCount",
        count(*) filter (where ${result} = 'denied' and ${reason} <> 'duplicate_scan')::int
          as "deniedCount"
      from ${accessEvents} where ${buildDayFilter(accessEvents)}
    ) as events
    order by day.starts_at`);
  return rows;
}
