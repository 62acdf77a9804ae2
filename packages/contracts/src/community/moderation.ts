import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { photoSchema } from '../files';
import { reportReasonSchema, reportTargetTypeSchema } from './report';
import { communityRuleSchema, moderationStatusSchema } from './rules';

export const RESTRICTION_DAYS = [1, 7, 30] as const;

export const removalSchema = z.object({
  decision: z.literal('remove'),
  rule: communityRuleSchema,
  restrictionDays: z.literal(RESTRICTION_DAYS).optional(),
});

export const decideCaseSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('keep') }),
  removalSchema,
]);
export type DecideCaseInput = z.infer<typeof decideCaseSchema>;

/** A member as managers see them. A former resident's name and unit are purged in time. */
const moderatedMemberSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    residentName: z.string().nullable(),
    unitLabel: z.string().nullable(),
  })
  .meta({ id: 'ModeratedMember' });
export type ModeratedMember = z.infer<typeof moderatedMemberSchema>;

const snapshotSchema = z
  .object({ title: z.string().nullable(), body: z.string(), photos: z.array(photoSchema) })
  .meta({ id: 'ContentSnapshot' });
export type ContentSnapshot = z.infer<typeof snapshotSchema>;

export const moderationCaseSchema = z
  .object({
    id: idSchema,
    targetType: reportTargetTypeSchema,
    targetStatus: z.enum([...moderationStatusSchema.options, 'deleted']),
    author: moderatedMemberSchema,
    /** Each version that was reported or held, oldest first. */
    snapshots: z.array(snapshotSchema),
    /** What Keep would publish, when the author has edited the item since. */
    editedVersion: snapshotSchema.nullable(),
    heldFor: z.object({ rule: communityRuleSchema, term: z.string() }).nullable(),
    reports: z.array(z.object({ id: idSchema, reason: reportReasonSchema, note: z.string() })),
    householdCount: z.int(),
    earlierRemovalCount: z.int(),
    isUrgent: z.boolean(),
    openedAt: timestampSchema,
  })
  .meta({ id: 'ModerationCase' });
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

/** Urgent cases first, and then the oldest first. */
export const moderationCasePageSchema = createPageSchema(moderationCaseSchema).extend({
  openCount: z.int(),
});
export type ModerationCasePage = z.infer<typeof moderationCasePageSchema>;

export const moderationActionTypeSchema = z.enum(['keep', 'remove']);

export const moderationActionSchema = z
  .object({
    id: idSchema,
    decision: moderationActionTypeSchema,
    rule: communityRuleSchema.nullable(),
    restrictionDays: z.int().nullable(),
    targetType: reportTargetTypeSchema,
    excerpt: z.string(),
    author: moderatedMemberSchema,
    managerName: z.string(),
    createdAt: timestampSchema,
    liftedAt: timestampSchema.nullable(),
    undoneAt: timestampSchema.nullable(),
    canUndo: z.boolean(),
  })
  .meta({ id: 'ModerationAction' });
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const moderationActionPageSchema = createPageSchema(moderationActionSchema);

export const restrictedMemberSchema = z
  .object({ ...moderatedMemberSchema.shape, rule: communityRuleSchema, endsAt: timestampSchema })
  .meta({ id: 'RestrictedMember' });
export type RestrictedMember = z.infer<typeof restrictedMemberSchema>;

export const restrictedMemberPageSchema = createPageSchema(restrictedMemberSchema);
