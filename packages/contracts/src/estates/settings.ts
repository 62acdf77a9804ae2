import { z } from 'zod';
import { parseEmail, parsePhone } from '../auth/identifiers';
import { createParsedSchema, createTextSchema } from '../common';
import { contactKindSchema, featureSchema } from './estate';

/** An empty form field, null and an omitted value all become null. */
function createOptionalSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null | undefined> {
  return schema.nullish().transform((value) => value || null);
}

function createOptionalParsedSchema(
  parseInput: (input: string) => string | null,
  errorCode: string,
): ReturnType<typeof createOptionalSchema> {
  return createOptionalSchema(
    createParsedSchema((input) => input.trim() && parseInput(input), errorCode),
  );
}

/** The support contact is the operator's, so an estate cannot set it. */
export const contactInputSchema = z
  .object({
    kind: contactKindSchema.exclude(['support']),
    name: createTextSchema(80),
    note: createOptionalSchema(createTextSchema(120, { allowEmpty: true })),
    phone: createOptionalParsedSchema(parsePhone, 'invalid_phone'),
    email: createOptionalParsedSchema(parseEmail, 'invalid_email'),
  })
  .refine((contact) => contact.phone || contact.email, {
    path: ['phone'],
    params: { code: 'phone_or_email_required' },
  });

export const estateSettingsSchema = z.object({
  name: createTextSchema(80),
  address: createTextSchema(200),
  enabledFeatures: z
    .array(featureSchema)
    .max(featureSchema.options.length)
    .transform((features) => featureSchema.options.filter((name) => features.includes(name))),
  contacts: z.array(contactInputSchema).max(12),
});

export const updateEstateSchema = estateSettingsSchema.partial();
export type UpdateEstateInput = z.infer<typeof updateEstateSchema>;
