import { z } from 'zod';
import { callOutcomeSchema } from '../calls';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';
import {
  accessMethodSchema,
  accessReasonSchema,
  accessResultSchema,
  doorKindSchema,
} from '../doors';
import { guardLogTypeSchema } from '../guard-logs';
import { passKindSchema } from '../passes';

export const activityTypeSchema = z.enum(['door', 'pass', 'call', 'guard_log']);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const activityQuerySchema = pageQuerySchema.extend({ type: activityTypeSchema.optional() });
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

const entrySchema = z.object({ id: idSchema, at: timestampSchema });
const attemptSchema = entrySchema.extend({
  method: accessMethodSchema,
  result: accessResultSchema,
  reason: accessReasonSchema.nullable(),
});
const doorSchema = z.object({ id: idSchema, name: z.string(), kind: doorKindSchema });

/** Null for nobody, for a deleted account, and for a person who was not approved at the time. */
const residentSchema = z.object({ id: idSchema, name: z.string() }).nullable();

export const activityItemSchema = z
  .discriminatedUnion('type', [
    attemptSchema.extend({ type: z.literal('door'), door: doorSchema, resident: residentSchema }),
    attemptSchema.extend({
      type: z.literal('pass'),
      /** Null at the guardhouse. */
      door: doorSchema.nullable(),
      pass: z
        .object({ id: idSchema, kind: passKindSchema, visitorName: z.string().nullable() })
        .nullable(),
    }),
    entrySchema.extend({
      type: z.literal('call'),
      outcome: callOutcomeSchema,
      panelName: z.string(),
      /** Who answered or opened the door. */
      resident: residentSchema,
      /** A file id. */
      snapshotId: idSchema.nullable(),
    }),
    entrySchema.extend({
      type: z.literal('guard_log'),
      logType: guardLogTypeSchema,
      note: z.string(),
    }),
  ])
  .meta({ id: 'ActivityItem' });

export type ActivityItem<Type extends ActivityType = ActivityType> = Extract<
  z.infer<typeof activityItemSchema>,
  { type: Type }
>;

export const activityPageSchema = createPageSchema(activityItemSchema);
