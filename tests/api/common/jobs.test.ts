import { Database } from '@serambi/api/common/database/database';
import { JobQueue } from '@serambi/api/common/jobs/job-queue';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

const countJobs = (name) =>
  api.db.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${name}`);

test('workers restart after the result of one of several running jobs could not be stored', async () => {
  const database = new Database({ ...api.config, databasePoolSize: 6 }, api.logger);
  const logger = { warn: vi.fn(), error: vi.fn() };
  const queue = new JobQueue(database, api.clock, logger);
  const resolvers = [];
  const holdJob = () => resolvers.length < 4 && new Promise((resolve) => resolvers.push(resolve));
  const job = queue.defineJob('held', holdJob);
  const laterJob = queue.defineJob('later', async () => {});
  queue.onApplicationBootstrap();
  onTestFinished(async () => {
    for (const resolve of resolvers) resolve();
    await queue.onModuleDestroy();
    await database.onApplicationShutdown();
  });
  for (let index = 0; index < 4; index++) await job.enqueue(api.db, {});
  await expect.poll(() => resolvers).toHaveLength(4);

  await api.db.transaction(async (tx) => {
    // Polling workers skip locked rows, so only the deletion of a finished job waits.
    await tx.execute(`select from graphile_worker._private_jobs where id in (
      select id from graphile_worker.jobs where task_identifier = 'held') for update`);
    const connectionRemoval = new Promise((resolve) => database.pool.once('remove', resolve));
    resolvers[0]();
    const terminateDeletion = () =>
      api.db.execute(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and query like 'delete %'`);
    await expect.poll(terminateDeletion).toHaveProperty('rowCount', 1);
    // Until its socket closes, the pool hands the terminated connection to the next statement.
    await connectionRemoval;
  });
  for (const expectedCount of [3, 2, 1]) {
    resolvers[expectedCount]();
    await expect.poll(() => countJobs('held')).toBe(expectedCount);
  }

  await laterJob.enqueue(api.db, {});
  await expect.poll(() => countJobs('later')).toBe(0);
});
