import { setTimeout } from 'node:timers/promises';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { type SQL, sql } from 'drizzle-orm';
import { type CronItem, parseCronItems, type TaskList } from 'graphile-worker';
import { Clock, Logger } from '../../ports';
import { Database, type Executor } from '../database/database';
import { LEASE_RENEWAL_INTERVAL_MS, releaseAbandonedJobs, renewLeases } from './worker-leases';
import { WorkerSupervisor } from './worker-supervisor';

/** The last attempt is about 28 hours after the first, when any push has expired. */
const MAX_ATTEMPTS = 14;

/** Calls have their own workers, so that no backlog or slow receiver delays one. */
type WorkerPoolName = 'default' | 'calls';

interface JobOptions {
  /** A time on `Clock`. Defaults to now. */
  runAt?: Date;
  /** Replaces a pending job with the same key. */
  jobKey?: string | SQL;
  /** A lower number runs first. Defaults to 0. */
  priority?: number;
}

export interface Job<Payload> {
  enqueue(executor: Executor, payload: Payload, options?: JobOptions): Promise<void>;
  /** An expression that enqueues one job for each row of the statement that selects it. */
  buildEnqueueSql(payload: SQL, options?: JobOptions): SQL;
}

/** Durable jobs in PostgreSQL. A job can run twice, so handlers are idempotent. */
@Injectable()
export class JobQueue implements OnApplicationBootstrap, OnModuleDestroy {
  readonly cronItems: CronItem[] = [];
  private readonly taskLists: Record<WorkerPoolName, TaskList> = { default: {}, calls: {} };
  private readonly shutdown = new AbortController();
  private completion?: Promise<unknown>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    this.scheduleJob('jobs:delete-failed', '47 19 * * *', () => this.deleteFailedJobs());
  }

  /** Call while constructing a provider. A handler that throws is retried with backoff. */
  defineJob<Payload>(
    name: string,
    handleJob: (payload: Payload) => Promise<unknown>,
    { workerPool }: { workerPool: WorkerPoolName } = { workerPool: 'default' },
  ): Job<Payload> {
    this.taskLists[workerPool][name] = async (payload) => {
      try {
        await handleJob(payload as Payload);
      } catch (error) {
        this.logger.error({ error, job: name }, 'Job failed');
        // The queue stores the message, and the original one can hold personal data.
        throw new Error(`Job ${name} failed`);
      }
    };
    const buildEnqueueSql = (payload: SQL, { runAt, jobKey, priority }: JobOptions = {}): SQL => {
      const delayMs = runAt ? runAt.getTime() - this.clock.now().getTime() : 0;
      return sql`(graphile_worker.add_job(${name}, (${payload})::json,
        run_at => now() + ${delayMs} * interval '1 millisecond', max_attempts => ${MAX_ATTEMPTS},
        job_key => ${jobKey ?? null}, priority => ${priority ?? 0})).id`;
    };
    return {
      buildEnqueueSql,
      async enqueue(executor, payload, options) {
        await executor.execute(
          sql`select ${buildEnqueueSql(sql`${JSON.stringify(payload)}`, options)}`,
        );
      },
    };
  }

  /** Runs `handleJob` in one process at each UTC time that `cronPattern` matches. */
  scheduleJob(name: string, cronPattern: string, handleJob: () => Promise<unknown>): void {
    this.defineJob(name, handleJob);
    this.cronItems.push({
      task: name,
      match: cronPattern,
      options: { jobKey: name, maxAttempts: 3 },
    });
  }

  onApplicationBootstrap(): void {
    const supervisors = Object.values(this.taskLists).map((taskList) => {
      const parsedCronItems = parseCronItems(this.cronItems.filter(({ task }) => task in taskList));
      const options = { pgPool: this.database.pool, taskList, parsedCronItems };
      return new WorkerSupervisor(options, this.logger);
    });
    const workersExit = new AbortController();
    const workers = supervisors.map((supervisor) => supervisor.runWorkers(this.shutdown.signal));
    this.completion = Promise.all([
      Promise.all(workers).then(() => workersExit.abort()),
      this.maintainLeases(supervisors, workersExit.signal),
    ]);
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await this.completion;
  }

  private async maintainLeases(
    supervisors: WorkerSupervisor[],
    signal: AbortSignal,
  ): Promise<void> {
    const { db } = this.database;
    while (await setTimeout(LEASE_RENEWAL_INTERVAL_MS, true, { signal }).catch(() => false)) {
      const poolIds = supervisors.flatMap(({ poolId }) => poolId ?? []);
      await renewLeases(db, poolIds)
        .then(() => releaseAbandonedJobs(db))
        .catch((error) => this.logger.warn({ error }, 'Worker lease maintenance failed'));
    }
  }

  /** A job that has used all its attempts stays in the queue, and its payload can hold a mail. */
  private async deleteFailedJobs(): Promise<void> {
    await this.database.db.execute(sql`
      select from graphile_worker.complete_jobs(
        array(select id from graphile_worker.jobs where attempts >= max_attempts))`);
  }
}
