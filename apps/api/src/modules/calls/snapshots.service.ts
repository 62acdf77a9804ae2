import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { and, eq, gt, gte, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import type { HardwareActor } from '../../common/access/actor';
import { Database, type Transaction } from '../../common/database/database';
import { requireFound } from '../../common/errors/problem-error';
import { EventBus } from '../../common/events/event-bus';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { type FileOwnerType, type FileReader, FilesService } from '../files/files.service';
import { UploadsService } from '../files/uploads.service';
import { buildResidencyFilter } from '../residents/residency-filter';
import { CallAnnouncer } from './call-announcer';
import { findCall, getCall } from './call-queries';
import { calls } from './calls.tables';

const RETENTION_DAYS = 30;

/** Stores one picture of the caller for each call, for the household and the estate's managers. */
@Injectable()
export class SnapshotsService {
  private readonly callFiles: FileOwnerType;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly uploads: UploadsService,
    private readonly announcer: CallAnnouncer,
    files: FilesService,
    jobQueue: JobQueue,
    eventBus: EventBus,
  ) {
    this.callFiles = files.defineOwnerType('call', (reader, id) => this.canRead(reader, id));
    jobQueue.scheduleJob('calls:release-snapshots', '3 * * * *', () =>
      database.runTransaction((tx) =>
        this.releaseSnapshots(tx, lte(calls.startedAt, this.getRetentionCutoff())),
      ),
    );
    // These show the resident's visitors, and retention alone would end after the purge's deadline.
    eventBus.subscribe('resident.purging', (tx, { residentId }) =>
      this.releaseSnapshots(
        tx,
        buildResidencyFilter(residentId, { unitId: calls.unitId, at: calls.startedAt }),
      ),
    );
  }

  /** The first snapshot of a call is final. */
  async storeSnapshot(
    panel: Pick<HardwareActor, 'id' | 'estateId'>,
    callId: string,
    content: Buffer,
  ): Promise<void> {
    const call = await findCall(
      this.database.db,
      eq(calls.id, callId),
      eq(calls.panelId, panel.id),
    );
    if (requireFound(call, 'Call').snapshotId) return;
    const { id: snapshotId } = await this.uploads.storePhoto(panel, content);
    await this.database.runTransaction(async (tx) => {
      const { rowCount } = await tx
        .update(calls)
        .set({ snapshotId })
        .where(and(eq(calls.id, callId), isNull(calls.snapshotId)));
      if (rowCount === 0) return;
      await this.callFiles.shareFiles(tx, callId, [snapshotId]);
      const updatedCall = await getCall(tx, callId);
      if (updatedCall.endedAt) this.announcer.announceUpdate(tx, updatedCall);
    });
  }

  private getRetentionCutoff(): Date {
    return subDays(this.clock.now(), RETENTION_DAYS);
  }

  private async canRead(reader: FileReader, callId: string): Promise<boolean> {
    const conditions = [eq(calls.id, callId), gt(calls.startedAt, this.getRetentionCutoff())];
    if (reader.kind === 'resident' && reader.status === 'approved' && reader.unitJoinedAt) {
      conditions.push(eq(calls.unitId, reader.unitId), gte(calls.startedAt, reader.unitJoinedAt));
    } else if (reader.kind !== 'manager') return false;
    return (await this.database.db.$count(calls, and(...conditions))) > 0;
  }

  private async releaseSnapshots(tx: Transaction, callFilter: SQL): Promise<void> {
    const rows = await tx
      .update(calls)
      .set({ snapshotId: null })
      .where(and(isNotNull(calls.snapshotId), callFilter))
      .returning({ id: calls.id });
    await this.callFiles.detachFiles(
      tx,
      rows.map(({ id }) => id),
    );
  }
}
