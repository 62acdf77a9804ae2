import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { and, eq, lte, notExists, type SQL } from 'drizzle-orm';
import { Database, type Transaction } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { type Job, JobQueue } from '../../common/jobs/job-queue';
import { Clock, FileStore } from '../../ports';
import { fileReferences, files } from './files.tables';
import { getStorageKey } from './storage-key';

const UNATTACHED_LIFETIME_HOURS = 24;

/** Deletes files that nothing refers to, and everything that a purged resident uploaded. */
@Injectable()
export class FileCleanup {
  private readonly deleteContentJob: Job<{ fileIds: string[] }>;

  constructor(
    database: Database,
    fileStore: FileStore,
    clock: Clock,
    jobQueue: JobQueue,
    eventBus: EventBus,
  ) {
    this.deleteContentJob = jobQueue.defineJob('files:delete-content', async ({ fileIds }) => {
      for (const fileId of fileIds) {
        await fileStore.deleteFile(getStorageKey(fileId, 'full'));
        await fileStore.deleteFile(getStorageKey(fileId, 'thumbnail'));
      }
    });
    jobQueue.scheduleJob('files:delete-unattached', '13 * * * *', () =>
      database.runTransaction((tx) =>
        this.deleteFiles(tx, [
          lte(files.createdAt, subHours(clock.now(), UNATTACHED_LIFETIME_HOURS)),
          notExists(tx.select().from(fileReferences).where(eq(fileReferences.fileId, files.id))),
        ]),
      ),
    );
    eventBus.subscribe('resident.purging', (tx, { residentId }) =>
      this.deleteFiles(tx, [eq(files.uploaderId, residentId)]),
    );
  }

  private async deleteFiles(tx: Transaction, conditions: [SQL, ...SQL[]]): Promise<void> {
    const rows = await tx
      .delete(files)
      .where(and(...conditions))
      .returning({ id: files.id });
    if (rows.length > 0)
      await this.deleteContentJob.enqueue(tx, { fileIds: rows.map(({ id }) => id) });
  }
}
