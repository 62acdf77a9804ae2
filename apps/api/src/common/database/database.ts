import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { Config } from '../../config';
import { Logger } from '../../ports';
import { createPool } from './create-pool';

/** Runs statements: `Database.db`, or a transaction. */
export type Executor = NodePgDatabase;

export type Transaction = Executor & {
  /** Defers `callback`, such as a socket event, until the transaction has committed. */
  afterCommit(callback: () => void): void;
  /** The executor of the pooled connection that the transaction runs on. */
  connection: Executor;
};

/** Builds a statement once for the pool, and once for each connection that runs transactions. */
export function defineStatement<Statement>(
  buildStatement: (executor: Executor) => Statement,
): (executor: Executor | Transaction) => Statement {
  const statements = new WeakMap<Executor, Statement>();
  return (executor) => {
    const key = 'connection' in executor ? executor.connection : executor;
    const statement = statements.get(key) ?? buildStatement(key);
    statements.set(key, statement);
    return statement;
  };
}

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly db: Executor;
  private readonly executorsByClient = new WeakMap<pg.PoolClient, Executor>();

  constructor(config: Config, logger: Logger) {
    this.pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
    this.db = drizzle(this.pool, DRIZZLE_OPTIONS);
  }

  /** Inside `work`, use only `tx`: waiting for a second pooled connection can deadlock. */
  async runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const callbacks: (() => void)[] = [];
    const afterCommit = (callback: () => void): void => {
      callbacks.push(callback);
    };
    // Given the pool, Drizzle never releases a connection on which BEGIN failed.
    const client = await this.pool.connect();
    const connection = this.getExecutor(client);
    const result = await connection
      .transaction((tx) => work(Object.assign(tx, { afterCommit, connection })))
      .finally(() => client.release());
    for (const callback of callbacks) callback();
    return result;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private getExecutor(client: pg.PoolClient): Executor {
    const executor = this.executorsByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    this.executorsByClient.set(client, executor);
    return executor;
  }
}
