import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  type RunnerOptions,
  run,
  type WorkerEvents,
  Logger as WorkerLogger,
} from 'graphile-worker';
import type { Logger } from '../../ports';

const WORKER_CONCURRENCY = 8;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 500;
const RESULT_STORAGE_TIMEOUT_MS = 2000;

/** Runs one graphile-worker pool, and replaces it whenever a database failure ends it. */
export class WorkerSupervisor {
  /** The `locked_by` value of the running pool's jobs. */
  poolId: string | null = null;

  constructor(
    private readonly options: Pick<RunnerOptions, 'pgPool' | 'taskList' | 'parsedCronItems'>,
    private readonly logger: Logger,
  ) {}

  /** Resolves when `signal` has aborted and the running jobs have finished. */
  async runWorkers(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await this.runPool(signal).catch((error) =>
        this.logger.warn({ error }, 'Worker pool failed'),
      );
      this.poolId = null;
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => {});
    }
  }

  private async runPool(signal: AbortSignal): Promise<void> {
    const events = new EventEmitter() as WorkerEvents;
    events.once('pool:create', ({ workerPool }) => {
      this.poolId = workerPool.id;
    });
    const workerExits: Promise<void>[] = [];
    events.on('worker:create', ({ worker }) => workerExits.push(worker.promise));
    const runner = await run({
      ...this.options,
      events,
      concurrency: WORKER_CONCURRENCY,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // With batching, a failure to store a job's result ends the pool, and so frees the job.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level, message, meta) => {
        if (level === 'error' && !meta?.failure) {
          this.logger.warn({ source: 'graphile-worker' }, message);
        }
      }),
    });
    // `stop` rejects when the runner is stopping already.
    const stopRunner = (): void => void runner.stop().catch(() => {});
    // A fetch whose response was lost has locked a job, which only the end of the lease frees.
    events.once('worker:getJob:error', () => setTimeout(stopRunner, POLL_INTERVAL_MS / 2));
    signal.addEventListener('abort', stopRunner);
    if (signal.aborted) stopRunner();
    await Promise.allSettled(workerExits);
    signal.removeEventListener('abort', stopRunner);
    stopRunner();
    // After a failure to store a result, the runner miscounts its pending writes and never settles.
    await Promise.race([runner.promise, sleep(RESULT_STORAGE_TIMEOUT_MS, null, { ref: false })]);
  }
}
