import { Injectable } from '@nestjs/common';
import { subMonths } from 'date-fns';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { residents } from '../residents/residents.tables';
import { legacyAccounts } from './imports.tables';

const UNUSED_RECORD_MONTHS = 12;

@Injectable()
export class LegacyRetention {
  constructor({ db }: Database, clock: Clock, eventBus: EventBus, jobQueue: JobQueue) {
    // The id stays used, so that a second import cannot bring the resident's data back.
    eventBus.subscribe('resident.purging', (tx, { residentId }) => {
      const mobile = tx
        .select({ mobile: residents.mobile })
        .from(residents)
        .where(eq(residents.id, residentId));
      return tx
        .update(legacyAccounts)
        .set({ name: null, mobile: null, usedAt: clock.now() })
        .where(eq(legacyAccounts.mobile, mobile));
    });
    jobQueue.scheduleJob('imports:delete-unused-accounts', '29 19 * * *', () =>
      db
        .delete(legacyAccounts)
        .where(
          and(
            isNull(legacyAccounts.usedAt),
            lt(legacyAccounts.importedAt, subMonths(clock.now(), UNUSED_RECORD_MONTHS)),
          ),
        ),
    );
  }
}
