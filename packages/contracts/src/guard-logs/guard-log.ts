import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from '../common';
import { blockSchema, unitNumberSchema } from '../estates';

const MAX_NOTE_LENGTH = 200;

export const guardLogTypeSchema = z.enum(['visitor', 'delivery']);
export type GuardLogType = z.infer<typeof guardLogTypeSchema>;

export const createGuardLogSchema = z.object({
  block: blockSchema,
  unitNumber: unitNumberSchema,
  type: guardLogTypeSchema,
  note: createTextSchema(MAX_NOTE_LENGTH, { allowEmpty: true }),
});
export type CreateGuardLogInput = z.infer<typeof createGuardLogSchema>;

export const guardLogSchema = z
  .object({
    id: idSchema,
    type: guardLogTypeSchema,
    note: z.string(),
    unit: z.object({ block: z.string(), number: z.string() }),
    guardName: z.string(),
    at: timestampSchema,
  })
  .meta({ id: 'GuardLog' });
export type GuardLog = z.infer<typeof guardLogSchema>;
export const guardLogPageSchema = createPageSchema(guardLogSchema);
