import { z } from 'zod';
import { createPageSchema, idSchema } from '../common';

export const featureSchema = z.enum(['intercom', 'access', 'passes', 'notices', 'community']);
export type Feature = z.infer<typeof featureSchema>;

export const unitAccessStatusSchema = z.enum(['active', 'suspended', 'pending']);
export type UnitAccessStatus = z.infer<typeof unitAccessStatusSchema>;

export const contactKindSchema = z.enum(['management', 'guardhouse', 'data_protection', 'support']);

const contactSchema = z
  .object({
    kind: contactKindSchema,
    name: z.string(),
    note: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'Contact' });
export type Contact = z.infer<typeof contactSchema>;

export function findDataProtectionContact(contacts: Contact[]): Contact | undefined {
  return contacts.find(({ kind }) => kind === 'data_protection');
}

export const estateSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    region: z.literal('SG'),
    enabledFeatures: z.array(featureSchema),
    contacts: z.array(contactSchema),
  })
  .meta({ id: 'Estate' });
export type Estate = z.infer<typeof estateSchema>;

/** What anyone may read before signing in. */
const estateListingSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    blocks: z.array(z.string()),
    dataProtectionContact: contactSchema.nullable(),
  })
  .meta({ id: 'EstateListing' });
export type EstateListing = z.infer<typeof estateListingSchema>;

export const estateListingPageSchema = createPageSchema(estateListingSchema);

/** Formats a unit as Singapore addresses write it: `Blk 12 #05-12`. */
export function formatUnitLabel(unit: { block: string; number: string }): string {
  return `Blk ${unit.block} #${unit.number}`;
}
