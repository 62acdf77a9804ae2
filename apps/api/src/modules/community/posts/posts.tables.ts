import { postTypeSchema } from '@serambi/contracts/community';
import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';
import { createEnum, createInstantColumn } from '../../../common/database/columns';
import { createContentIdColumn } from '../contents/contents.tables';

export const postTypeEnum = createEnum('community_post_type', postTypeSchema);

export const posts = pgTable(
  'community_posts',
  {
    id: createContentIdColumn().primaryKey(),
    type: postTypeEnum().notNull(),
    isResolved: boolean().notNull().default(false),
    pollOptions: text().array(),
    pollClosesAt: createInstantColumn(),
  },
  (table) => [
    check(
      'community_posts_poll_check',
      sql`num_nonnulls(${table.pollOptions}, ${table.pollClosesAt}) = case ${table.type} when 'poll' then 2 else 0 end`,
    ),
  ],
);
