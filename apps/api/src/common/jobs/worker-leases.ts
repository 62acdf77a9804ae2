import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { workerLeases } from './jobs.tables';

export const LEASE_RENEWAL_INTERVAL_MS = 2000;
const leaseDuration = sql`interval '8 seconds'`;

export async function renewLeases(db: Executor, poolIds: string[]): Promise<void> {
  await db.execute(sql`
    insert into ${workerLeases} select unnest(${sql.param(poolIds)}::text[]), now() + ${leaseDuration}
    on conflict (pool_id) do update set expires_at = excluded.expires_at`);
}

/** Frees the jobs of pools without a lease, which graphile-worker keeps locked for four hours. */
export async function releaseAbandonedJobs(db: Executor): Promise<void> {
  await db.execute(sql`
    with expired as (delete from ${workerLeases} where expires_at < now() - interval '1 hour')
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${leaseDuration}
      and locked_by not in (select pool_id from ${workerLeases} where expires_at > now())
    having count(*) > 0`);
}
