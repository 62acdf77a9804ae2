import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { createBatchLookup } from '../../../common/database/query-helpers';
import { Clock } from '../../../ports';
import { members } from '../members/members.tables';
import type { Viewer } from './viewer';
import { EACH_MEMBER } from './visibility';

@Injectable()
export class ViewerLookup {
  private readonly findMember: (
    residentId: string,
  ) => Promise<Pick<Viewer, 'member' | 'blockedIds' | 'reportedIds'> | null>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    const selectMembers = database.db
      .select({
        member: members,
        blockedIds: sql<string[]>`${EACH_MEMBER.blockedIds}`,
        reportedIds: sql<string[]>`${EACH_MEMBER.reportedIds}`,
      })
      .from(members)
      .where(
        and(
          sql`${members.residentId} = any(${sql.placeholder('residentIds')})`,
          EACH_MEMBER.isMember,
        ),
      )
      .prepare('select_community_viewers');
    this.findMember = createBatchLookup(
      (residentIds) => selectMembers.execute({ residentIds }),
      (row) => row.member.residentId ?? '',
    );
  }

  /** Returns null unless `actor` is an approved resident who has joined an enabled Community. */
  async findViewer(actor: Actor): Promise<Viewer | null> {
    if (actor.kind !== 'resident' || actor.status !== 'approved') return null;
    const row = actor.enabledFeatures.includes('community') && (await this.findMember(actor.id));
    if (!row) return null;
    // A manager can correct the block of a unit, of which the member row has a copy for lists.
    if (row.member.block !== actor.block) {
      row.member.block = actor.block;
      await this.database.db
        .update(members)
        .set({ block: actor.block })
        .where(eq(members.id, row.member.id));
    }
    return {
      member: row.member,
      blockedIds: row.blockedIds,
      reportedIds: row.reportedIds,
      memberId: row.member.id,
      residentId: actor.id,
      estateId: actor.estateId,
      unitId: actor.unitId,
      block: actor.block,
      unitNumber: actor.unitNumber,
      unitJoinedAt: actor.unitJoinedAt,
      now: this.clock.now(),
    };
  }
}
