import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type { Message, MessageType, SendMessageInput } from '@serambi/contracts/community';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { ProblemError, requireFound } from '../../../common/errors/problem-error';
import { PAGE_ROW_LIMIT } from '../../../common/pagination/keyset';
import { toPhoto } from '../../files/file-views';
import type { Viewer } from '../access/viewer';
import { buildVisibleKindFilter } from '../access/visibility';
import { ContentsService } from '../contents/contents.service';
import { type ContentRow, contents } from '../contents/contents.tables';
import { buildIntegerPage, decodeIntegerCursor } from '../contents/pagination';
import { ConversationReader } from './conversation-reader';
import { participants } from './conversations.tables';
import { lockConversation } from './lock-conversation';

function toMessage(row: ContentRow, viewer: Viewer): Message {
  return {
    id: row.id,
    sequence: row.sequence,
    type: row.messageType ?? 'text',
    body: row.body,
    photo: row.photos.map(toPhoto)[0] ?? null,
    isMine: row.authorId === viewer.memberId,
    createdAt: row.createdAt.toISOString(),
    moderation: row.moderation,
  };
}

async function recordActivity(tx: Transaction, message: ContentRow): Promise<void> {
  await tx
    .update(participants)
    .set({
      startedAt: sql`coalesce(${participants.startedAt}, ${message.createdAt})`,
      lastActivityAt: message.createdAt,
      lastSequence: message.sequence,
    })
    .where(eq(participants.conversationId, message.containerId));
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly database: Database,
    private readonly contents: ContentsService,
    private readonly reader: ConversationReader,
  ) {}

  async listMessages(
    viewer: Viewer,
    conversationId: string,
    { cursor }: PageQuery,
  ): Promise<Page<Message>> {
    const position = decodeIntegerCursor(cursor, 1);
    const { id } = await this.reader.getSummary(viewer, conversationId);
    const isAfterPosition = position ? sql`${contents.sequence} < ${position}` : undefined;
    const rows = await this.selectMessages(
      viewer,
      and(eq(contents.containerId, id), isAfterPosition),
    );
    return buildIntegerPage(
      rows,
      (row) => [row.sequence],
      (row) => toMessage(row, viewer),
    );
  }

  async sendMessage(
    viewer: Viewer,
    conversationId: string,
    id: string,
    { body, photoId }: SendMessageInput,
    messageType: MessageType = 'text',
  ): Promise<Message> {
    await this.database.runTransaction(async (tx) => {
      const { peerId, isOpen } = requireFound(
        await lockConversation(tx, viewer, conversationId),
        'Conversation',
      );
      if (!isOpen) throw new ProblemError('conversation_closed', 'The peer has moved out');
      const photoIds = photoId ? [photoId] : [];
      await this.contents.createContent(
        tx,
        viewer,
        {
          id,
          kind: 'message',
          containerId: conversationId,
          recipientId: peerId,
          messageType,
          body,
          photoIds,
        },
        (message) => recordActivity(tx, message),
      );
    });
    const [row] = await this.selectMessages(viewer, eq(contents.id, id));
    return toMessage(requireFound(row, 'Message'), viewer);
  }

  /** The address comes from the credential, so the peer can rely on it. */
  shareUnit(viewer: Viewer, conversationId: string, id: string): Promise<Message> {
    const body = formatUnitLabel({ block: viewer.block, number: viewer.unitNumber });
    return this.sendMessage(viewer, conversationId, id, { body }, 'unit');
  }

  /** Records a seller's action for the buyer, unless their conversation has closed. */
  async recordListingAction(
    tx: Transaction,
    viewer: Viewer,
    conversationId: string,
    messageType: MessageType,
  ): Promise<void> {
    const conversation = await lockConversation(tx, viewer, conversationId);
    if (!conversation?.isOpen) return;
    await this.contents.createContent(
      tx,
      viewer,
      {
        id: randomUUID(),
        kind: 'message',
        containerId: conversationId,
        recipientId: conversation.peerId,
        messageType,
        ignoresRestriction: true,
      },
      (message) => recordActivity(tx, message),
    );
  }

  private selectMessages(viewer: Viewer, filter: SQL | undefined): Promise<ContentRow[]> {
    return this.database.db
      .select()
      .from(contents)
      .where(and(filter, buildVisibleKindFilter('message')))
      .orderBy(desc(contents.sequence))
      .limit(PAGE_ROW_LIMIT)
      .execute(viewer);
  }
}
