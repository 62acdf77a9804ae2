import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../common/database/columns';
import { createMemberIdColumn } from '../members/members.tables';

export const quotaUsages = pgTable(
  'community_quota_usages',
  {
    memberId: createMemberIdColumn(),
    key: text().notNull(),
    useCount: integer().notNull(),
    resetsAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'community_quota_usages_pk', columns: [table.memberId, table.key] }),
  ],
);
