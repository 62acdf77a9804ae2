import { Injectable } from '@nestjs/common';
import type {
  Conversation,
  MarkReadInput,
  StartConversationInput,
  UpdateConversationInput,
} from '@serambi/contracts/community';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { createFieldError, ProblemError, requireFound } from '../../../common/errors/problem-error';
import { deriveId } from '../../../common/http/parameters';
import { assertCanPost, canPost, type Viewer } from '../access/viewer';
import { lockVisibleContent } from '../contents/content-lookup';
import { ListingReader } from '../listings/listing-reader';
import { findVisibleMember } from '../members/member-lookup';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { QuotasService } from '../quotas/quotas.service';
import { ConversationReader } from './conversation-reader';
import { participants } from './conversations.tables';
import { lockConversation } from './lock-conversation';

@Injectable()
export class ConversationsService {
  constructor(
    private readonly database: Database,
    private readonly reader: ConversationReader,
    private readonly listingReader: ListingReader,
    private readonly quotas: QuotasService,
    private readonly broadcaster: CommunityBroadcaster,
  ) {}

  async getConversation(viewer: Viewer, id: string): Promise<Conversation> {
    const summary = await this.reader.getSummary(viewer, id);
    const { subject, peer } = summary;
    return {
      ...summary,
      listing:
        subject?.type === 'listing'
          ? await this.listingReader.getListing(viewer, subject.id)
          : null,
      canSend: !peer.isFormerResident && canPost(viewer),
    };
  }

  /** Two members have one conversation about a post or listing, whoever starts it. */
  async startConversation(
    viewer: Viewer,
    { targetType, targetId }: StartConversationInput,
  ): Promise<Conversation> {
    const { memberId } = viewer;
    const id = await this.database.runTransaction(async (tx) => {
      const { authorId: peerId, containerId: subjectId } = await lockVisibleContent(
        tx,
        viewer,
        targetType,
        targetId,
      );
      if (peerId === memberId) throw createFieldError('targetId', 'invalid');
      const conversationId = deriveId(subjectId, ...[memberId, peerId].sort());
      const sharedValues = { conversationId, subjectId, lastActivityAt: viewer.now };
      const { rowCount } = await tx
        .insert(participants)
        .values(
          [
            { ...sharedValues, memberId, peerId },
            { ...sharedValues, memberId: peerId, peerId: memberId },
          ].sort((first, second) => first.memberId.localeCompare(second.memberId)),
        )
        .onConflictDoNothing();
      if (rowCount) await this.assertCanStart(tx, viewer, peerId);
      return conversationId;
    });
    return this.getConversation(viewer, id);
  }

  /** The read position only advances. */
  markRead(viewer: Viewer, id: string, { sequence }: MarkReadInput): Promise<void> {
    const { readSequence, lastSequence } = participants;
    const position = sql`greatest(${readSequence}, least(${lastSequence}, ${sequence ?? null}))`;
    return this.updateOwnSide(viewer, id, 'readSequence', position);
  }

  async updateConversation(
    viewer: Viewer,
    id: string,
    { isMuted }: UpdateConversationInput,
  ): Promise<Conversation> {
    await this.updateOwnSide(viewer, id, 'isMuted', sql`${isMuted}`);
    return this.getConversation(viewer, id);
  }

  /** Tells the viewer's devices only of a real change, since they answer an event by reading. */
  private updateOwnSide(
    viewer: Viewer,
    conversationId: string,
    field: 'readSequence' | 'isMuted',
    value: SQL,
  ): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      requireFound(await lockConversation(tx, viewer, conversationId), 'Conversation');
      const { rowCount } = await tx
        .update(participants)
        .set({ [field]: value })
        .where(
          and(
            eq(participants.conversationId, conversationId),
            eq(participants.memberId, viewer.memberId),
            ne(participants[field], value),
          ),
        );
      if (rowCount) {
        this.broadcaster.publishToResidents(tx, [viewer], 'community.conversation.changed', {
          conversationId,
        });
      }
    });
  }

  private async assertCanStart(tx: Transaction, viewer: Viewer, peerId: string): Promise<void> {
    assertCanPost(viewer);
    if (!(await findVisibleMember(tx, viewer, peerId))) {
      throw new ProblemError('conversation_closed', 'The author has moved out');
    }
    await this.quotas.consumeDailyLimit(tx, viewer.memberId, 'conversation');
  }
}
