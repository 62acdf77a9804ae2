import { z } from 'zod';
import { mobileSchema, parseEmail, personNameSchema } from '../auth';
import {
  createPageSchema,
  createParsedSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { blockSchema, unitNumberSchema } from '../estates';
import { householdMemberSchema, residentFields } from './profile';
import { residentRoleSchema, residentStatusSchema } from './resident';

/** On a pending resident, `rejectReason` is why their previous application was rejected. */
export const managedResidentSchema = z
  .object({
    ...residentFields,
    legacyAccountId: z.string().nullable(),
    /** When the resident was rejected or moved out. */
    endedAt: timestampSchema.nullable(),
    /** The unit's other approved residents. */
    household: z.array(householdMemberSchema),
    /** The unit's other pending residents, oldest first. */
    otherApplicantNames: z.array(z.string()),
  })
  .meta({ id: 'ManagedResident' });
export type ManagedResident = z.infer<typeof managedResidentSchema>;

export const managedResidentPageSchema = createPageSchema(managedResidentSchema).extend({
  /** The matches of `q` and `unitId` in each status. */
  counts: z.record(residentStatusSchema, z.int()),
});
export type ManagedResidentPage = z.infer<typeof managedResidentPageSchema>;

/** Pending residents are ordered oldest first, and any other list by name. */
export const residentQuerySchema = pageQuerySchema.extend({
  status: residentStatusSchema.optional(),
  unitId: idSchema.optional(),
  q: createTextSchema(100, { allowEmpty: true }).optional(),
});
export type ResidentQuery = z.infer<typeof residentQuerySchema>;

export const approveResidentsSchema = z.object({ residentIds: z.array(idSchema).min(1).max(200) });
export type ApproveResidentsInput = z.infer<typeof approveResidentsSchema>;

/** `approvedIds` omits the residents who were no longer pending. */
export const approvalResultSchema = z.object({ approvedIds: z.array(idSchema) });
export type ApprovalResult = z.infer<typeof approvalResultSchema>;

export const rejectResidentSchema = z.object({ reason: createTextSchema(300) });
export type RejectResidentInput = z.infer<typeof rejectResidentSchema>;

export const correctResidentSchema = z
  .object({
    name: personNameSchema,
    mobile: mobileSchema,
    /** May be empty, as it is for an account from the earlier app. */
    email: createParsedSchema((input) => input.trim() && parseEmail(input), 'invalid_email'),
    role: residentRoleSchema,
    block: blockSchema,
    unitNumber: unitNumberSchema,
  })
  .partial();
export type CorrectResidentInput = z.infer<typeof correctResidentSchema>;
