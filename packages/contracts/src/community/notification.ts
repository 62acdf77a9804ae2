import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { memberSchema } from './content';
import { membershipSchema } from './member';
import { postSchema } from './post';
import { reportTargetTypeSchema } from './report';
import { communityRuleSchema } from './rules';

export const notificationTypeSchema = z.enum([
  'comment',
  'reply',
  'answer_accepted',
  'saved_search_match',
  'content_approved',
  'content_removed',
  'restriction_lifted',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const communityLinkSchema = z.object({
  type: z.enum(['post', 'listing', 'provider', 'conversation']),
  id: idSchema,
});
export type CommunityLink = z.infer<typeof communityLinkSchema>;

/** The app route of the screen that `link` names, or of the inbox. */
export function getCommunityPath(link: CommunityLink | null): string {
  return link ? `/community/${link.type}s/${link.id}` : '/community/inbox';
}

/** A row of the inbox's updates. */
export const communityNotificationSchema = z
  .object({
    id: idSchema,
    type: notificationTypeSchema,
    /** Who wrote the comment or listing. Null when that is the viewer. */
    author: memberSchema.nullable(),
    /** What the update is about; `member` is the viewer's profile or restriction. */
    targetType: reportTargetTypeSchema,
    excerpt: z.string(),
    link: communityLinkSchema.nullable(),
    /** On `content_removed`: the rule, and the end of the posting pause if there is one. */
    rule: communityRuleSchema.nullable(),
    restrictedUntil: timestampSchema.nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CommunityNotification' });
export type CommunityNotification = z.infer<typeof communityNotificationSchema>;

export const communityNotificationPageSchema = createPageSchema(communityNotificationSchema);

/** Marks one update, the updates about one post, or with neither field all of them. */
export const readNotificationsSchema = z.object({
  id: idSchema.optional(),
  postId: idSchema.optional(),
});
export type ReadNotificationsInput = z.infer<typeof readNotificationsSchema>;

/** For the Home card and the badges. Before joining, `membership` and `latestPost` are null. */
export const communitySummarySchema = z
  .object({
    membership: membershipSchema.nullable(),
    memberCount: z.int(),
    latestPost: postSchema.nullable(),
    /** Muted conversations are not counted. */
    unreadMessageCount: z.int(),
    unreadNotificationCount: z.int(),
    unreadCount: z.int(),
  })
  .meta({ id: 'CommunitySummary' });
export type CommunitySummary = z.infer<typeof communitySummarySchema>;
