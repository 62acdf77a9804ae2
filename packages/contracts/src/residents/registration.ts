import { z } from 'zod';
import { emailSchema, personNameSchema, tokenSchema } from '../auth';
import { unitAddressSchema } from '../estates';
import { residentRoleSchema } from './resident';

/** Increase it whenever the purpose notice on the registration form changes in meaning. */
export const PURPOSE_NOTICE_VERSION = 1;

const purposeNoticeVersionSchema = z.int().min(1).max(PURPOSE_NOTICE_VERSION);

export const acceptPurposeNoticeSchema = z.object({ version: purposeNoticeVersionSchema });
export type AcceptPurposeNoticeInput = z.infer<typeof acceptPurposeNoticeSchema>;

/** What a manager approves or rejects. */
export const applicationSchema = unitAddressSchema.extend({
  name: personNameSchema,
  email: emailSchema,
  role: residentRoleSchema,
  purposeNoticeVersion: purposeNoticeVersionSchema.default(PURPOSE_NOTICE_VERSION),
});
export type ApplicationInput = z.infer<typeof applicationSchema>;

export const registerResidentSchema = applicationSchema.extend({ registrationToken: tokenSchema });
export type RegisterResidentInput = z.infer<typeof registerResidentSchema>;
