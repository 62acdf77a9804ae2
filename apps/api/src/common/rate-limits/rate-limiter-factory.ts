import { Injectable } from '@nestjs/common';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Config } from '../../config';
import { Keyring } from '../crypto/keyring';
import { Database } from '../database/database';
import { ProblemError } from '../errors/problem-error';
import { JobQueue } from '../jobs/job-queue';
import { rateLimits } from './rate-limits.tables';

interface RateLimit {
  name: string;
  limit: number;
  windowSeconds: number;
  /** `memory` counts per process, for flood protection on a hot path. Defaults to `database`. */
  store?: 'database' | 'memory';
}

export interface RateLimiter {
  /** Counts one use of `key`, or throws `rate_limited`. Call it outside a transaction. */
  consume(key: string): Promise<void>;
  /** Takes one counted use of `key` back. */
  refund(key: string): Promise<void>;
}

@Injectable()
export class RateLimiterFactory {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly keyring: Keyring,
    jobQueue: JobQueue,
  ) {
    // rate-limiter-flexible reads the system time, not Clock.
    jobQueue.scheduleJob('rate-limits:delete-expired', '7 * * * *', async () => {
      await database.db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    });
  }

  createLimiter({ name, limit, windowSeconds, store = 'database' }: RateLimit): RateLimiter {
    const points = limit * this.config.rateLimitMultiplier;
    const options = { keyPrefix: name, points, duration: windowSeconds };
    const limiter =
      store === 'memory'
        ? new RateLimiterMemory(options)
        : new RateLimiterPostgres({
            ...options,
            storeClient: this.database.pool,
            storeType: 'pool',
            tableName: getTableName(rateLimits),
            tableCreated: true,
            clearExpiredByTimeout: false,
          });
    // A key can be a mobile number, an email or an address, so the database gets its hash.
    const getStoredKey = (key: string): string =>
      store === 'memory' ? key : this.keyring.hashValue('rate-limit', key);
    return {
      async consume(key) {
        try {
          await limiter.consume(getStoredKey(key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          throw new ProblemError(
            'rate_limited',
            `${name} allows ${points} per ${windowSeconds} s`,
            {
              limit: points,
              retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
            },
          );
        }
      },
      async refund(key) {
        await limiter.reward(getStoredKey(key));
      },
    };
  }
}
