import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createContentIdColumn } from '../contents/contents.tables';
import { providers } from '../providers/providers.tables';

export const comments = pgTable(
  'community_comments',
  {
    id: createContentIdColumn().primaryKey(),
    postId: createContentIdColumn(),
    /** The first comment of the thread, which a reply outlives. */
    replyToId: uuid(),
    /** The `sequence` of the thread's first comment. */
    threadSequence: integer().notNull(),
    providerId: uuid().references(() => providers.id, { onDelete: 'set null' }),
    isAccepted: boolean().notNull().default(false),
  },
  (table) => [
    index('community_comments_post_index').on(table.postId, table.threadSequence),
    uniqueIndex('community_comments_accepted_key').on(table.postId).where(sql`is_accepted`),
  ],
);
