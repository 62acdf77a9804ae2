import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateIdColumn } from '../estates/estates.tables';

export const files = pgTable(
  'files',
  {
    id: createIdColumn(),
    estateId: createEstateIdColumn(),
    /** A resident, staff account or panel. */
    uploaderId: uuid().notNull(),
    name: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    /** Both are 0 for a document, which has no thumbnail. */
    width: integer().notNull(),
    height: integer().notNull(),
    /** Until then the uploader alone can read the file; afterwards only its owners grant access. */
    wasAttached: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('files_uploader_index').on(table.uploaderId)],
);
export type FileRow = typeof files.$inferSelect;

/** Links a file to what shows it, such as a post, a notice or a report's snapshot. */
export const fileReferences = pgTable(
  'file_references',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    ownerType: text().notNull(),
    ownerId: uuid().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'file_references_pk',
      columns: [table.ownerId, table.ownerType, table.fileId],
    }),
    index('file_references_file_index').on(table.fileId),
  ],
);
