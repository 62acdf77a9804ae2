import { z } from 'zod';
import { createPageSchema, createTextSchema, timestampSchema } from '../common';
import { accessOutcomeSchema, deniedReasonSchema } from '../doors';
import { passFieldsSchema } from './pass';
import { MAX_SCANNED_LENGTH } from './scan';

/** Staff never receive a pass's code, short code or link. */
export const staffPassSchema = passFieldsSchema
  .extend({
    unit: z.object({ block: z.string(), number: z.string() }),
    groupTitle: z.string().nullable(),
    creatorName: z.string(),
    createdAt: timestampSchema,
    /** Why a guard's Admit would be denied now, or null. */
    denialReason: deniedReasonSchema.nullable(),
  })
  .meta({ id: 'StaffPass' });
export type StaffPass = z.infer<typeof staffPassSchema>;
export const staffPassPageSchema = createPageSchema(staffPassSchema);

export const staffPassDetailSchema = staffPassSchema
  .extend({ doorNames: z.array(z.string()) })
  .meta({ id: 'StaffPassDetail' });
export type StaffPassDetail = z.infer<typeof staffPassDetailSchema>;

/** `query` is a scanned code, a short code, a name, a unit or a plate. */
export const passLookupInputSchema = z.object({ query: createTextSchema(MAX_SCANNED_LENGTH) });
export type PassLookupInput = z.infer<typeof passLookupInputSchema>;

export const passLookupSchema = z
  .object({
    method: z.enum(['code', 'short_code', 'search']),
    items: z.array(staffPassSchema),
    hasMore: z.boolean(),
  })
  .meta({ id: 'PassLookup' });
export type PassLookup = z.infer<typeof passLookupSchema>;

export const guardAdmissionSchema = accessOutcomeSchema
  .extend({ pass: staffPassSchema })
  .meta({ id: 'GuardAdmission' });
export type GuardAdmission = z.infer<typeof guardAdmissionSchema>;
