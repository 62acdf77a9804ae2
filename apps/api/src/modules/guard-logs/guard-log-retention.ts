import { Injectable } from '@nestjs/common';
import { VISITOR_RETENTION_DAYS } from '@serambi/contracts/passes';
import { subDays } from 'date-fns';
import { and, lte, ne } from 'drizzle-orm';
import { getLogCutoff } from '../../common/audit/log-retention';
import { Database } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { buildResidencyFilter } from '../residents/residency-filter';
import { guardLogs } from './guard-logs.tables';

@Injectable()
export class GuardLogRetention {
  constructor({ db }: Database, clock: Clock, jobQueue: JobQueue, eventBus: EventBus) {
    // Any note for the unit during the residency can name the resident or their visitors.
    eventBus.subscribe('resident.purging', (tx, { residentId }) =>
      tx.update(guardLogs).set({ note: '' }).where(buildResidencyFilter(residentId, guardLogs)),
    );
    jobQueue.scheduleJob('guard-logs:apply-retention', '29 19 * * *', async () => {
      const now = clock.now();
      await db.delete(guardLogs).where(lte(guardLogs.at, getLogCutoff(now)));
      // A note can hold a visitor's name or plate.
      await db
        .update(guardLogs)
        .set({ note: '' })
        .where(
          and(lte(guardLogs.at, subDays(now, VISITOR_RETENTION_DAYS)), ne(guardLogs.note, '')),
        );
    });
  }
}
