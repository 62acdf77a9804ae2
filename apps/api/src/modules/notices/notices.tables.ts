import type { Attachment } from '@serambi/contracts/files';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateForeignKey } from '../estates/estates.tables';
import { residents } from '../residents/residents.tables';
import { staffAccounts } from '../staff/staff.tables';

export const notices = pgTable(
  'notices',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    authorId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    summary: text().notNull(),
    attachments: jsonb().$type<Attachment[]>().notNull(),
    postedAt: createInstantColumn().notNull(),
    editedAt: createInstantColumn(),
    withdrawnAt: createInstantColumn(),
  },
  (table) => [
    createEstateForeignKey('notices_author_fk', [table.estateId, table.authorId], staffAccounts),
    index('notices_estate_index').on(table.estateId, table.postedAt, table.id),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

export const readMarks = pgTable(
  'notice_read_marks',
  {
    residentId: uuid()
      .notNull()
      .references(() => residents.id, { onDelete: 'cascade' }),
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ name: 'notice_read_marks_pk', columns: [table.residentId, table.noticeId] }),
    index('notice_read_marks_notice_index').on(table.noticeId),
  ],
);
