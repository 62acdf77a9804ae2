import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from '../common';

export const MAX_DOORS_PER_ESTATE = 500;

export const doorKindSchema = z.enum(['gate', 'door', 'lift', 'carpark']);
export type DoorKind = z.infer<typeof doorKindSchema>;

export const doorSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: doorKindSchema,
    isOnline: z.boolean(),
    isPerimeter: z.boolean(),
    isVisitorAccessible: z.boolean(),
  })
  .meta({ id: 'Door' });
export type Door = z.infer<typeof doorSchema>;

/** Always one page: a client needs every door at once. */
export const doorPageSchema = createPageSchema(doorSchema);

export const doorInputSchema = z.object({
  name: createTextSchema(40),
  kind: doorKindSchema,
  isPerimeter: z.boolean(),
  isVisitorAccessible: z.boolean(),
});
export type DoorInput = z.infer<typeof doorInputSchema>;

export const doorUpdateSchema = doorInputSchema.extend({ isMarkedOffline: z.boolean() }).partial();
export type DoorUpdate = z.infer<typeof doorUpdateSchema>;

/** Replaces a door's grants. An estate or block grant also covers units that are added later. */
export const doorGrantsInputSchema = z.object({
  isEstateWide: z.boolean(),
  blocks: z.array(createTextSchema(40)).max(500),
  unitIds: z.array(idSchema).max(3000),
});
export type DoorGrantsInput = z.infer<typeof doorGrantsInputSchema>;

export const doorGrantsSchema = z
  .object({
    isEstateWide: z.boolean(),
    blocks: z.array(z.string()),
    units: z.array(z.object({ id: idSchema, block: z.string(), number: z.string() })),
    /** The blocks that can be granted: those with a unit or an existing grant. */
    estateBlocks: z.array(z.string()),
  })
  .meta({ id: 'DoorGrants' });
export type DoorGrants = z.infer<typeof doorGrantsSchema>;

export const managedDoorSchema = doorSchema
  .extend({
    isMarkedOffline: z.boolean(),
    agent: z
      .object({ id: idSchema, name: z.string(), lastSeenAt: timestampSchema.nullable() })
      .nullable(),
    grants: z.object({
      isEstateWide: z.boolean(),
      blocks: z.array(z.string()),
      unitCount: z.int(),
    }),
  })
  .meta({ id: 'ManagedDoor' });
export type ManagedDoor = z.infer<typeof managedDoorSchema>;

export const managedDoorPageSchema = createPageSchema(managedDoorSchema);
