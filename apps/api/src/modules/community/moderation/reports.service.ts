import { Injectable } from '@nestjs/common';
import type { CreateReportInput, ReportReason } from '@serambi/contracts/community';
import { and, count, eq, isNull } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { createFieldError, ProblemError } from '../../../common/errors/problem-error';
import type { Viewer } from '../access/viewer';
import { lockVisibleContent } from '../contents/content-lookup';
import { lockMember } from '../members/member-lookup';
import type { MemberRow } from '../members/members.tables';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { QuotasService } from '../quotas/quotas.service';
import { CasesService } from './cases.service';
import { ContentStatusService } from './content-status.service';
import { moderationActions, reports } from './moderation.tables';

const URGENT_REASONS: ReportReason[] = ['doxxing', 'threat'];
const MAX_DISMISSED_URGENT_REPORTS = 2;

/** A report about a former member would extend the retention of their case. */
async function lockCurrentMember(
  tx: Transaction,
  estateId: string,
  memberId: string,
): Promise<MemberRow> {
  const member = await lockMember(tx, estateId, memberId);
  if (member.status !== 'active') throw new ProblemError('not_found', 'Member not found');
  return member;
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly cases: CasesService,
    private readonly contentStatus: ContentStatusService,
    private readonly quotas: QuotasService,
    private readonly broadcaster: CommunityBroadcaster,
  ) {}

  /** Reporting again changes nothing. A member can be reported across a block. */
  async createReport(
    viewer: Viewer,
    { targetType, targetId, reason, note }: CreateReportInput,
  ): Promise<void> {
    const { memberId: reporterId, estateId, unitId } = viewer;
    if (targetType !== 'member' && viewer.reportedIds.includes(targetId)) return;
    await this.database.runTransaction(async (tx) => {
      const content =
        targetType === 'member' ? null : await lockVisibleContent(tx, viewer, targetType, targetId);
      const { id } = content ?? (await lockCurrentMember(tx, estateId, targetId));
      const authorId = content?.authorId ?? id;
      if (authorId === reporterId) throw createFieldError('targetId', 'invalid');
      const isOwnPending = and(
        eq(reports.caseId, id),
        eq(reports.reporterId, reporterId),
        isNull(reports.actionId),
      );
      if ((await tx.$count(reports, isOwnPending)) > 0) return;

      await this.quotas.consumeDailyLimit(tx, reporterId, 'report');
      const isUrgent =
        URGENT_REASONS.includes(reason) && (await this.canReportUrgently(tx, reporterId));
      await this.cases.addReport(
        tx,
        { id, estateId, targetType, authorId },
        { reporterId, unitId, reason, note, isUrgent },
      );
      if (content) await this.contentStatus.refreshStatus(tx, content);
      this.broadcaster.publishToResidents(tx, [viewer], 'community.notifications.changed', {});
    });
  }

  private async canReportUrgently(tx: Transaction, reporterId: string): Promise<boolean> {
    const { dismissedCount } = getOnlyRow(
      await tx
        .select({ dismissedCount: count() })
        .from(reports)
        .innerJoin(moderationActions, eq(moderationActions.id, reports.actionId))
        .where(
          and(
            eq(reports.reporterId, reporterId),
            reports.isUrgent,
            eq(moderationActions.decision, 'keep'),
          ),
        ),
    );
    return dismissedCount < MAX_DISMISSED_URGENT_REPORTS;
  }
}
