import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@serambi/contracts/common';
import type { DecideCaseInput, ModerationAction } from '@serambi/contracts/community';
import { addMilliseconds } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { AuditLog } from '../../../common/audit/audit-log';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { ProblemError, requireFound } from '../../../common/errors/problem-error';
import { Clock } from '../../../ports';
import { type ContentRow, contents } from '../contents/contents.tables';
import { lockMember } from '../members/member-lookup';
import { type MemberRow, members } from '../members/members.tables';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { notifications } from '../notifications/notifications.tables';
import { Notifier } from '../notifications/notifier';
import { ActionLogReader } from './action-log-reader';
import { CasesService } from './cases.service';
import { ContentStatusService } from './content-status.service';
import {
  type ActionRow,
  type CaseRow,
  moderationActions,
  moderationCases,
  reports,
} from './moderation.tables';
import { RestrictionsService } from './restrictions.service';

interface LockedCase extends CaseRow {
  /** Undefined for a member's profile, and for an item that its author deleted. */
  content: ContentRow | undefined;
  author: MemberRow;
}

/** Locks the target before its case, in the order that a report does. */
async function lockCase(tx: Transaction, estateId: string, caseId: string): Promise<LockedCase> {
  const selectCase = () =>
    tx
      .select()
      .from(moderationCases)
      .where(and(eq(moderationCases.id, caseId), eq(moderationCases.estateId, estateId)));
  const { authorId } = requireFound((await selectCase())[0], 'Case');
  const [content] = await tx
    .select()
    .from(contents)
    .where(eq(contents.id, caseId))
    .for('no key update');
  const author = await lockMember(tx, estateId, authorId);
  return {
    ...requireFound((await selectCase().for('no key update'))[0], 'Case'),
    content,
    author,
  };
}

@Injectable()
export class DecisionsService {
  constructor(
    private readonly database: Database,
    private readonly cases: CasesService,
    private readonly contentStatus: ContentStatusService,
    private readonly restrictions: RestrictionsService,
    private readonly actionLog: ActionLogReader,
    private readonly notifier: Notifier,
    private readonly broadcaster: CommunityBroadcaster,
    private readonly auditLog: AuditLog,
    private readonly clock: Clock,
  ) {}

  async decideCase(
    manager: StaffActor,
    caseId: string,
    input: DecideCaseInput,
  ): Promise<ModerationAction> {
    const now = this.clock.now();
    const removal = input.decision === 'remove' ? input : null;
    const actionId = await this.database.runTransaction(async (tx) => {
      const target = await lockCase(tx, manager.estateId, caseId);
      if (!target.openedAt)
        throw new ProblemError('case_already_decided', `Case ${caseId} is closed`);
      const action = getOnlyRow(
        await tx
          .insert(moderationActions)
          .values({
            caseId,
            staffId: manager.id,
            decision: input.decision,
            rule: removal?.rule,
            restrictedUntil:
              removal?.restrictionDays && addMilliseconds(now, removal.restrictionDays * DAY_MS),
            wasKept: target.content?.isKept ?? false,
            createdAt: now,
          })
          .returning(),
      );
      await tx
        .update(reports)
        .set({ actionId: action.id })
        .where(and(eq(reports.caseId, caseId), isNull(reports.actionId)));
      await this.applyDecision(tx, target, action);
      await this.notifyAuthor(tx, target, action);
      await this.finishAction(tx, manager, target, action.id, removal ? 'Removed' : 'Kept');
      return action.id;
    });
    return this.actionLog.getAction(manager, actionId);
  }

  /** Returns the case to the queue as it was before its latest decision. */
  async undoAction(manager: StaffActor, actionId: string): Promise<ModerationAction> {
    await this.database.runTransaction(async (tx) => {
      const isAction = eq(moderationActions.id, actionId);
      const action = requireFound(
        (await tx.select().from(moderationActions).where(isAction))[0],
        'Case',
      );
      const target = await lockCase(tx, manager.estateId, action.caseId);
      if (target.lastActionId !== action.id) {
        throw new ProblemError('action_not_undoable', `Action ${actionId} is undone or superseded`);
      }
      await tx.update(moderationActions).set({ undoneAt: this.clock.now() }).where(isAction);
      await tx.update(reports).set({ actionId: null }).where(eq(reports.actionId, actionId));
      // An edit since the decision has cleared `isKept`, and no manager has read that text.
      const isKept = action.wasKept && target.content?.isKept === true;
      if (target.content) await this.contentStatus.setKept(tx, target.content, isKept);
      else if (action.rule) await this.setProfileRemoved(tx, target, false);
      await tx.delete(notifications).where(eq(notifications.id, actionId));
      await this.broadcaster.publishToMembers(
        tx,
        [target.authorId],
        'community.notifications.changed',
      );
      await this.finishAction(tx, manager, target, null, 'Reopened');
    });
    return this.actionLog.getAction(manager, actionId);
  }

  private async applyDecision(
    tx: Transaction,
    target: LockedCase,
    { rule }: ActionRow,
  ): Promise<void> {
    if (target.content && rule) await this.contentStatus.removeContent(tx, target.content, rule);
    else if (target.content) await this.contentStatus.setKept(tx, target.content, true);
    else if (rule) await this.setProfileRemoved(tx, target, true);
  }

  private async setProfileRemoved(
    tx: Transaction,
    target: LockedCase,
    isProfileRemoved: boolean,
  ): Promise<void> {
    if (target.targetType !== 'member') return;
    await tx.update(members).set({ isProfileRemoved }).where(eq(members.id, target.id));
  }

  /** An author whose item stayed visible is not told that it was reported and kept. */
  private async notifyAuthor(
    tx: Transaction,
    target: LockedCase,
    action: ActionRow,
  ): Promise<void> {
    if (action.decision === 'keep' && !target.content?.moderation) return;
    await this.notifier.addNotifications(tx, [
      {
        id: action.id,
        recipientId: target.authorId,
        type: action.decision === 'keep' ? 'content_approved' : 'content_removed',
        targetType: target.targetType,
        contentId: target.content?.id,
        rule: action.rule,
        restrictedUntil: action.restrictedUntil,
      },
    ]);
  }

  private async finishAction(
    tx: Transaction,
    manager: StaffActor,
    target: LockedCase,
    lastActionId: string | null,
    outcome: 'Kept' | 'Removed' | 'Reopened',
  ): Promise<void> {
    await tx.update(moderationCases).set({ lastActionId }).where(eq(moderationCases.id, target.id));
    await this.cases.refreshCase(tx, target.id);
    if (outcome !== 'Kept') await this.restrictions.refreshRestriction(tx, target.author);
    const subject = `a Community ${target.targetType === 'member' ? 'profile' : target.targetType}`;
    await this.auditLog.recordAction(tx, manager, {
      action: `community.${outcome.toLowerCase()}`,
      description:
        outcome === 'Reopened' ? `Undid a decision about ${subject}` : `${outcome} ${subject}`,
      targetId: target.id,
      residentId: target.author.residentId ?? undefined,
    });
  }
}
