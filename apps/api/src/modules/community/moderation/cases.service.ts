import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns';
import { and, eq, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { requireFound } from '../../../common/errors/problem-error';
import { JobQueue } from '../../../common/jobs/job-queue';
import { Clock } from '../../../ports';
import { type FileOwnerType, FilesService } from '../../files/files.service';
import type { ContentRow } from '../contents/contents.tables';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { type CaseRow, moderationCases, type ReportRow, reports } from './moderation.tables';
import { ModerationMailer } from './moderation-mailer';
import { captureSnapshots } from './snapshots';

const CASE_RETENTION_DAYS = 365;
/** Leaves the daily job time to finish within 30 days. */
const RETENTION_DAYS_AFTER_LEAVING = 28;

type CaseTarget = Pick<CaseRow, 'id' | 'estateId' | 'targetType' | 'authorId'>;

type NewReport = Partial<
  Pick<ReportRow, 'reporterId' | 'unitId' | 'reason' | 'note' | 'isUrgent' | 'heldTerm'>
>;

/** Stores cases with their reports and snapshots. A case is open while a report is pending. */
@Injectable()
export class CasesService {
  private readonly snapshotPhotos: FileOwnerType;

  constructor(
    private readonly broadcaster: CommunityBroadcaster,
    private readonly mailer: ModerationMailer,
    private readonly clock: Clock,
    database: Database,
    files: FilesService,
    jobQueue: JobQueue,
  ) {
    this.snapshotPhotos = files.defineOwnerType(
      'community_case',
      async (reader) => reader.kind === 'manager',
    );
    jobQueue.scheduleJob('community:purge-cases', '25 19 * * *', () =>
      database.runTransaction((tx) =>
        this.deleteCases(tx, lte(moderationCases.purgeAt, clock.now())),
      ),
    );
  }

  async addReport(tx: Transaction, target: CaseTarget, report: NewReport): Promise<void> {
    const now = this.clock.now();
    const purgeAt = addDays(now, CASE_RETENTION_DAYS);
    const { isUrgent: wasUrgent } = getOnlyRow(
      await tx
        .insert(moderationCases)
        .values({ ...target, purgeAt })
        .onConflictDoUpdate({ target: moderationCases.id, set: { purgeAt } })
        .returning(),
    );
    const snapshot = requireFound(
      (await captureSnapshots(tx, [target.id])).get(target.id),
      target.targetType,
    );
    await tx.insert(reports).values({ ...report, caseId: target.id, snapshot, createdAt: now });
    await this.snapshotPhotos.shareFiles(
      tx,
      target.id,
      snapshot.photos.map(({ id }) => id),
    );
    await this.refreshCase(tx, target.id);
    if (report.isUrgent && !wasUrgent) await this.mailer.sendUrgentAlert(tx, target.estateId);
  }

  /** Adds the word filter's report, if it holds the text of `content`. */
  async reportHeldTerm(
    tx: Transaction,
    { id, estateId, kind, authorId, heldTerm }: ContentRow,
  ): Promise<void> {
    if (heldTerm)
      await this.addReport(tx, { id, estateId, authorId, targetType: kind }, { heldTerm });
  }

  /** Withdraws the word filter's pending report about text that its author replaced or deleted. */
  async withdrawHeldTerm(tx: Transaction, caseId: string): Promise<void> {
    const { rowCount } = await tx
      .delete(reports)
      .where(
        and(eq(reports.caseId, caseId), isNotNull(reports.heldTerm), isNull(reports.actionId)),
      );
    if (!rowCount) return;
    await this.refreshCase(tx, caseId);
    if ((await tx.$count(reports, eq(reports.caseId, caseId))) === 0) {
      await this.deleteCases(tx, eq(moderationCases.id, caseId));
    }
  }

  /** Opens or closes a case according to its pending reports. */
  async refreshCase(tx: Transaction, caseId: string): Promise<void> {
    const pendingReports = await tx
      .select({ isUrgent: reports.isUrgent })
      .from(reports)
      .where(and(eq(reports.caseId, caseId), isNull(reports.actionId)));
    const state =
      pendingReports.length > 0
        ? { openedAt: sql`coalesce(${moderationCases.openedAt}, ${this.clock.now()})` }
        : { openedAt: null, escalatedAt: null };
    const { estateId } = getOnlyRow(
      await tx
        .update(moderationCases)
        .set({ ...state, isUrgent: pendingReports.some((report) => report.isUrgent) })
        .where(eq(moderationCases.id, caseId))
        .returning(),
    );
    this.broadcaster.publishQueueChange(tx, estateId);
  }

  /** Managers can still decide the cases of a member who has left, for a limited time. */
  async shortenRetention(tx: Transaction, authorId: string): Promise<void> {
    const purgeAt = addDays(this.clock.now(), RETENTION_DAYS_AFTER_LEAVING);
    await tx
      .update(moderationCases)
      .set({ purgeAt: sql`least(${moderationCases.purgeAt}, ${purgeAt})` })
      .where(eq(moderationCases.authorId, authorId));
  }

  /** Deletes the cases about a member, and makes their reports about others anonymous. */
  async purgeMember(tx: Transaction, memberId: string): Promise<void> {
    await this.deleteCases(tx, eq(moderationCases.authorId, memberId));
    await tx
      .update(reports)
      .set({ reporterId: null, unitId: null, note: '' })
      .where(eq(reports.reporterId, memberId));
  }

  private async deleteCases(tx: Transaction, filter: SQL): Promise<void> {
    const rows = await tx
      .delete(moderationCases)
      .where(filter)
      .returning({ id: moderationCases.id });
    await this.snapshotPhotos.detachFiles(
      tx,
      rows.map(({ id }) => id),
    );
  }
}
