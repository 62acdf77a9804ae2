import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from '../common';
import { MAX_DOORS_PER_ESTATE } from './door';

export const hardwareKindSchema = z.enum(['door_agent', 'reader', 'panel']);
export type HardwareKind = z.infer<typeof hardwareKindSchema>;

/** A reader or a panel has exactly one door. A door agent takes its doors from any other agent. */
export const hardwareUpdateSchema = z.object({
  name: createTextSchema(40),
  doorIds: z.array(idSchema).min(1).max(MAX_DOORS_PER_ESTATE),
});
export type HardwareUpdate = z.infer<typeof hardwareUpdateSchema>;

export const hardwareInputSchema = hardwareUpdateSchema.extend({ kind: hardwareKindSchema });
export type HardwareInput = z.infer<typeof hardwareInputSchema>;

export const hardwareDeviceSchema = z
  .object({
    id: idSchema,
    kind: hardwareKindSchema,
    name: z.string(),
    doorIds: z.array(idSchema),
    /** Null for a reader or a panel, which sends no heartbeat. */
    isConnected: z.boolean().nullable(),
    lastSeenAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'HardwareDevice' });
export type HardwareDevice = z.infer<typeof hardwareDeviceSchema>;

export const hardwareDevicePageSchema = createPageSchema(hardwareDeviceSchema);

export const hardwareRegistrationSchema = hardwareDeviceSchema
  .extend({ token: z.string(), serverUrl: z.string() })
  .meta({ id: 'HardwareRegistration' });
export type HardwareRegistration = z.infer<typeof hardwareRegistrationSchema>;
