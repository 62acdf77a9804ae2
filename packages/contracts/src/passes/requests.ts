import { z } from 'zod';
import {
  createParsedSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
} from '../common';
import { PASS_LIMITS } from './limits';
import { parsePlate } from './plate';
import { scheduleFields } from './schedule';

const visitorNameSchema = createTextSchema(PASS_LIMITS.nameLength);

/** Blank input and null both mean no plate. */
const plateSchema = createParsedSchema(parsePlate, 'invalid_plate')
  .transform((plate) => plate || null)
  .nullish();

const maxEntriesSchema = z.int().min(1).max(PASS_LIMITS.entries);
const guestNamesSchema = z.array(visitorNameSchema).min(1).max(PASS_LIMITS.groupGuests);

// Rules that depend on the current time are in time-rules.ts.
const windowFields = { startsAt: timestampInputSchema, endsAt: timestampInputSchema };
const accessFields = {
  maxEntries: maxEntriesSchema,
  doorIds: z.array(idSchema).max(PASS_LIMITS.doors),
};

export const createPassSchema = z
  .object({
    kind: z.enum(['guest', 'delivery']).optional(),
    /** Only a delivery pass can have no name. */
    visitorName: createTextSchema(PASS_LIMITS.nameLength, { allowEmpty: true }).optional(),
    plate: plateSchema,
    ...windowFields,
    ...accessFields,
  })
  .refine((input) => input.kind === 'delivery' || !!input.visitorName, {
    path: ['visitorName'],
    params: { code: 'required' },
    when: ({ value }) => typeof value === 'object' && value !== null,
  });
export type CreatePassInput = z.infer<typeof createPassSchema>;

export const updatePassSchema = z
  .object({ ...windowFields, maxEntries: maxEntriesSchema, plate: plateSchema })
  .partial();
export type UpdatePassInput = z.infer<typeof updatePassSchema>;

export const createPassGroupSchema = z.object({
  title: visitorNameSchema,
  guestNames: guestNamesSchema,
  ...windowFields,
  ...accessFields,
});
export type CreatePassGroupInput = z.infer<typeof createPassGroupSchema>;

export const addGuestsSchema = z.object({ guestNames: guestNamesSchema });
export type AddGuestsInput = z.infer<typeof addGuestsSchema>;

export const extendPassGroupSchema = z.object({ endsAt: timestampInputSchema });
export type ExtendPassGroupInput = z.infer<typeof extendPassGroupSchema>;

/** `maxEntries` applies to each occurrence. */
export const createPassSeriesSchema = z.object({
  visitorName: visitorNameSchema,
  plate: plateSchema,
  ...scheduleFields,
  ...accessFields,
});
export type CreatePassSeriesInput = z.infer<typeof createPassSeriesSchema>;

export const updatePassSeriesSchema = z.object({ isPaused: z.boolean() });
export type UpdatePassSeriesInput = z.infer<typeof updatePassSeriesSchema>;

export const passTabSchema = z.enum(['active', 'upcoming', 'expired']);
export type PassTab = z.infer<typeof passTabSchema>;

export const passListQuerySchema = pageQuerySchema.extend({
  tab: passTabSchema.optional(),
  q: createTextSchema(PASS_LIMITS.searchLength, { allowEmpty: true }).optional(),
});
export type PassListQuery = z.infer<typeof passListQuerySchema>;
