import { Injectable } from '@nestjs/common';
import type { CommunityEvents } from '@serambi/contracts/community';
import type { ServerEvents } from '@serambi/contracts/events';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../../common/database/database';
import { getRoom } from '../../../common/sockets/rooms';
import { SocketServer } from '../../../common/sockets/socket-server';
import { buildUnblockedFilter, buildVisibilityFilter, EACH_MEMBER } from '../access/visibility';
import { getContentLink } from '../contents/content-views';
import { type ContentRow, contents } from '../contents/contents.tables';
import { type MemberRow, members } from '../members/members.tables';

type Recipient = Pick<MemberRow, 'residentId'>;

const departingMember = alias(members, 'departing_member');

/** Publishes socket events once the transaction commits. None goes to an estate's room. */
@Injectable()
export class CommunityBroadcaster {
  constructor(private readonly sockets: SocketServer) {}

  /** Tells those who can see `content` now, so call it before hiding and after publishing. */
  async publishContentChange(tx: Transaction, content: ContentRow): Promise<void> {
    const audience = await this.selectAudience(tx, content.id);
    const { type, id } = getContentLink(content);
    switch (type) {
      case 'post':
        return this.publishToResidents(tx, audience, 'community.post.changed', { postId: id });
      case 'listing':
        return this.publishToResidents(tx, audience, 'community.listing.changed', {
          listingId: id,
        });
      case 'provider':
        return this.publishToResidents(tx, audience, 'community.provider.changed', {
          providerId: id,
        });
      case 'conversation':
        return this.publishToResidents(tx, audience, 'community.conversation.changed', {
          conversationId: id,
        });
    }
  }

  async publishNewContent(tx: Transaction, content: ContentRow): Promise<void> {
    if (content.kind !== 'post') return this.publishContentChange(tx, content);
    const audience = await this.selectAudience(tx, content.id);
    const neighbors = audience.filter(({ memberId }) => memberId !== content.authorId);
    this.publishToResidents(tx, neighbors, 'community.post.created', { postId: content.id });
  }

  /** Tells the neighbours who can see a member, so call it before ending the membership. */
  async publishDeparture(tx: Transaction, memberId: string): Promise<void> {
    const neighbors = await tx
      .select({ residentId: members.residentId })
      .from(departingMember)
      .innerJoin(members, eq(members.estateId, departingMember.estateId))
      .where(
        and(
          eq(departingMember.id, memberId),
          eq(departingMember.status, 'active'),
          ne(members.id, memberId),
          EACH_MEMBER.isMember,
          buildUnblockedFilter(EACH_MEMBER, departingMember.id),
        ),
      );
    this.publishToResidents(tx, neighbors, 'community.membership.changed', {});
  }

  async publishToMembers(
    tx: Transaction,
    memberIds: string[],
    name: 'community.notifications.changed' | 'community.membership.changed',
  ): Promise<void> {
    const recipients = await tx
      .select({ residentId: members.residentId })
      .from(members)
      .where(and(inArray(members.id, memberIds), EACH_MEMBER.isMember));
    this.publishToResidents(tx, recipients, name, {});
  }

  publishToResidents<Name extends keyof CommunityEvents>(
    tx: Transaction,
    recipients: Recipient[],
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    const rooms = recipients.flatMap(({ residentId }) =>
      residentId ? getRoom('resident', residentId) : [],
    );
    tx.afterCommit(() => this.sockets.publishEvent(rooms, name, payload));
  }

  publishQueueChange(tx: Transaction, estateId: string): void {
    tx.afterCommit(() =>
      this.sockets.publishEvent([getRoom('manager', estateId)], 'community.moderation.changed', {}),
    );
  }

  private selectAudience(
    tx: Transaction,
    contentId: string,
  ): Promise<(Recipient & { memberId: string })[]> {
    return tx
      .select({ memberId: members.id, residentId: members.residentId })
      .from(contents)
      .innerJoin(members, buildVisibilityFilter(EACH_MEMBER))
      .where(eq(contents.id, contentId));
  }
}
