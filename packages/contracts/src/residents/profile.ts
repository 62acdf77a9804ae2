import { z } from 'zod';
import { emailSchema, personNameSchema } from '../auth';
import { createPageSchema, idSchema, languageSchema, timestampSchema } from '../common';
import { estateSchema, unitSchema } from '../estates';
import { residentRoleSchema, residentStatusSchema } from './resident';

export const residentFields = {
  id: idSchema,
  name: z.string(),
  mobile: z.string(),
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  role: residentRoleSchema,
  status: residentStatusSchema,
  rejectReason: z.string().nullable(),
  unitJoinedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  unit: unitSchema,
};

/** Until approval, `unit.accessStatus` is `pending`: an applicant learns nothing of the unit. */
export const profileSchema = z
  .object({
    ...residentFields,
    photoUrl: z.string().nullable(),
    purposeNoticeVersion: z.int().nullable(),
    estate: estateSchema,
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const updateProfileSchema = z
  .object({ name: personNameSchema, photoId: idSchema.nullable() })
  .partial();
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;

/** `email` replaces the stored one once its code is confirmed. */
export const requestEmailCodeSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type RequestEmailCodeInput = z.infer<typeof requestEmailCodeSchema>;

export const householdMemberSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    role: residentRoleSchema,
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'HouseholdMember' });
export type HouseholdMember = z.infer<typeof householdMemberSchema>;

export const householdPageSchema = createPageSchema(householdMemberSchema);
