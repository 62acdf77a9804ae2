import {
  contentKindSchema,
  type HeldTerm,
  type ModerationNotice,
  messageTypeSchema,
} from '@serambi/contracts/community';
import type { NotNull } from 'drizzle-orm';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createEnum,
  createInstantColumn,
  type UuidColumnBuilder,
} from '../../../common/database/columns';
import { createEstateForeignKey } from '../../estates/estates.tables';
import type { FileRow } from '../../files/files.tables';
import { createMemberIdColumn, members } from '../members/members.tables';

export type StoredPhoto = Pick<FileRow, 'id' | 'width' | 'height'>;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const contentKindEnum = createEnum('community_content_kind', contentKindSchema);
export const messageTypeEnum = createEnum('community_message_type', messageTypeSchema);

/**
 * Everything that members write, so that visibility, photos, search and moderation each have one
 * implementation. The tables of posts, listings, comments and recommendations extend it by id.
 */
export const contents = pgTable(
  'community_contents',
  {
    id: uuid().primaryKey(),
    sequence: integer().generatedAlwaysAsIdentity(),
    estateId: uuid().notNull(),
    kind: contentKindEnum().notNull(),
    /** A comment's post, a recommendation's provider, a message's conversation, or else `id`. */
    containerId: uuid().notNull(),
    authorId: uuid().notNull(),
    audienceBlock: text(),
    recipientId: uuid(),
    messageType: messageTypeEnum(),
    /** Null while the item is published. */
    moderation: jsonb().$type<ModerationNotice>(),
    /** What the word filter found in the current text. */
    heldTerm: jsonb().$type<HeldTerm>(),
    /** A manager kept the current text, so neither reports nor the word filter hide it. */
    isKept: boolean().notNull().default(false),
    isEdited: boolean().notNull().default(false),
    /** Renewing a listing sets it again. */
    createdAt: createInstantColumn().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    photos: jsonb().$type<StoredPhoto[]>().notNull().default([]),
    searchVector: tsvector(),
  },
  (table) => [
    createEstateForeignKey(
      'community_contents_author_fk',
      [table.estateId, table.authorId],
      members,
    ),
    createEstateForeignKey(
      'community_contents_recipient_fk',
      [table.estateId, table.recipientId],
      members,
    ),
    index('community_contents_feed_index')
      .on(table.estateId, table.createdAt, table.id)
      .where(sql`kind = 'post'`),
    index('community_contents_market_index')
      .on(table.estateId, table.createdAt, table.id)
      .where(sql`kind = 'listing'`),
    index('community_contents_container_index').on(table.containerId, table.kind, table.sequence),
    index('community_contents_author_index').on(table.authorId),
    index('community_contents_search_index')
      .using('gin', table.estateId, table.searchVector)
      .with({ fastupdate: 'off' }),
    check(
      'community_contents_message_check',
      sql`num_nonnulls(${table.recipientId}, ${table.messageType}) = case ${table.kind} when 'message' then 2 else 0 end`,
    ),
  ],
);
export type ContentRow = typeof contents.$inferSelect;

export const createContentIdColumn = (): NotNull<UuidColumnBuilder> =>
  uuid()
    .notNull()
    .references(() => contents.id, { onDelete: 'cascade' });

const createMarkTable = (name: string) =>
  pgTable(
    name,
    { contentId: createContentIdColumn(), memberId: createMemberIdColumn() },
    (table) => [
      primaryKey({ name: `${name}_pk`, columns: [table.contentId, table.memberId] }),
      index(`${name}_member_index`).on(table.memberId),
    ],
  );

export const reactions = createMarkTable('community_reactions');
export const bookmarks = createMarkTable('community_bookmarks');
