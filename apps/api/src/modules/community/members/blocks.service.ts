import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type { Member } from '@serambi/contracts/community';
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { createFieldError } from '../../../common/errors/problem-error';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../../common/pagination/keyset';
import type { Viewer } from '../access/viewer';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { lockMember } from './member-lookup';
import { memberColumns, toMember } from './member-views';
import { memberBlocks, members } from './members.tables';

/** A block is unannounced: only the blocker's own devices get an event. */
@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly broadcaster: CommunityBroadcaster,
  ) {}

  async listBlockedMembers(viewer: Viewer, { cursor }: PageQuery): Promise<Page<Member>> {
    const rows = await this.database.db
      .select({ ...memberColumns, at: memberBlocks.createdAt })
      .from(memberBlocks)
      .innerJoin(members, eq(members.id, memberBlocks.blockedId))
      .where(
        and(
          eq(memberBlocks.blockerId, viewer.memberId),
          buildCursorFilter(memberBlocks.createdAt, members.id, getCursorValues(cursor)),
        ),
      )
      .orderBy(desc(memberBlocks.createdAt), desc(members.id))
      .limit(PAGE_ROW_LIMIT);
    return buildPage(
      rows,
      (row) => row,
      (row) => toMember(row, viewer),
    );
  }

  blockMember(viewer: Viewer, memberId: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const { id: blockedId } = await lockMember(tx, viewer.estateId, memberId);
      if (blockedId === viewer.memberId) throw createFieldError('memberId', 'invalid');
      await tx
        .insert(memberBlocks)
        .values({ blockerId: viewer.memberId, blockedId, createdAt: viewer.now })
        .onConflictDoNothing();
      this.broadcaster.publishToResidents(tx, [viewer], 'community.membership.changed', {});
    });
  }

  /** Repeats for `memberId` the blocks, in both directions, of the same person's `previousIds`. */
  async copyBlocks(tx: Transaction, previousIds: string[], memberId: string): Promise<void> {
    const blocks = await tx
      .select()
      .from(memberBlocks)
      .where(
        or(
          inArray(memberBlocks.blockerId, previousIds),
          inArray(memberBlocks.blockedId, previousIds),
        ),
      );
    const replaceId = (id: string): string => (previousIds.includes(id) ? memberId : id);
    for (const { blockerId, blockedId, createdAt } of blocks) {
      const copy = { blockerId: replaceId(blockerId), blockedId: replaceId(blockedId), createdAt };
      if (copy.blockerId === copy.blockedId) continue;
      await tx.insert(memberBlocks).values(copy).onConflictDoNothing();
    }
  }

  unblockMember(viewer: Viewer, memberId: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      await tx
        .delete(memberBlocks)
        .where(
          and(eq(memberBlocks.blockerId, viewer.memberId), eq(memberBlocks.blockedId, memberId)),
        );
      this.broadcaster.publishToResidents(tx, [viewer], 'community.membership.changed', {});
    });
  }
}
