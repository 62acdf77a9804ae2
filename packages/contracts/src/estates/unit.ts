import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, pageQuerySchema } from '../common';
import { blockSchema, unitNumberSchema } from './address';
import { unitAccessStatusSchema } from './estate';

export const unitSchema = z.object({
  id: idSchema,
  block: z.string(),
  number: z.string(),
  accessStatus: unitAccessStatusSchema,
  suspensionReason: z.string().nullable(),
});

export const managedUnitSchema = unitSchema
  .extend({ residentNames: z.array(z.string()) })
  .meta({ id: 'ManagedUnit' });
export type ManagedUnit = z.infer<typeof managedUnitSchema>;

/** `blocks` and `counts` describe the whole estate, whatever the filters. */
export const managedUnitPageSchema = createPageSchema(managedUnitSchema).extend({
  blocks: z.array(z.string()),
  counts: z.object({ total: z.int(), occupied: z.int(), suspended: z.int() }),
});
export type ManagedUnitPage = z.infer<typeof managedUnitPageSchema>;

export const unitQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(100, { allowEmpty: true }).optional(),
  block: blockSchema.optional(),
  status: unitAccessStatusSchema.optional(),
});
export type UnitQuery = z.infer<typeof unitQuerySchema>;

export const unitInputSchema = z.object({ block: blockSchema, number: unitNumberSchema });
export type UnitInput = z.infer<typeof unitInputSchema>;

/** The unit's residents see `reason`. */
export const suspendUnitSchema = z.object({ reason: createTextSchema(300) });
export type SuspendUnitInput = z.infer<typeof suspendUnitSchema>;
