import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, desc, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { AuditLog } from '../../../common/audit/audit-log';
import { Database, type Transaction } from '../../../common/database/database';
import { Clock } from '../../../ports';
import { getRestriction } from '../access/viewer';
import { listLinkedMemberIds, lockMember, type MemberKeys } from '../members/member-lookup';
import { members } from '../members/members.tables';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { Notifier } from '../notifications/notifier';
import { moderationActions, moderationCases } from './moderation.tables';

@Injectable()
export class RestrictionsService {
  constructor(
    private readonly database: Database,
    private readonly broadcaster: CommunityBroadcaster,
    private readonly notifier: Notifier,
    private readonly auditLog: AuditLog,
    private readonly clock: Clock,
  ) {}

  /** Sets a member's restriction to the longest one that is neither lifted nor undone. */
  async refreshRestriction(tx: Transaction, member: MemberKeys): Promise<void> {
    const memberIds = await listLinkedMemberIds(tx, member);
    const [longest] = await tx
      .select()
      .from(moderationActions)
      .where(this.buildActiveFilter(tx, memberIds))
      .orderBy(desc(moderationActions.restrictedUntil))
      .limit(1);
    await tx
      .update(members)
      .set({
        restrictedUntil: longest?.restrictedUntil ?? null,
        restrictionRule: longest?.rule ?? null,
      })
      .where(inArray(members.id, memberIds));
    await this.broadcaster.publishToMembers(tx, memberIds, 'community.membership.changed');
  }

  liftRestriction(manager: StaffActor, memberId: string): Promise<void> {
    const now = this.clock.now();
    return this.database.runTransaction(async (tx) => {
      const member = await lockMember(tx, manager.estateId, memberId);
      if (!getRestriction({ member, now })) return;
      await tx
        .update(moderationActions)
        .set({ liftedAt: now })
        .where(this.buildActiveFilter(tx, await listLinkedMemberIds(tx, member)));
      await this.refreshRestriction(tx, member);
      await this.notifier.addNotifications(tx, [
        {
          id: randomUUID(),
          recipientId: memberId,
          type: 'restriction_lifted',
          targetType: 'member',
        },
      ]);
      await this.auditLog.recordAction(tx, manager, {
        action: 'community.restriction_lifted',
        description: 'Ended a Community posting pause',
        residentId: member.residentId ?? undefined,
      });
      this.broadcaster.publishQueueChange(tx, manager.estateId);
    });
  }

  private buildActiveFilter(tx: Transaction, memberIds: string[]): SQL | undefined {
    const caseIds = tx
      .select({ id: moderationCases.id })
      .from(moderationCases)
      .where(inArray(moderationCases.authorId, memberIds));
    return and(
      inArray(moderationActions.caseId, caseIds),
      gt(moderationActions.restrictedUntil, this.clock.now()),
      isNull(moderationActions.liftedAt),
      isNull(moderationActions.undoneAt),
    );
  }
}
