import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import { getLogCutoff } from '../../common/audit/log-retention';
import { Database } from '../../common/database/database';
import { type Job, JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { ResidenciesService } from '../residents/residencies.service';
import { residents } from '../residents/residents.tables';
import { deletionRequests } from './privacy.tables';

/** Two days short of the promised 30, which leaves time for retries. */
export const PURGE_DELAY_DAYS = 28;
const ENDED_APPLICATION_DAYS = 90;

/** Purges residents who requested deletion, and those who were rejected or moved out long ago. */
@Injectable()
export class ResidentPurge {
  private readonly purgeJob: Job<{ residentId: string }>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly residencies: ResidenciesService,
    jobQueue: JobQueue,
  ) {
    this.purgeJob = jobQueue.defineJob('privacy:purge-resident', ({ residentId }) =>
      this.purgeResident(residentId),
    );
    jobQueue.scheduleJob('privacy:enqueue-purges', '17 * * * *', () => this.enqueueDuePurges());
  }

  /** One job for each resident, so that a failure delays nobody else's purge. */
  private async enqueueDuePurges(): Promise<void> {
    const { db } = this.database;
    const now = this.clock.now();
    const isPastRetention = or(
      // A former resident stays as long as the door log that names them.
      lte(residents.endedAt, getLogCutoff(now)),
      and(
        isNull(residents.unitJoinedAt),
        lte(residents.endedAt, subDays(now, ENDED_APPLICATION_DAYS)),
      ),
    );
    const requestedAccountIds = db
      .select({ accountId: residents.accountId })
      .from(deletionRequests)
      .innerJoin(residents, eq(residents.id, deletionRequests.residentId))
      // Purging the requesting row completes the request, so the account's other rows go with it.
      .where(
        or(lte(deletionRequests.requestedAt, subDays(now, PURGE_DELAY_DAYS)), isPastRetention),
      );
    const rows = await db
      .select({ residentId: residents.id })
      .from(residents)
      .where(or(inArray(residents.accountId, requestedAccountIds), isPastRetention));
    for (const row of rows)
      await this.purgeJob.enqueue(db, row, { jobKey: `purge:${row.residentId}` });
  }

  private purgeResident(residentId: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      await tx
        .update(deletionRequests)
        .set({ completedAt: this.clock.now() })
        .where(eq(deletionRequests.residentId, residentId));
      await this.residencies.purgeResident(tx, residentId);
    });
  }
}
