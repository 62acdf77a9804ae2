import { Injectable } from '@nestjs/common';
import { toEstateTime } from '@serambi/contracts/common';
import { DAILY_LIMITS, type DailyLimitName } from '@serambi/contracts/community';
import { addDays, differenceInSeconds, startOfDay } from 'date-fns';
import { lte, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { ProblemError } from '../../../common/errors/problem-error';
import { JobQueue } from '../../../common/jobs/job-queue';
import { Config } from '../../../config';
import { Clock } from '../../../ports';
import { quotaUsages } from './quotas.tables';

export interface Quota {
  key: string;
  limit: number;
  /** The end of a window that starts now. Defaults to midnight in Singapore. */
  resetsAt?: Date;
}

function getNextMidnight(now: Date): Date {
  return new Date(startOfDay(addDays(toEstateTime(now), 1)));
}

/** Counts inside the caller's transaction, so that a refused or repeated request uses nothing up. */
@Injectable()
export class QuotasService {
  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    { db }: Database,
    jobQueue: JobQueue,
  ) {
    jobQueue.scheduleJob('community:delete-expired-quotas', '20 19 * * *', () =>
      db.delete(quotaUsages).where(lte(quotaUsages.resetsAt, clock.now())),
    );
  }

  /** Counts one use, and returns whether it is within the limit. */
  async consumeQuota(tx: Transaction, memberId: string, quota: Quota): Promise<boolean> {
    const now = this.clock.now();
    const hasReset = lte(quotaUsages.resetsAt, now);
    const { useCount } = getOnlyRow(
      await tx
        .insert(quotaUsages)
        .values({
          memberId,
          key: quota.key,
          useCount: 1,
          resetsAt: quota.resetsAt ?? getNextMidnight(now),
        })
        .onConflictDoUpdate({
          target: [quotaUsages.memberId, quotaUsages.key],
          set: {
            useCount: sql`case when ${hasReset} then 1 else ${quotaUsages.useCount} + 1 end`,
            resetsAt: sql`case when ${hasReset} then excluded.resets_at else ${quotaUsages.resetsAt} end`,
          },
        })
        .returning(),
    );
    return useCount <= quota.limit;
  }

  async consumeDailyLimit(tx: Transaction, memberId: string, name: DailyLimitName): Promise<void> {
    const limit = DAILY_LIMITS[name] * this.config.rateLimitMultiplier;
    if (await this.consumeQuota(tx, memberId, { key: name, limit })) return;
    const now = this.clock.now();
    throw new ProblemError(`daily_${name}_limit`, `A member can create ${limit} ${name}s a day`, {
      limit,
      retryAfterSeconds: differenceInSeconds(getNextMidnight(now), now, { roundingMethod: 'ceil' }),
    });
  }
}
