import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';

const deletionStatusSchema = z.enum(['open', 'done']);

/** `resident` is null once the data is purged. */
const deletionRequestSchema = z
  .object({
    id: idSchema,
    status: deletionStatusSchema,
    resident: z.object({ name: z.string(), block: z.string(), number: z.string() }).nullable(),
    requestedAt: timestampSchema,
    purgesAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionRequestPageSchema = createPageSchema(deletionRequestSchema);

export const deletionRequestQuerySchema = pageQuerySchema.extend({
  status: deletionStatusSchema.optional(),
});
export type DeletionRequestQuery = z.infer<typeof deletionRequestQuerySchema>;

/** A resident's own data, by section. */
export const dataExportSchema = z.record(z.string(), z.unknown());
export type DataExport = z.infer<typeof dataExportSchema>;
