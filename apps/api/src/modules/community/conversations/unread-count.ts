import { type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildVisibilityFilter, type ViewerTerms } from '../access/visibility';
import { contents } from '../contents/contents.tables';
import { participants } from './conversations.tables';

const unread = alias(contents, 'unread');

/** Counts the visible messages after the read position of a row of `participants`. */
export function buildUnreadCount(viewer: ViewerTerms): SQL<number> {
  return sql<number>`case when ${participants.readSequence} >= ${participants.lastSequence} then 0 else (
    select count(*)::int from ${contents} ${unread}
    where ${unread.containerId} = ${participants.conversationId} and ${unread.kind} = 'message'
      and ${unread.sequence} > ${participants.readSequence}
      and ${unread.recipientId} = ${participants.memberId}
      and ${buildVisibilityFilter(viewer, { content: unread, checkPost: false })}) end`;
}
