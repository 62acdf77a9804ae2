import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';

export const logNameSchema = z.enum(['access', 'calls', 'guard', 'audit']);
export type LogName = z.infer<typeof logNameSchema>;

const fieldSchema = z.string().nullish();

/** One row of any log. It has the fields that its log's layout lists. */
export const logEntrySchema = z
  .object({
    id: idSchema,
    at: timestampSchema,
    person: fieldSchema,
    unit: fieldSchema,
    door: fieldSchema,
    staff: fieldSchema,
    type: fieldSchema,
    result: fieldSchema,
    detail: fieldSchema,
  })
  .meta({ id: 'LogEntry' });
export type LogEntry = z.infer<typeof logEntrySchema>;
export type LogField = Exclude<keyof LogEntry, 'id' | 'at'>;

export const logEntryPageSchema = createPageSchema(logEntrySchema);

const dateSchema = z.iso.date().regex(/^2/);

/** `from` and `to` are inclusive dates in Singapore. `q` matches a name or a unit. */
export const logFilterSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    q: createTextSchema(100, { allowEmpty: true }),
    doorId: idSchema,
    type: createTextSchema(40),
    result: createTextSchema(40),
  })
  .partial();
export type LogFilter = z.infer<typeof logFilterSchema>;

export const logQuerySchema = logFilterSchema.extend(pageQuerySchema.shape);
export type LogQuery = z.infer<typeof logQuerySchema>;
