import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';

export const platformSchema = z.enum(['ios', 'android', 'web']);
export type Platform = z.infer<typeof platformSchema>;

const deviceSchema = z
  .object({
    id: idSchema,
    platform: platformSchema,
    name: z.string(),
    lastSeenAt: timestampSchema,
    biometricEnabled: z.boolean(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;

export const devicePageSchema = createPageSchema(deviceSchema);

export const updateDeviceSchema = z.object({ biometricEnabled: z.boolean() });
export type UpdateDeviceInput = z.infer<typeof updateDeviceSchema>;
