import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { passScheduleSchema } from './schedule';
import { passStatusSchema } from './status';

export const passKindSchema = z.enum(['guest', 'delivery', 'group', 'recurring']);
export type PassKind = z.infer<typeof passKindSchema>;

/** What every view of a pass has. It holds no credential, so a client can cache it. */
export const passFieldsSchema = z.object({
  id: idSchema,
  kind: passKindSchema,
  /** Null for an unnamed delivery, and once the retention period has passed. */
  visitorName: z.string().nullable(),
  plate: z.string().nullable(),
  status: passStatusSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  maxEntries: z.int(),
  usedEntries: z.int(),
  revokedAt: timestampSchema.nullable(),
  visitEndsAt: timestampSchema.nullable(),
  schedule: passScheduleSchema.nullable(),
});
export type PassFields = z.infer<typeof passFieldsSchema>;

const capabilityFields = { canEdit: z.boolean(), canRevoke: z.boolean() };

export const passSchema = passFieldsSchema
  .extend({
    doorIds: z.array(idSchema),
    groupId: idSchema.nullable(),
    /** The QR payload. */
    code: z.string(),
    shortCode: z.string(),
    url: z.string(),
    sharedAt: timestampSchema.nullable(),
    creatorName: z.string(),
    createdAt: timestampSchema,
    ...capabilityFields,
  })
  .meta({ id: 'Pass' });
export type Pass = z.infer<typeof passSchema>;

/** A party is one item: `id` is its group's, `visitorName` its title, and entries are totals. */
export const passListItemSchema = passFieldsSchema
  .extend({ guestCount: z.int().nullable(), arrivedCount: z.int().nullable() })
  .meta({ id: 'PassListItem' });
export type PassListItem = z.infer<typeof passListItemSchema>;
export const passPageSchema = createPageSchema(passListItemSchema);

export const passOverviewSchema = z
  .object({
    activeCount: z.int(),
    upcomingCount: z.int(),
    recentVisitors: z.array(z.object({ visitorName: z.string(), plate: z.string().nullable() })),
    /** The doors that the unit can put on a pass, perimeter doors first. */
    doors: z.array(z.object({ id: idSchema, name: z.string() })),
  })
  .meta({ id: 'PassOverview' });
export type PassOverview = z.infer<typeof passOverviewSchema>;

export const passGroupSchema = z
  .object({
    id: idSchema,
    title: z.string().nullable(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    revokedAt: timestampSchema.nullable(),
    guests: z.array(passSchema),
    ...capabilityFields,
  })
  .meta({ id: 'PassGroup' });
export type PassGroup = z.infer<typeof passGroupSchema>;
