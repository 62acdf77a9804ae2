import { Injectable } from '@nestjs/common';
import { VISITOR_RETENTION_DAYS } from '@serambi/contracts/passes';
import { subDays } from 'date-fns';
import { and, desc, eq, gt, isNotNull, isNull, lte, notExists, type SQL } from 'drizzle-orm';
import { getLogCutoff } from '../../common/audit/log-retention';
import { Database, type Transaction } from '../../common/database/database';
import type { DomainEvents } from '../../common/events/domain-events';
import { EventBus } from '../../common/events/event-bus';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { PassPublisher } from './pass-publisher';
import { passFieldColumns } from './pass-views';
import { nextPassVersion, passes, passGroups } from './passes.tables';

@Injectable()
export class PassLifecycle {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly publisher: PassPublisher,
    eventBus: EventBus,
    jobQueue: JobQueue,
  ) {
    eventBus.subscribe('resident.deactivated', (tx, event) => this.revokePasses(tx, event));
    eventBus.subscribe('resident.purging', async (tx, { residentId }) => {
      await tx.delete(passes).where(eq(passes.createdBy, residentId));
      await tx.delete(passGroups).where(eq(passGroups.createdBy, residentId));
    });
    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) => {
      const rows = await tx
        .select({ ...passFieldColumns, partyTitle: passGroups.title, createdAt: passes.createdAt })
        .from(passes)
        .leftJoin(passGroups, eq(passGroups.id, passes.groupId))
        .where(eq(passes.createdBy, residentId))
        .orderBy(desc(passes.createdAt));
      addSection('passes', rows);
    });
    jobQueue.scheduleJob('passes:apply-retention', '23 19 * * *', () => this.applyRetention());
  }

  private async revokePasses(
    tx: Transaction,
    event: DomainEvents['resident.deactivated'],
  ): Promise<void> {
    const revokedAt = this.clock.now();
    const buildFilter = (table: typeof passes | typeof passGroups): SQL | undefined =>
      and(
        eq(table.unitId, event.unitId),
        eq(table.createdBy, event.residentId),
        isNull(table.revokedAt),
        gt(table.endsAt, revokedAt),
      );
    await tx.update(passGroups).set({ revokedAt }).where(buildFilter(passGroups));
    const { rowCount } = await tx
      .update(passes)
      .set({ revokedAt, version: nextPassVersion })
      .where(buildFilter(passes));
    if (rowCount) this.publisher.publishUpdate({ ...event, id: null, groupId: null }, tx);
  }

  private async applyRetention(): Promise<void> {
    const { db } = this.database;
    const now = this.clock.now();
    const visitorCutoff = subDays(now, VISITOR_RETENTION_DAYS);
    const hasNoGuest = (filter?: SQL): SQL =>
      notExists(
        db
          .select({ id: passes.id })
          .from(passes)
          .where(and(eq(passes.groupId, passGroups.id), filter)),
      );

    // Clearing the short code's hash frees the code, and marks the row as done.
    await db
      .update(passes)
      .set({ visitorName: null, plate: null, searchTerms: '', shortCodeHash: null })
      .where(and(lte(passes.closesAt, visitorCutoff), isNotNull(passes.shortCodeHash)));
    await db
      .update(passGroups)
      .set({ title: null })
      .where(and(isNotNull(passGroups.title), hasNoGuest(gt(passes.closesAt, visitorCutoff))));
    // An anonymous pass stays as long as the access events that link to it.
    await db.delete(passes).where(lte(passes.closesAt, getLogCutoff(now)));
    await db.delete(passGroups).where(hasNoGuest());
  }
}
