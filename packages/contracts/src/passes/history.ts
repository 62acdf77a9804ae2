import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { accessReasonSchema, accessResultSchema } from '../doors';

/** One attempt to enter with a pass. The openings of one entry share a `visitId`. */
export const passAttemptSchema = z
  .object({
    id: idSchema,
    at: timestampSchema,
    result: accessResultSchema,
    reason: accessReasonSchema.nullable(),
    /** Null for a guard's Admit. */
    doorName: z.string().nullable(),
    visitId: idSchema.nullable(),
  })
  .meta({ id: 'PassAttempt' });
export type PassAttempt = z.infer<typeof passAttemptSchema>;
export const passHistorySchema = createPageSchema(passAttemptSchema);
