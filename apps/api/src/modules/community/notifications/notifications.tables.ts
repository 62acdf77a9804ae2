import { type CommunityRule, notificationTypeSchema } from '@serambi/contracts/community';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnum, createInstantColumn } from '../../../common/database/columns';
import { contents } from '../contents/contents.tables';
import { createMemberIdColumn } from '../members/members.tables';
import { targetTypeEnum } from '../moderation/moderation.tables';

export const notificationTypeEnum = createEnum(
  'community_notification_type',
  notificationTypeSchema,
);

/** A notification copies no text: it is visible exactly while its content is. */
export const notifications = pgTable(
  'community_notifications',
  {
    id: uuid().primaryKey(),
    recipientId: createMemberIdColumn(),
    type: notificationTypeEnum().notNull(),
    targetType: targetTypeEnum().notNull(),
    contentId: uuid().references(() => contents.id, { onDelete: 'cascade' }),
    rule: text().$type<CommunityRule>(),
    restrictedUntil: createInstantColumn(),
    readAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('community_notifications_recipient_index').on(
      table.recipientId,
      table.createdAt,
      table.id,
    ),
    index('community_notifications_content_index').on(table.contentId),
  ],
);
