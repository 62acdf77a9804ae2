import type { CommunityRule, PushSettings } from '@serambi/contracts/community';
import type { NotNull } from 'drizzle-orm';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInstantColumn,
  type UuidColumnBuilder,
} from '../../../common/database/columns';
import { createEstateForeignKey } from '../../estates/estates.tables';
import { residents } from '../../residents/residents.tables';

export const memberStatusEnum = pgEnum('community_member_status', ['active', 'left', 'moved_out']);

/** A member who leaves keeps the row, so that rejoining evades neither blocks nor a restriction. */
export const members = pgTable(
  'community_members',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    /** Null once the record of a resident who moved out is purged, while their posts remain. */
    residentId: uuid(),
    status: memberStatusEnum().notNull(),
    displayName: text().notNull(),
    photoId: uuid(),
    block: text().notNull(),
    isBlockVisible: boolean().notNull().default(true),
    /** A manager removed the name and photo. Neighbours see neither until one is changed. */
    isProfileRemoved: boolean().notNull().default(false),
    pushSettings: jsonb()
      .$type<PushSettings>()
      .notNull()
      .default({ messages: true, replies: true, savedSearches: true }),
    restrictedUntil: createInstantColumn(),
    restrictionRule: text().$type<CommunityRule>(),
    /** Also the time at which the rules were accepted. */
    joinedAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('community_members_estate_id_key').on(table.estateId, table.id),
    createEstateForeignKey(
      'community_members_resident_fk',
      [table.estateId, table.residentId],
      residents,
    ),
    uniqueIndex('community_members_resident_key')
      .on(table.residentId)
      .where(sql`status <> 'moved_out'`),
  ],
);
export type MemberRow = typeof members.$inferSelect;

export const createMemberIdColumn = (): NotNull<UuidColumnBuilder> =>
  uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });

export const memberBlocks = pgTable(
  'community_blocks',
  {
    blockerId: createMemberIdColumn(),
    blockedId: createMemberIdColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'community_blocks_pk', columns: [table.blockerId, table.blockedId] }),
    index('community_blocks_blocked_index').on(table.blockedId),
    check('community_blocks_self_check', sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);
