import { z } from 'zod';

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_ROWS = 20_000;

export const importQuerySchema = z.object({
  dryRun: z
    .enum(['true', 'false'])
    .default('false')
    .transform((text) => text === 'true'),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

const importErrorCodeSchema = z.enum([
  'missing_column',
  'duplicate_column',
  'no_rows',
  'unclosed_quote',
  'extra_cells',
  'invalid_encoding',
  'converted_to_date',
  'scientific_notation',
  'required',
  'invalid_text',
  'invalid_block',
  'invalid_unit_number',
  'invalid_mobile',
  'invalid_role',
  'unknown_unit',
  'unknown_door',
  'duplicate_value',
]);
export type ImportErrorCode = z.infer<typeof importErrorCodeSchema>;

/** `row` is the number that a spreadsheet shows, from 1. */
const importErrorSchema = z
  .object({
    row: z.int(),
    code: importErrorCodeSchema,
    column: z.string().optional(),
    value: z.string().optional(),
  })
  .meta({ id: 'ImportError' });
export type ImportError = z.infer<typeof importErrorSchema>;

/** `isApplied` is false for a dry run and for a file with errors, neither of which changes data. */
export const importOutcomeFields = { errors: z.array(importErrorSchema), isApplied: z.boolean() };

export const unitImportSchema = z
  .object({
    ...importOutcomeFields,
    /** The file's distinct valid units, of which `newUnitCount` were not in the estate. */
    units: z.array(z.object({ block: z.string(), number: z.string() })),
    newUnitCount: z.int(),
  })
  .meta({ id: 'UnitImport' });
export type UnitImport = z.infer<typeof unitImportSchema>;
