import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from '../common';
import { estateSchema } from '../estates/estate';
import { emailSchema } from './identifiers';
import { oneTimeCodeSchema } from './sign-in';

export const staffRoleSchema = z.enum(['manager', 'guard']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const personNameSchema = createTextSchema(80);

export const requestStaffCodeSchema = z.object({ email: emailSchema });
export type RequestStaffCodeInput = z.infer<typeof requestStaffCodeSchema>;

/** An email, and the code that was sent to it. */
export const emailCodeSchema = z.object({ email: emailSchema, code: oneTimeCodeSchema });
export type EmailCodeInput = z.infer<typeof emailCodeSchema>;

const staffFields = { id: idSchema, name: z.string(), email: z.string(), role: staffRoleSchema };

export const staffProfileSchema = z
  .object({ ...staffFields, estate: estateSchema })
  .meta({ id: 'StaffProfile' });
export type StaffProfile = z.infer<typeof staffProfileSchema>;

/** `role` is null without a staff session. */
export const staffSessionSchema = z
  .object({ role: staffFields.role.nullable() })
  .meta({ id: 'StaffSession' });
export type StaffSession = z.infer<typeof staffSessionSchema>;

export const staffAccountSchema = z
  .object({ ...staffFields, lastSignedInAt: timestampSchema.nullable(), isCurrent: z.boolean() })
  .meta({ id: 'StaffAccount' });
export type StaffAccount = z.infer<typeof staffAccountSchema>;

export const staffAccountPageSchema = createPageSchema(staffAccountSchema);

export const createStaffAccountSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  role: staffRoleSchema,
});
export type CreateStaffAccountInput = z.infer<typeof createStaffAccountSchema>;

/** The email is fixed, so that one account in the audit log is always one person. */
export const updateStaffAccountSchema = createStaffAccountSchema.omit({ email: true }).partial();
export type UpdateStaffAccountInput = z.infer<typeof updateStaffAccountSchema>;
