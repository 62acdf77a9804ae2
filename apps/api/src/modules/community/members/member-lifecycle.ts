import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { EventBus } from '../../../common/events/event-bus';
import type { Viewer } from '../access/viewer';
import { ContentPhotos } from '../contents/content-photos';
import { ContentsService } from '../contents/contents.service';
import { bookmarks, contents, reactions } from '../contents/contents.tables';
import { participants } from '../conversations/conversations.tables';
import { listings } from '../listings/listings.tables';
import { CasesService } from '../moderation/cases.service';
import { notifications } from '../notifications/notifications.tables';
import { savedSearches } from '../search/search.tables';
import { exportMemberData } from './export-member-data';
import { listLinkedMemberIds, selectAccountMemberships } from './member-lookup';
import { type MemberRow, members } from './members.tables';
import { MembershipService } from './membership.service';

function selectMemberships(tx: Transaction, residentId: string): Promise<MemberRow[]> {
  return tx.select().from(members).where(eq(members.residentId, residentId));
}

/** Leaving, moving out, account deletion and the data export. */
@Injectable()
export class MemberLifecycle {
  constructor(
    private readonly database: Database,
    private readonly membership: MembershipService,
    private readonly contents: ContentsService,
    private readonly photos: ContentPhotos,
    private readonly cases: CasesService,
    eventBus: EventBus,
  ) {
    eventBus.subscribe('resident.deactivated', async (tx, { residentId, cause }) => {
      const selectEnded = cause === 'deletion' ? selectAccountMemberships : selectMemberships;
      for (const { id } of await selectEnded(tx, residentId)) {
        await this.membership.endMembership(tx, id, 'moved_out');
        await (cause === 'deletion' ? this.deleteMemberData(tx, id) : this.closeListings(tx, id));
      }
    });
    eventBus.subscribe('resident.purging', async (tx, { residentId }) => {
      for (const { id } of await selectMemberships(tx, residentId)) await this.purgeMember(tx, id);
    });
    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) => {
      const memberships = [];
      for (const member of await selectMemberships(tx, residentId)) {
        memberships.push(await exportMemberData(tx, member));
      }
      addSection('community', memberships);
    });
  }

  leaveCommunity({ member }: Viewer): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      await this.membership.endMembership(tx, member.id, 'left');
      for (const id of await listLinkedMemberIds(tx, member)) await this.deleteMemberData(tx, id);
    });
  }

  private async closeListings(tx: Transaction, memberId: string): Promise<void> {
    const authoredIds = tx
      .select({ id: contents.id })
      .from(contents)
      .where(eq(contents.authorId, memberId));
    await tx
      .update(listings)
      .set({ status: 'expired', buyerConversationId: null })
      .where(and(inArray(listings.id, authoredIds), ne(listings.status, 'sold')));
  }

  /** After a move-out, the text of posts, comments and recommendations remains, with no owner. */
  private async purgeMember(tx: Transaction, memberId: string): Promise<void> {
    const isAuthored = eq(contents.authorId, memberId);
    await this.membership.endMembership(tx, memberId, 'moved_out');
    await this.contents.deleteContents(
      tx,
      sql`${isAuthored} and (${contents.kind} = 'listing' or ${contents.moderation} is not null)`,
    );
    await this.deletePrivateData(tx, memberId);
    await this.photos.removeAuthorPhotos(tx, memberId);
    await this.cases.purgeMember(tx, memberId);
    await ((await tx.$count(contents, isAuthored)) > 0
      ? tx.update(members).set({ residentId: null, block: '' }).where(eq(members.id, memberId))
      : tx.delete(members).where(eq(members.id, memberId)));
  }

  private async deleteMemberData(tx: Transaction, memberId: string): Promise<void> {
    await this.contents.deleteContents(tx, eq(contents.authorId, memberId));
    await this.deletePrivateData(tx, memberId);
    await this.cases.shortenRetention(tx, memberId);
  }

  private async deletePrivateData(tx: Transaction, memberId: string): Promise<void> {
    const conversationIds = tx
      .select({ id: participants.conversationId })
      .from(participants)
      .where(eq(participants.memberId, memberId));
    const isInConversation = inArray(participants.conversationId, conversationIds);
    // Waits for a peer's message in flight, which would otherwise outlive its conversation.
    await tx
      .select()
      .from(participants)
      .where(isInConversation)
      .orderBy(participants.memberId)
      .for('update');
    await this.contents.deleteContents(tx, inArray(contents.containerId, conversationIds));
    await tx.delete(participants).where(isInConversation);
    await tx.delete(notifications).where(eq(notifications.recipientId, memberId));
    for (const table of [reactions, bookmarks, savedSearches]) {
      await tx.delete(table).where(eq(table.memberId, memberId));
    }
  }
}
