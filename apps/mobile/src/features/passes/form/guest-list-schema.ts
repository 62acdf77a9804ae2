import { getFieldIssue } from '@serambi/contracts/common';
import { addGuestsSchema, PASS_LIMITS, parseGuestNames } from '@serambi/contracts/passes';
import { z } from 'zod';

/** Parses the text of a guest list. An issue with any one name is reported on the whole field. */
export function createGuestListSchema(existingCount = 0): z.ZodType<string[], string> {
  return z
    .string()
    .transform(parseGuestNames)
    .superRefine((guestNames, context) => {
      const issue = addGuestsSchema.safeParse({ guestNames }).error?.issues[0];
      if (issue) context.addIssue({ code: 'custom', params: getFieldIssue(issue) });
    })
    .refine((guestNames) => existingCount + guestNames.length <= PASS_LIMITS.groupGuests, {
      params: { code: 'too_big', limit: PASS_LIMITS.groupGuests },
    });
}
