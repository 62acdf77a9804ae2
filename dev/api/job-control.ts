import { JobQueue } from '@serambi/api/common/jobs/job-queue';
import { sql } from 'drizzle-orm';
import waitFor from 'p-wait-for';
import type { DevContext } from './dev-context';

const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 15;

/** Resolves when no job is running or due. */
export async function waitForJobs({ db }: DevContext): Promise<void> {
  async function isDrained(): Promise<boolean> {
    const { rowCount } = await db.execute(sql`
      select 1 from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`);
    return rowCount === 0;
  }
  const message = `Job queue did not drain within ${DRAIN_TIMEOUT_MS} ms`;
  await waitFor(isDrained, {
    interval: DRAIN_POLL_INTERVAL_MS,
    timeout: { milliseconds: DRAIN_TIMEOUT_MS, message },
  });
}

/** Advances the clock, then runs the delayed jobs that became due and every scheduled job once. */
export async function advanceTime(context: DevContext, durationMs: number): Promise<void> {
  context.clock.advanceBy(durationMs);
  await context.db.execute(sql`
    select graphile_worker.reschedule_jobs(array[id], run_at - ${durationMs} * interval '1 millisecond')
    from graphile_worker.jobs`);
  const taskNames = context.application.get(JobQueue).cronItems.map((item) => item.task);
  await context.db.execute(
    sql`select graphile_worker.add_job(name) from unnest(${sql.param(taskNames)}::text[]) as name`,
  );
  await waitForJobs(context);
}
