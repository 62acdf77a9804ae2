import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt } from 'drizzle-orm';
import { getLogCutoff } from '../../common/audit/log-retention';
import { Database } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { estates } from '../estates/estates.tables';
import { accessEvents } from './access-events.tables';
import { doors } from './doors.tables';

/** Exports, anonymises and expires access events. */
@Injectable()
export class AccessEventLifecycle {
  constructor({ db }: Database, clock: Clock, eventBus: EventBus, jobQueue: JobQueue) {
    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) => {
      const { at, method, result, reason } = accessEvents;
      const rows = await tx
        .select({ at, door: doors.name, method, result, reason })
        .from(accessEvents)
        .leftJoin(doors, eq(doors.id, accessEvents.doorId))
        .where(eq(accessEvents.residentId, residentId))
        .orderBy(desc(at));
      addSection('doorOpenings', rows);
    });

    eventBus.subscribe('resident.purging', (tx, { residentId }) =>
      tx
        .update(accessEvents)
        .set({ residentId: null })
        .where(eq(accessEvents.residentId, residentId)),
    );

    jobQueue.scheduleJob('doors:delete-old-events', '20 19 * * *', async () => {
      const cutoff = getLogCutoff(clock.now());
      // The time index starts with the estate.
      for (const { id } of await db.select({ id: estates.id }).from(estates)) {
        await db
          .delete(accessEvents)
          .where(and(eq(accessEvents.estateId, id), lt(accessEvents.at, cutoff)));
      }
    });
  }
}
