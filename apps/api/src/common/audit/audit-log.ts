import { Injectable } from '@nestjs/common';
import { eq, lt } from 'drizzle-orm';
import { Clock } from '../../ports';
import type { StaffActor } from '../access/actor';
import { Database, type Transaction } from '../database/database';
import { EventBus } from '../events/event-bus';
import { JobQueue } from '../jobs/job-queue';
import { auditEntries } from './audit.tables';
import { getLogCutoff } from './log-retention';

interface AuditedAction {
  /** A stable name such as `resident.approved`. */
  action: `${string}.${string}`;
  /** What the console shows, such as "Marked Main gate offline". It names no resident or visitor. */
  description: string;
  targetId?: string;
  /** The resident concerned. Their name is joined on reading, so that a purge leaves none. */
  residentId?: string;
}

@Injectable()
export class AuditLog {
  constructor(
    private readonly clock: Clock,
    { db }: Database,
    eventBus: EventBus,
    jobQueue: JobQueue,
  ) {
    jobQueue.scheduleJob('audit:delete-old-entries', '41 19 * * *', () =>
      db.delete(auditEntries).where(lt(auditEntries.at, getLogCutoff(clock.now()))),
    );
    eventBus.subscribe('resident.purging', (tx, { residentId }) =>
      tx
        .update(auditEntries)
        .set({ residentId: null, targetId: null })
        .where(eq(auditEntries.residentId, residentId)),
    );
  }

  async recordAction(tx: Transaction, staff: StaffActor, action: AuditedAction): Promise<void> {
    await tx
      .insert(auditEntries)
      .values({ ...action, estateId: staff.estateId, staffId: staff.id, at: this.clock.now() });
  }
}
