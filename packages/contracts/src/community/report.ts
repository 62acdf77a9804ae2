import { z } from 'zod';
import { idSchema } from '../common';
import { contentKindSchema, createCommunityTextSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';

export const reportTargetTypeSchema = z.enum([...contentKindSchema.options, 'member']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportReasonSchema = z.enum([
  'spam',
  'harassment',
  'doxxing',
  'threat',
  'scam',
  'prohibited_goods',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const createReportSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: createCommunityTextSchema(COMMUNITY_LIMITS.commentLength, { allowEmpty: true }).optional(),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;
