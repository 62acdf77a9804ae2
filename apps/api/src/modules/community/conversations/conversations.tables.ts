import { boolean, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../common/database/columns';
import { contents } from '../contents/contents.tables';
import { createMemberIdColumn } from '../members/members.tables';

/** A conversation is two rows, one for each side. Its messages are in `contents`. */
export const participants = pgTable(
  'community_participants',
  {
    conversationId: uuid().notNull(),
    memberId: createMemberIdColumn(),
    peerId: createMemberIdColumn(),
    /** The post or listing that the conversation is about. */
    subjectId: uuid().references(() => contents.id, { onDelete: 'set null' }),
    /** The time of the first message, before which neither inbox lists the conversation. */
    startedAt: createInstantColumn(),
    lastActivityAt: createInstantColumn().notNull(),
    lastSequence: integer().notNull().default(0),
    readSequence: integer().notNull().default(0),
    isMuted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({
      name: 'community_participants_pk',
      columns: [table.conversationId, table.memberId],
    }),
    index('community_participants_inbox_index').on(
      table.memberId,
      table.lastActivityAt,
      table.conversationId,
    ),
    index('community_participants_subject_index').on(table.subjectId),
  ],
);
export type ParticipantRow = typeof participants.$inferSelect;
