import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type { ConversationSummary, Enquiry } from '@serambi/contracts/community';
import { getFileUrl } from '@serambi/contracts/files';
import { and, desc, eq, getTableName, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database, type Executor } from '../../../common/database/database';
import type { Statement } from '../../../common/database/prepare-list';
import { prepareList } from '../../../common/database/prepare-list';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { requireFound } from '../../../common/errors/problem-error';
import {
  buildCursorFilter,
  buildPage,
  cursorPlaceholders,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../../common/pagination/keyset';
import type { Viewer } from '../access/viewer';
import {
  buildUnblockedFilter,
  buildVisibilityFilter,
  buildVisibleKindFilter,
  CURRENT_VIEWER,
} from '../access/visibility';
import { contentExcerpt, EXCERPT_LENGTH, firstPhotoId } from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { memberColumns, toMember } from '../members/member-views';
import { members } from '../members/members.tables';
import { participants } from './conversations.tables';
import { buildUnreadCount } from './unread-count';

/** A block hides the conversation from both sides, exactly as the peer's leaving does. */
export const isViewerParticipant = sql`(${participants.memberId} = ${CURRENT_VIEWER.memberId}
  and ${buildUnblockedFilter(CURRENT_VIEWER, participants.peerId)})`;

const message = alias(contents, 'message');

const conversationColumns = {
  id: participants.conversationId,
  startedAt: participants.startedAt,
  lastActivityAt: participants.lastActivityAt,
  isMuted: participants.isMuted,
  unreadCount: buildUnreadCount(CURRENT_VIEWER),
  peer: memberColumns,
  subjectId: contents.id,
  subjectKind: contents.kind,
  subjectTitle: contentExcerpt,
  subjectPhotoId: firstPhotoId,
  lastMessage: sql<ConversationSummary['lastMessage']>`(
    select json_build_object('type', ${message.messageType},
      'body', left(${message.body}, ${EXCERPT_LENGTH}),
      'isMine', ${message.authorId} = ${participants.memberId})
    from ${contents} ${message}
    where ${message.containerId} = ${participants.conversationId}
      and ${buildVisibleKindFilter('message', message)}
    order by ${message.sequence} desc limit 1)`,
};

const selectParticipants = (db: Executor, filter: SQL | undefined) =>
  db.select().from(participants).where(and(isViewerParticipant, filter)).$dynamic();

/** `rows` is limited before the joins, which the planner would otherwise run for a whole inbox. */
function selectConversations(db: Executor, rows: ReturnType<typeof selectParticipants>) {
  const isSubjectVisible = buildVisibilityFilter(CURRENT_VIEWER, { checkPost: false });
  return db
    .select(conversationColumns)
    .from(rows.as(getTableName(participants)))
    .innerJoin(members, eq(members.id, participants.peerId))
    .leftJoin(contents, and(eq(contents.id, participants.subjectId), isSubjectVisible));
}

type ConversationFields = Awaited<ReturnType<typeof selectConversations>>[number];

function toSummary(row: ConversationFields, viewer: Viewer): ConversationSummary {
  return {
    id: row.id,
    peer: toMember(row.peer, viewer),
    subject: row.subjectId
      ? {
          type: row.subjectKind === 'listing' ? 'listing' : 'post',
          id: row.subjectId,
          title: row.subjectTitle,
          thumbnailUrl: row.subjectPhotoId && getFileUrl(row.subjectPhotoId, 'thumbnail'),
        }
      : null,
    lastMessage: row.lastMessage,
    lastActivityAt: row.lastActivityAt.toISOString(),
    unreadCount: row.unreadCount,
    isMuted: row.isMuted,
  };
}

@Injectable()
export class ConversationReader {
  private readonly db: Executor;
  private readonly selectInbox: Statement<ConversationFields>;
  private readonly selectUnreadTotal: Statement<{ total: number }>;

  constructor({ db, pool }: Database) {
    const { lastActivityAt, conversationId, startedAt } = participants;
    this.db = db;
    const ordering = [desc(lastActivityAt), desc(conversationId)];
    const isAfterCursor = buildCursorFilter(lastActivityAt, conversationId, cursorPlaceholders);
    const pageRows = selectParticipants(db, and(isNotNull(startedAt), isAfterCursor))
      .orderBy(...ordering)
      .limit(PAGE_ROW_LIMIT);
    this.selectInbox = prepareList(
      pool,
      'select_community_conversations',
      selectConversations(db, pageRows).orderBy(...ordering),
    );
    this.selectUnreadTotal = db
      .select({ total: sql<number>`coalesce(sum(${conversationColumns.unreadCount}), 0)::int` })
      .from(participants)
      .where(and(isViewerParticipant, not(participants.isMuted)))
      .prepare('count_unread_community_messages');
  }

  async listConversations(
    viewer: Viewer,
    { cursor }: PageQuery,
  ): Promise<Page<ConversationSummary>> {
    const rows = await this.selectInbox.execute({ ...viewer, ...getCursorValues(cursor) });
    return buildPage(
      rows,
      (row) => ({ at: row.lastActivityAt, id: row.id }),
      (row) => toSummary(row, viewer),
    );
  }

  async getSummary(viewer: Viewer, id: string): Promise<ConversationSummary> {
    const participant = selectParticipants(this.db, eq(participants.conversationId, id));
    const [row] = await selectConversations(this.db, participant).execute(viewer);
    return toSummary(requireFound(row, 'Conversation'), viewer);
  }

  /** The viewer's conversations about a listing, in the order of their first messages. */
  async listEnquiries(viewer: Viewer, listingId: string): Promise<Omit<Enquiry, 'isBuyer'>[]> {
    const enquiries = selectParticipants(this.db, eq(participants.subjectId, listingId));
    const rows = await selectConversations(this.db, enquiries)
      .orderBy(participants.startedAt, participants.lastSequence)
      .execute(viewer);
    return rows.flatMap(({ id, peer, startedAt, lastMessage, unreadCount }) =>
      startedAt
        ? {
            conversationId: id,
            member: toMember(peer, viewer),
            startedAt: startedAt.toISOString(),
            lastMessageBody: lastMessage?.body ?? '',
            unreadCount,
          }
        : [],
    );
  }

  async countUnreadMessages(viewer: Viewer): Promise<number> {
    return getOnlyRow(await this.selectUnreadTotal.execute(viewer)).total;
  }
}
