import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { CommunityRule, ModerationNotice } from '@serambi/contracts/community';
import { and, eq, inArray, isNull, notExists } from 'drizzle-orm';
import type { Transaction } from '../../../common/database/database';
import { type ContentRow, contents } from '../contents/contents.tables';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { Notifier } from '../notifications/notifier';
import { recommendations } from '../providers/providers.tables';
import { type ReportRow, reports } from './moderation.tables';

const HIDING_HOUSEHOLD_COUNT = 3;

export function countReportingHouseholds(caseReports: ReportRow[]): number {
  return new Set(caseReports.flatMap((report) => report.unitId ?? [])).size;
}

function getModeration(content: ContentRow, pendingReports: ReportRow[]): ModerationNotice | null {
  if (content.isKept) return null;
  const isHidden =
    countReportingHouseholds(pendingReports) >= HIDING_HOUSEHOLD_COUNT ||
    pendingReports.some((report) => report.isUrgent);
  if (isHidden) return { status: 'hidden', rule: null, term: null };
  return content.heldTerm && { status: 'held', ...content.heldTerm };
}

/** Locks the recommendation that a comment made, unless it has a case of its own. */
async function lockDependentRecommendation(
  tx: Transaction,
  commentId: string,
): Promise<ContentRow | undefined> {
  const recommendationIds = tx
    .select({ id: recommendations.id })
    .from(recommendations)
    .where(eq(recommendations.commentId, commentId));
  const hasNoCase = notExists(tx.select().from(reports).where(eq(reports.caseId, contents.id)));
  const [recommendation] = await tx
    .select()
    .from(contents)
    .where(and(inArray(contents.id, recommendationIds), hasNoCase))
    .for('no key update');
  return recommendation;
}

/** Changes whether an existing item is published. The caller holds the item's lock. */
@Injectable()
export class ContentStatusService {
  constructor(
    private readonly broadcaster: CommunityBroadcaster,
    private readonly notifier: Notifier,
  ) {}

  /** Derives the status of an item that is not removed from its text and its pending reports. */
  async refreshStatus(tx: Transaction, content: ContentRow): Promise<void> {
    const pendingReports = await tx
      .select()
      .from(reports)
      .where(and(eq(reports.caseId, content.id), isNull(reports.actionId)));
    await this.setStatus(tx, content, getModeration(content, pendingReports));
  }

  async setKept(tx: Transaction, content: ContentRow, isKept: boolean): Promise<void> {
    await tx.update(contents).set({ isKept }).where(eq(contents.id, content.id));
    await this.refreshStatus(tx, { ...content, isKept });
  }

  removeContent(tx: Transaction, content: ContentRow, rule: CommunityRule): Promise<void> {
    return this.setStatus(tx, content, { status: 'removed', rule, term: null });
  }

  private async setStatus(
    tx: Transaction,
    content: ContentRow,
    moderation: ModerationNotice | null,
  ): Promise<void> {
    if (isDeepStrictEqual(moderation, content.moderation)) return;
    const wasPublished = content.moderation === null;
    if (wasPublished) await this.broadcaster.publishContentChange(tx, content);
    await tx.update(contents).set({ moderation }).where(eq(contents.id, content.id));
    if (!wasPublished) await this.broadcaster.publishContentChange(tx, content);
    if (moderation === null) await this.notifier.notifyOfContent(tx, content);
    if (moderation?.status === 'removed' || content.moderation?.status === 'removed') {
      const recommendation = await lockDependentRecommendation(tx, content.id);
      const removal = moderation?.status === 'removed' ? moderation : null;
      if (recommendation) await this.setStatus(tx, recommendation, removal);
    }
  }
}
