import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { residentRoleSchema } from '../residents';
import { importOutcomeFields } from './import';

/** Mobile numbers get recycled, so an older record needs a manager's approval. */
export const LEGACY_AUTO_APPROVAL_DAYS = 90;

const recordFields = {
  legacyId: z.string(),
  block: z.string(),
  number: z.string(),
  role: residentRoleSchema,
};

export const legacyImportSchema = z
  .object({
    ...importOutcomeFields,
    accounts: z.array(
      z.object({
        ...recordFields,
        row: z.int(),
        name: z.string(),
        mobile: z.string(),
        /** The import skips a record that is `unchanged` or whose id is already `used`. */
        change: z.enum(['new', 'updated', 'unchanged', 'used']),
        /** The doors that linking would add to those that the unit has. */
        addedDoorNames: z.array(z.string()),
      }),
    ),
  })
  .meta({ id: 'LegacyImport' });
export type LegacyImport = z.infer<typeof legacyImportSchema>;

/**
 * `stale` links as a pending resident. `registered` is unused, and its number has an account in the
 * estate. `closed` belonged to a resident who has been purged.
 */
const legacyAccountStatusSchema = z.enum(['unlinked', 'stale', 'registered', 'linked', 'closed']);

const legacyAccountSchema = z
  .object({
    ...recordFields,
    id: idSchema,
    name: z.string().nullable(),
    mobile: z.string().nullable(),
    status: legacyAccountStatusSchema,
    doorNames: z.array(z.string()),
    importedAt: timestampSchema,
    usedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'LegacyAccount' });
export type LegacyAccount = z.infer<typeof legacyAccountSchema>;

export const legacyAccountPageSchema = createPageSchema(legacyAccountSchema);

export const legacyAccountQuerySchema = pageQuerySchema.extend({
  status: legacyAccountStatusSchema.optional(),
  q: createTextSchema(100, { allowEmpty: true }).optional(),
});
export type LegacyAccountQuery = z.infer<typeof legacyAccountQuerySchema>;
