import { Injectable } from '@nestjs/common';
import { and, lt, ne } from 'drizzle-orm';
import { getLogCutoff } from '../../common/audit/log-retention';
import { Database } from '../../common/database/database';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { staffAccounts } from './staff.tables';

/** A removed account keeps its name for as long as the logs that show it. */
@Injectable()
export class StaffRetention {
  constructor({ db }: Database, clock: Clock, jobQueue: JobQueue) {
    jobQueue.scheduleJob('staff:anonymize-removed', '23 19 * * *', () =>
      db
        .update(staffAccounts)
        .set({ name: 'Former staff member', email: '' })
        .where(
          and(lt(staffAccounts.removedAt, getLogCutoff(clock.now())), ne(staffAccounts.email, '')),
        ),
    );
  }
}
