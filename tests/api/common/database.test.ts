import { Database } from '@serambi/api/common/database/database';
import { isConnectionFailure } from '@serambi/api/common/errors/connection-failure';
import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

test('a connection that drops before BEGIN is returned to the pool', async () => {
  const database = new Database({ ...api.config, databasePoolSize: 1 }, api.logger);
  database.pool.once('acquire', (client) => client.end());

  await expect(database.runTransaction(async () => 'first')).rejects.toSatisfy(isConnectionFailure);

  expect(await database.runTransaction(async () => 'second')).toBe('second');
  await database.onApplicationShutdown();
});

test('a job that has used all its attempts is deleted within a day', async () => {
  await api.db.execute(`
    select graphile_worker.add_job('failed'), graphile_worker.add_job('waiting', run_at => 'infinity');
    select graphile_worker.permanently_fail_jobs(array[id]) from graphile_worker.jobs
    where task_identifier = 'failed'`);

  await api.advanceTime(DAY_MS);

  const { rows } = await api.db.execute('select task_identifier from graphile_worker.jobs');
  expect(rows).toEqual([{ task_identifier: 'waiting' }]);
});
