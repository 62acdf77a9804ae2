import { z } from 'zod';

/** The rules that a member accepts, and that a moderation decision cites. */
export const communityRuleSchema = z
  .enum(['respect', 'privacy', 'safety', 'prohibited_goods', 'honesty', 'spam'])
  .meta({ id: 'CommunityRule' });
export type CommunityRule = z.infer<typeof communityRuleSchema>;

export const moderationStatusSchema = z.enum(['published', 'held', 'hidden', 'removed']);

/**
 * Why only the author sees an item: `held` by the word filter, `hidden` by reports until a manager
 * reviews it, or `removed` by a manager. `term` is the text that the word filter matched.
 */
export const moderationNoticeSchema = z
  .object({
    status: moderationStatusSchema.exclude(['published']),
    rule: communityRuleSchema.nullable(),
    term: z.string().nullable(),
  })
  .meta({ id: 'ModerationNotice' });
export type ModerationNotice = z.infer<typeof moderationNoticeSchema>;
