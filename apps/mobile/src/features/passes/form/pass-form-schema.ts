import {
  createPassGroupSchema,
  createPassSchema,
  createPassSeriesSchema,
  createTimeRefinement,
  findScheduleIssue,
  findWindowIssue,
} from '@serambi/contracts/passes';
import { z } from 'zod';
import { createGuestListSchema } from './guest-list-schema';
import { type PassFormValues, resolveDoorIds, resolveWindow } from './pass-form-values';

// Pickers only produce well-formed times, so the time rules can run despite other issues.
const UNCONDITIONAL = { when: () => true };

function createRequestSchema(getNow: () => Date) {
  const refineWindow = createTimeRefinement(findWindowIssue, getNow);
  return z.discriminatedUnion('kind', [
    createPassSchema
      .safeExtend({ kind: z.enum(['guest', 'delivery']) })
      .superRefine(refineWindow, UNCONDITIONAL),
    createPassGroupSchema
      .extend({ kind: z.literal('group'), guestNames: createGuestListSchema() })
      .superRefine(refineWindow, UNCONDITIONAL),
    createPassSeriesSchema
      .extend({ kind: z.literal('recurring') })
      .superRefine(createTimeRefinement(findScheduleIssue, getNow), UNCONDITIONAL),
  ]);
}

type RequestSchema = ReturnType<typeof createRequestSchema>;
export type PassRequest = z.output<RequestSchema>;

/** Converts the form to the server's request. A preset is resolved at the time of each parse. */
export function createPassFormSchema(
  doors: { id: string }[],
  getNow: () => Date,
): z.ZodType<PassRequest, PassFormValues> {
  return z
    .custom<PassFormValues>()
    .transform(
      (values): z.input<RequestSchema> => ({
        ...values,
        ...resolveWindow(values, getNow().getTime()),
        ...(values.kind === 'delivery' && { visitorName: '', plate: '' }),
        doorIds: resolveDoorIds(values, doors),
      }),
    )
    .pipe(createRequestSchema(getNow))
    .refine(({ doorIds }) => doorIds.length > 0 || doors.length === 0, {
      path: ['doorIds'],
      params: { code: 'door_required' },
    });
}
